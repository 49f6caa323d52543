import { SECOND_MS } from '@homefolk/contract/rules/time';
import type { RequestHandler } from 'express';
import type { Context } from '../context';

/** Logs and measures each request by its route pattern. The real URL can hold ids and search text. */
export function createRequestLog({ logger, metrics }: Context): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const durationMs = performance.now() - startTime;
      const route: string = request.route?.path ?? 'unmatched';
      const labels = {
        method: request.method,
        route,
        status: response.statusCode,
      };
      metrics.requestDuration.observe(labels, durationMs / SECOND_MS);
      const level = route.startsWith('/health') ? 'debug' : 'info';
      logger[level](
        { ...labels, durationMs: Math.round(durationMs) },
        'request',
      );
    });
    next();
  };
}
