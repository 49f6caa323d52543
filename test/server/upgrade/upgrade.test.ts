import { cp, readdir, readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { HOUR_MS } from '@homefolk/contract/rules/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { migrateDatabase } from '../../../server/src/db/migrate';
import { connectClient } from '../../../server/src/db/pool';
import { CleanupStack } from '../../../server/src/runtime/cleanupStack';
import { createLogger } from '../../../server/src/runtime/logger';
import { signInByEmail } from '../../support/accounts';
import { sendMessage } from '../../support/chat';
import { TestClock } from '../../support/testClock';
import { createTestEnvironment } from '../../support/testEnvironment';
import { startTestServer } from '../../support/testServer';
import {
  COMMUNITY_TEXT,
  PERSONAL_DETAILS,
  PRIVATE_TEXT,
} from '../privacy/scenario';
import {
  getSnapshotPaths,
  SNAPSHOT_APP_SECRET,
  SNAPSHOTS_DIRECTORY,
} from './releaseSnapshot';

async function readRowsByTable(database) {
  const { rows: tables } = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = (
      await database.query(`TABLE public.${tablename}`)
    ).rows;
  }
  return rowsByTable;
}

describe.each(await readdir(SNAPSHOTS_DIRECTORY))(
  'data stored by release %s',
  version => {
    const cleanups = new CleanupStack();
    let storedRows, migratedRows, ids, member;

    beforeAll(async () => {
      const paths = getSnapshotPaths(version);
      const { DATABASE_URL, MEDIA_DIR } = (
        await createTestEnvironment(cleanups)
      ).variables;
      const database = await connectClient(DATABASE_URL);
      cleanups.add(() => database.end());
      await database.query(
        gunzipSync(await readFile(paths.databaseFile)).toString(),
      );
      await cp(paths.mediaDirectory, MEDIA_DIR, { recursive: true });

      storedRows = await readRowsByTable(database);
      await migrateDatabase(DATABASE_URL, createLogger('error'));
      migratedRows = await readRowsByTable(database);

      const scenario = JSON.parse(await readFile(paths.scenarioFile, 'utf8'));
      const clock = new TestClock();
      clock.setTime(scenario.capturedAt);
      clock.advanceBy(HOUR_MS);
      const server = await startTestServer({
        clock,
        settings: { DATABASE_URL, MEDIA_DIR, APP_SECRET: SNAPSHOT_APP_SECRET },
      });
      cleanups.add(() => server.stop());
      ids = scenario.ids;
      member = await signInByEmail(server, PERSONAL_DETAILS.email);
    });

    afterAll(() => cleanups.runAll());

    test('every row keeps its values through the migrations', () => {
      for (const [table, rows] of Object.entries(storedRows)) {
        expect(migratedRows[table]).toEqual(
          expect.arrayContaining(rows.map(row => expect.objectContaining(row))),
        );
      }
    });

    test('the member signs in to the same account', () => {
      expect(member.id).toBe(ids.subject);
    });

    test('a conversation keeps its history and takes a new message', async () => {
      await sendMessage(
        await member.connectSocket(),
        ids.channel,
        'After the upgrade',
      );

      const { items } = await member.api.request('GET /channels/:id/messages', {
        params: { id: ids.channel },
        query: {},
      });
      expect(items.map(({ type, body }) => [type, body])).toEqual([
        ['text', PRIVATE_TEXT],
        ['image', PRIVATE_TEXT],
        ['poll', PRIVATE_TEXT],
        ['text', 'A reply'],
        ['text', 'After the upgrade'],
      ]);
    });

    test('a post is served with its photo', async () => {
      const post = await member.api.request('GET /posts/:id', {
        params: { id: ids.post },
      });

      const response = await fetch(post.media[0].url);
      expect([post.text, response.headers.get('content-type')]).toEqual([
        COMMUNITY_TEXT,
        'image/jpeg',
      ]);
    });
  },
);
