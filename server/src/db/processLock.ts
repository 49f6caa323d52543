import { setTimeout as delay } from 'node:timers/promises';
import type pg from 'pg';
import { getErrorCode } from '../runtime/errorCode';
import type { Logger } from '../runtime/logger';
import { StartupError } from '../runtime/startupError';
import { connectClient } from './pool';

const LOCK_NOT_AVAILABLE = '55P03';
const RECONNECT_DELAY_MS = 500;

class ProcessConflictError extends StartupError {
  constructor() {
    super(
      'Another server process uses this database. Stop it, or set REDIS_URL for every process.',
    );
  }
}

interface ProcessLockOptions {
  databaseUrl: string;
  /** True when this process shares its sockets through Redis. */
  isShared: boolean;
  logger: Logger;
  /** Called if another process takes the lock while the connection is down. */
  onConflict(error: StartupError): void;
}

async function connectAndLock({
  databaseUrl,
  isShared,
  logger,
}: ProcessLockOptions): Promise<pg.Client> {
  const client = await connectClient(databaseUrl);
  client.on('error', error =>
    logger.warn({ error }, 'process lock connection lost'),
  );
  const lockFunction = isShared
    ? 'pg_advisory_lock_shared'
    : 'pg_advisory_lock';
  try {
    await client.query(
      `SET lock_timeout = '2s'; SELECT ${lockFunction}(hashtext('homefolk.process'), 0)`,
    );
    return client;
  } catch (error) {
    await client.end();
    throw getErrorCode(error) === LOCK_NOT_AVAILABLE
      ? new ProcessConflictError()
      : error;
  }
}

/**
 * Refuses to run beside a process whose sockets this one cannot reach, since deliveries would be
 * lost silently. Returns a function that releases the lock.
 */
export async function acquireProcessLock(
  options: ProcessLockOptions,
): Promise<() => Promise<void>> {
  let client: pg.Client | undefined;
  let isReleased = false;
  let reacquisition = Promise.resolve();

  async function acquireLock(): Promise<void> {
    client = await connectAndLock(options);
    client.once('end', () => {
      reacquisition = reacquireLock();
    });
  }

  async function reacquireLock(): Promise<void> {
    while (!isReleased) {
      try {
        return await acquireLock();
      } catch (error) {
        if (error instanceof ProcessConflictError) {
          return options.onConflict(error);
        }
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  await acquireLock();
  return async () => {
    isReleased = true;
    await reacquisition;
    await client?.end();
  };
}
