import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database';
import { startMailInbox } from '../../dev/mailInbox';
import type { CleanupStack } from '../../server/src/runtime/cleanupStack';

/** Creates a throw-away database, media directory and SMTP inbox, and returns the settings that name them. */
export async function createTestEnvironment(cleanups: CleanupStack) {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `homefolk_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  cleanups.add(() => dropDatabase(databaseUrl));

  const mediaDirectory = await mkdtemp(join(tmpdir(), 'homefolk-media-'));
  cleanups.add(() => rm(mediaDirectory, { recursive: true, force: true }));

  const inbox = await startMailInbox();
  cleanups.add(() => inbox.stop());

  const variables = {
    DATABASE_URL: databaseUrl,
    APP_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Homefolk <hello@homefolk.example>',
    MEDIA_DIR: mediaDirectory,
    PORT: '0',
  };
  return { variables, inbox };
}
