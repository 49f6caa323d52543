import { createServer, type Server } from 'node:http';
import express from 'express';
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from 'prom-client';

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'homefolk_http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    queryCount: new Counter({
      name: 'homefolk_database_queries_total',
      help: 'SQL statements sent by services',
      registers,
    }),
    jobCount: new Counter({
      name: 'homefolk_jobs_total',
      help: 'Background job attempts',
      labelNames: ['job', 'outcome'],
      registers,
    }),
    socketCount: new Gauge({
      name: 'homefolk_sockets',
      help: 'Connected sockets',
      registers,
    }),
  };
}

/** Metrics have a listener of their own, so that the public port never exposes them. */
export function createMetricsServer({ registry }: Metrics): Server {
  collectDefaultMetrics({ register: registry });
  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return createServer(app);
}
