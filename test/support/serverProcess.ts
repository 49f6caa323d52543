import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import rootPackage from '../../package.json' with { type: 'json' };
import { listenOnPort } from '../../server/src/runtime/listen';

export const RELEASE_SERVER_PATH = 'server/dist/index.js';

const START_FLAGS = rootPackage.scripts.start
  .split(' ')
  .filter(argument => argument.startsWith('--'));

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Sends `signal` and returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function buildReleaseServer(): Promise<void> {
  await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'scripts/buildServer.ts',
  ]);
}

/** For a process that must know its address before it starts, or keep it across a restart. */
export async function findFreePort(): Promise<number> {
  const probe = createServer();
  const port = await listenOnPort(probe, {
    host: '127.0.0.1',
    port: 0,
    settingName: 'PORT',
  });
  await once(probe.close(), 'close');
  return port;
}

/**
 * Runs `node ...nodeArguments` with the flags of `npm start` and with `variables` as its settings.
 * Waits until it prints the JSON line `{"msg": "listening", "port": PORT}`.
 */
export async function startServerProcess(
  variables: Record<string, string>,
  nodeArguments = [RELEASE_SERVER_PATH],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...START_FLAGS, ...nodeArguments], {
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', chunk => {
    errorOutput += chunk;
  });
  const exit = once(child, 'close');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"listening"')) {
        resolve(JSON.parse(line).port);
      }
    });
    exit.then(
      ([code]) =>
        reject(
          new Error(`The server exited with code ${code}: ${errorOutput}`),
        ),
      reject,
    );
  });
  child.stderr.pipe(process.stderr);
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
