import type { Database } from './db/database';
import type { Gateways } from './gateways';
import type { Clock } from './runtime/clock';
import type { Logger } from './runtime/logger';
import type { Metrics } from './runtime/metrics';
import type { RateLimiter } from './runtime/rateLimiter';
import { createDeferredRealtime, type Realtime } from './runtime/realtime';
import type { SecretKeys } from './runtime/secretKeys';
import type { Settings } from './settings';

/** The outside world, as an entry point hands it in. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  gateways: Gateways;
}

/** The first argument of every service function. */
export interface Context extends ServerDependencies {
  db: Database;
  realtime: Realtime;
  rateLimiter: RateLimiter;
  secretKeys: SecretKeys;
  metrics: Metrics;
}

/**
 * Runs `work` with a context whose `db` is a transaction and whose `realtime` calls wait for the
 * commit. If `context` is already in a transaction, `work` joins it.
 */
export async function runInTransaction<Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const committed = await context.db.runTransaction(async db => {
    // One list per attempt, so that an attempt lost to a deadlock emits nothing.
    const deferredCalls: (() => void)[] = [];
    const realtime = createDeferredRealtime(context.realtime, call =>
      deferredCalls.push(call),
    );
    return { result: await work({ ...context, db, realtime }), deferredCalls };
  });
  committed.deferredCalls.forEach(call => call());
  return committed.result;
}
