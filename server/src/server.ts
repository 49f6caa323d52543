import { createServer, type Server as HttpServer } from 'node:http';
import { MINUTE_MS, SECOND_MS } from '@homefolk/contract/rules/time';
import { createApp } from './app';
import type { Context, ServerDependencies } from './context';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { acquireProcessLock } from './db/processLock';
import { startJobRunner } from './jobs/jobRunner';
import { CleanupStack } from './runtime/cleanupStack';
import { listenOnPort } from './runtime/listen';
import { createMetrics, createMetricsServer } from './runtime/metrics';
import { createRateLimiter } from './runtime/rateLimiter';
import { connectRedis } from './runtime/redis';
import { deriveSecretKeys } from './runtime/secretKeys';
import { exitOnStartupError } from './runtime/startupError';
import { acceptConnections } from './sockets/connections';
import { createSocketRealtime } from './sockets/socketRealtime';
import { createSocketServer, type SocketServer } from './sockets/socketServer';
import { coalesceWrites } from './sockets/writeCoalescing';

const HEADERS_TIMEOUT_MS = 20 * SECOND_MS;
/** A 100 MB video at 250 kbit/s takes 53 minutes. */
const REQUEST_TIMEOUT_MS = 60 * MINUTE_MS;
const INACTIVITY_TIMEOUT_MS = 90 * SECOND_MS;
/** Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
const DRAIN_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  context: Context;
  /** Stops accepting work, lets running requests and jobs finish, and releases every resource. */
  stop(): Promise<void>;
}

async function drainConnections(
  httpServer: HttpServer,
  io: SocketServer,
): Promise<void> {
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    DRAIN_POLL_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await io.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

async function serveApi(
  context: Context,
  io: SocketServer,
  cleanups: CleanupStack,
): Promise<number> {
  const httpServer = createServer(
    {
      headersTimeout: HEADERS_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    createApp(context),
  ).setTimeout(INACTIVITY_TIMEOUT_MS);
  const drainSends = acceptConnections(context, io);
  io.attach(httpServer);
  coalesceWrites(io);
  cleanups.add(() => drainConnections(httpServer, io));
  cleanups.add(drainSends);
  const { HOST: host, PORT: port } = context.settings;
  return listenOnPort(httpServer, { host, port, settingName: 'PORT' });
}

async function serveMetrics(
  { settings, metrics }: Context,
  cleanups: CleanupStack,
): Promise<void> {
  const { METRICS_HOST: host, METRICS_PORT: port } = settings;
  if (port !== undefined) {
    const metricsServer = createMetricsServer(metrics);
    await listenOnPort(metricsServer, {
      host,
      port,
      settingName: 'METRICS_PORT',
    });
    cleanups.add(() => metricsServer.close());
  }
}

async function startComponents(
  dependencies: ServerDependencies,
  cleanups: CleanupStack,
): Promise<RunningServer> {
  const { settings, logger } = dependencies;
  const { DATABASE_URL: databaseUrl, REDIS_URL: redisUrl } = settings;

  cleanups.add(
    await acquireProcessLock({
      databaseUrl,
      isShared: redisUrl !== undefined,
      logger,
      onConflict: exitOnStartupError,
    }),
  );
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, settings.DATABASE_POOL_SIZE, logger);
  cleanups.add(() => pool.end());

  const redis = redisUrl
    ? await connectRedis(redisUrl, logger, cleanups)
    : undefined;
  const io = createSocketServer(redis);
  const metrics = createMetrics();
  const context: Context = {
    ...dependencies,
    metrics,
    db: createDatabase(pool, () => metrics.queryCount.inc()),
    realtime: createSocketRealtime(io),
    rateLimiter: createRateLimiter(redis?.rateLimits),
    secretKeys: deriveSecretKeys(settings.APP_SECRET),
  };

  await startJobRunner(context, cleanups);
  await serveMetrics(context, cleanups);
  const port = await serveApi(context, io, cleanups);
  return { port, context, stop: () => cleanups.runAll() };
}

/** Migrates the database, then serves the API, sockets and jobs. */
export async function startServer(
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const cleanups = new CleanupStack();
  try {
    return await startComponents(dependencies, cleanups);
  } catch (error) {
    await cleanups.runAll();
    throw error;
  }
}
