import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { CleanupStack } from '../../../server/src/runtime/cleanupStack';
import {
  findFreePort,
  RELEASE_SERVER_PATH,
  startServerProcess,
} from '../../support/serverProcess';
import { createTestEnvironment } from '../../support/testEnvironment';
import { waitUntil } from '../../support/waitUntil';

const cleanups = new CleanupStack();
let environment;

beforeEach(async () => {
  environment = await createTestEnvironment(cleanups);
});
afterEach(() => cleanups.runAll());

async function startReleaseServer(overrides = {}) {
  const server = await startServerProcess({
    ...environment.variables,
    ...overrides,
  });
  cleanups.add(() => server.stop());
  return server;
}

test('the bundle holds only server and contract modules', async () => {
  const bundle = await readFile(RELEASE_SERVER_PATH, 'utf8');

  const rootDirectories = [
    ...bundle.matchAll(/^\/\/ (\w+)\/\S+\.(?:ts|json)$/gm),
  ].map(match => match[1]);

  expect(new Set(rootDirectories)).toEqual(new Set(['server', 'contract']));
});

test('it migrates an empty database and reports ready', async () => {
  const { url } = await startReleaseServer();

  expect((await fetch(`${url}/api/health`)).status).toBe(200);
});

test('an unreachable database stops the start with one line', async () => {
  const DATABASE_URL = `postgres://homefolk@127.0.0.1:${await findFreePort()}/homefolk`;

  await expect(startReleaseServer({ DATABASE_URL })).rejects.toThrow(
    /code 1: Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/,
  );
});

test('a busy port stops the start with one line', async () => {
  const PORT = new URL(environment.inbox.smtpUrl).port;

  await expect(startReleaseServer({ PORT })).rejects.toThrow(
    /code 1: Port \d+ is in use.*\n$/,
  );
});

test('a second process without REDIS_URL refuses to start', async () => {
  await startReleaseServer();

  await expect(startReleaseServer()).rejects.toThrow(
    'set REDIS_URL for every process',
  );
});

test('a request that is in flight at SIGTERM is answered before the exit', async () => {
  const server = await startReleaseServer();
  const request = createRequest(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  const exit = server.stop('SIGTERM');
  await waitUntil('the port is closed', () =>
    fetch(server.url).then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(
    request.end('{"email":"amara@homefolk.example"}'),
    'response',
  );

  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toBe(0);
});
