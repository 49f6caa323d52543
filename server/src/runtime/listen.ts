import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { getErrorCode } from './errorCode';
import { StartupError } from './startupError';

interface ListenOptions {
  host: string;
  port: number;
  /** The setting that the error message tells the operator to change. */
  settingName: string;
}

/** Starts listening and returns the bound port. */
export async function listenOnPort(
  server: Server,
  { host, port, settingName }: ListenOptions,
): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      getErrorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${settingName} to another port.`
        : `Cannot listen on ${host}:${port} (${getErrorCode(error)}). Check the host and ${settingName}.`,
    );
  }
  return (server.address() as AddressInfo).port;
}
