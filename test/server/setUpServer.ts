import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from '../support/testServer';

/** Starts one server for the calling test file, and stops it after the file's last test. */
export async function setUpServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
