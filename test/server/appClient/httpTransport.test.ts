import { createServer, type RequestListener } from 'node:http';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttpTransport } from '../../../mobile/src/services/httpTransport';
import { listenOnPort } from '../../../server/src/runtime/listen';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const meRequest = { route: 'GET /me', token: null } as const;

async function startFaultyServer(listener: RequestListener) {
  const httpServer = createServer(listener);
  const port = await listenOnPort(httpServer, {
    host: '127.0.0.1',
    port: 0,
    settingName: 'PORT',
  });
  onTestFinished(() => httpServer.close().closeAllConnections());
  const url = `http://127.0.0.1:${port}`;
  return { url, transport: createHttpTransport(url) };
}

test('a request carries the token', async () => {
  const { id, token } = await server.createMember();

  const me = await createHttpTransport(server.url).sendRequest({
    ...meRequest,
    token,
  });

  expect(me).toMatchObject({ id });
});

test("a refusal keeps the server's error body", async () => {
  const { token } = await server.createMember();

  const request = createHttpTransport(server.url).sendRequest({
    route: 'POST /media/uploads',
    token,
    body: { kind: 'audio' },
  });

  await expect(request).rejects.toMatchObject({
    code: 'invalid_input',
    body: { fields: { kind: expect.any(String) } },
  });
});

test.each([
  [502, 'unavailable'],
  [413, 'payload_too_large'],
])("a proxy's %i page is reported as %s", async (status, code) => {
  const { transport } = await startFaultyServer((_request, response) =>
    response.writeHead(status).end('<h1>Error</h1>'),
  );

  await expect(transport.sendRequest(meRequest)).rejects.toMatchObject({
    code,
  });
});

test('a page that is served with status 200 is not returned as data', async () => {
  const { transport } = await startFaultyServer((_request, response) =>
    response.end('<h1>Maintenance</h1>'),
  );

  await expect(transport.sendRequest(meRequest)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a dropped connection is reported as a network error', async () => {
  const { transport } = await startFaultyServer(request =>
    request.socket.destroy(),
  );

  await expect(transport.sendRequest(meRequest)).rejects.toMatchObject({
    code: 'network',
  });
});

test('an upload without progress times out', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { url, transport } = await startFaultyServer(request =>
    request.resume().on('end', () => vi.advanceTimersByTime(2 * MINUTE_MS)),
  );

  await expect(
    transport.uploadForm(url, new FormData(), {}),
  ).rejects.toMatchObject({ code: 'timeout' });
});

test('aborting the signal cancels an upload', async () => {
  const controller = new AbortController();
  const { url, transport } = await startFaultyServer(() => controller.abort());

  const upload = transport.uploadForm(url, new FormData(), {
    signal: controller.signal,
  });

  await expect(upload).rejects.toMatchObject({ name: 'CanceledError' });
});
