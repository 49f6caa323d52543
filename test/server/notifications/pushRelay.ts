import { createServer } from 'node:http';
import express from 'express';
import { afterAll } from 'vitest';
import { listenOnPort } from '../../../server/src/runtime/listen';

/** Starts a relay that records each request. It responds with `nextStatuses` in turn, and then with 202. */
export async function setUpPushRelay() {
  const requests = [];
  const nextStatuses = [];
  const httpServer = createServer(
    express().post('/', express.json(), (request, response) => {
      requests.push({
        ...request.body,
        authorization: request.get('Authorization'),
      });
      response.sendStatus(nextStatuses.shift() ?? 202);
    }),
  );
  const port = await listenOnPort(httpServer, {
    host: '127.0.0.1',
    port: 0,
    settingName: 'PORT',
  });
  afterAll(() => void httpServer.close());
  return { url: `http://127.0.0.1:${port}`, requests, nextStatuses };
}
