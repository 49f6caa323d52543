import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from '../runtime/logger';
import { connectClient } from './pool';

/** The build copies this directory beside the bundle. */
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('./migrations', import.meta.url),
);

/** Applies pending migrations in one transaction. Concurrent processes wait for each other. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const dbClient = await connectClient(databaseUrl);
  try {
    await runMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
  } finally {
    await dbClient.end();
  }
}
