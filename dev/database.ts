import { userInfo } from 'node:os';
import pg from 'pg';
import { connectClient } from '../server/src/db/pool';
import { getErrorCode } from '../server/src/runtime/errorCode';

const UNKNOWN_DATABASE = '3D000';

export function getDevDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/homefolk_dev',
  );
  // `pg` takes its default user from $USER, which can be empty.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = await connectClient(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    if (
      !(error instanceof Error) ||
      getErrorCode(error.cause) !== UNKNOWN_DATABASE
    ) {
      throw error;
    }
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
