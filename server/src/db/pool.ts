import { SECOND_MS } from '@homefolk/contract/rules/time';
import pg from 'pg';
import { getErrorCode } from '../runtime/errorCode';
import type { Logger } from '../runtime/logger';
import { StartupError } from '../runtime/startupError';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 10 * SECOND_MS;

/** The server's queries are short index lookups: JIT and parallel workers take longer to start. */
const PLANNER_OPTIONS =
  '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date stays a string, because a Date would shift it by the time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(
  databaseUrl: string,
  size: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
  });
  // Without these listeners a dropped connection would be an uncaught exception.
  const logError = (error: Error) =>
    logger.warn({ error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/** Opens a connection outside the pool, with no statement timeout. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const cause =
      error instanceof pg.DatabaseError
        ? error.message
        : (getErrorCode(error) ?? String(error));
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      { cause: error },
    );
  }
  return client;
}
