import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
} from '../database';

const STATE_ROOT_DIRECTORY = fileURLToPath(
  new URL('../../.cache/dev', import.meta.url),
);

function getStateDirectory(databaseUrl: string): string {
  return join(STATE_ROOT_DIRECTORY, basename(new URL(databaseUrl).pathname));
}

export async function removeDevState(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getStateDirectory(databaseUrl), { recursive: true, force: true });
}

/** Prepares the database, and the media directory and secret that belong to it. */
export async function prepareDevState(isReset: boolean) {
  const databaseUrl = getDevDatabaseUrl();
  const directory = getStateDirectory(databaseUrl);
  if (isReset) {
    await removeDevState(databaseUrl);
  }
  await createDatabaseIfMissing(databaseUrl);

  const mediaDirectory = join(directory, 'media');
  await mkdir(mediaDirectory, { recursive: true });
  const secretPath = join(directory, 'app-secret');
  if (!existsSync(secretPath)) {
    await writeFile(secretPath, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }

  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDirectory,
    APP_SECRET: await readFile(secretPath, 'utf8'),
  };
}
