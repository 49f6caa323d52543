import { runner as runMigrations } from 'node-pg-migrate';
import { afterAll, expect, test } from 'vitest';
import { connectClient } from '../../../server/src/db/pool';
import { sql } from '../../../server/src/db/sql';
import { CleanupStack } from '../../../server/src/runtime/cleanupStack';
import { sweepMedia } from '../../../server/src/services/media/sweep';
import { getPost } from '../../support/feed';
import { createTestEnvironment } from '../../support/testEnvironment';
import { startTestServer } from '../../support/testServer';

const VERSION_1_0_MIGRATION_COUNT = 15;
const AUTHOR_ID = '00000000-0000-4000-8000-000000000001';
const LIKER_ID = '00000000-0000-4000-8000-000000000002';
const POST_ID = '00000000-0000-4000-8000-000000000003';
const USED_FILE_ID = '00000000-0000-4000-8000-000000000004';

const VERSION_1_0_ROWS = `
  INSERT INTO users (id, home_country, culture_tags, created_at, onboarded_at, last_active_at)
  VALUES ('${AUTHOR_ID}', 'NG', '{igbo,"Ọ̀yọ́ people"}', now(), now(), now()),
    ('${LIKER_ID}', 'NG', '{}', now(), now(), now());
  UPDATE users SET cell_lat = 53.4808, cell_lng = -2.2426;
  INSERT INTO posts (id, author_id, client_id, text, created_at)
  VALUES ('${POST_ID}', '${AUTHOR_ID}', gen_random_uuid(), 'Hello', now());
  INSERT INTO post_likes (post_id, user_id, created_at) VALUES ('${POST_ID}', '${LIKER_ID}', now());
  UPDATE users SET status = 'banned' WHERE id = '${LIKER_ID}';
  INSERT INTO media_files (id) VALUES ('${USED_FILE_ID}'), (gen_random_uuid());
  INSERT INTO media (file_id, owner_id, kind, width, height, state)
  VALUES ('${USED_FILE_ID}', '${AUTHOR_ID}', 'image', 800, 600, 'attached')`;

const cleanups = new CleanupStack();
afterAll(() => cleanups.runAll());

/** Creates a database as version 1.0 left it, and returns its URL. */
async function createReleasedDatabase() {
  const { variables } = await createTestEnvironment(cleanups);
  const dbClient = await connectClient(variables.DATABASE_URL);
  cleanups.add(() => dbClient.end());
  await runMigrations({
    dbClient,
    dir: 'server/src/db/migrations',
    direction: 'up',
    count: VERSION_1_0_MIGRATION_COUNT,
    migrationsTable: 'schema_migrations',
    log: () => {},
  });
  await dbClient.query(VERSION_1_0_ROWS);
  return variables.DATABASE_URL;
}

const server = await startTestServer({
  settings: { DATABASE_URL: await createReleasedDatabase() },
});
cleanups.add(server.stop);
const { db } = server.context;

test('stored Discover entries equal those that the current functions build', async () => {
  const { count } = await db.queryOne(sql`
    SELECT count(*) FROM (
      SELECT * FROM discovery_entries WHERE user_id = ${AUTHOR_ID}
      INTERSECT
      SELECT entries.* FROM users, build_discovery_entries(users) AS entries
    ) AS equal_entries`);

  expect(count).toBe(3);
});

test('a like counts again when a stored ban is lifted', async () => {
  await db.execute(
    sql`UPDATE users SET status = 'active' WHERE id = ${LIKER_ID}`,
  );

  const post = await getPost(await server.signInMember(AUTHOR_ID), POST_ID);

  expect(post.likeCount).toBe(1);
});

test('the sweep deletes only the stored file that nothing uses', async () => {
  await sweepMedia(server.context);

  expect(await db.query(sql`SELECT id FROM media_files`)).toEqual([
    { id: USED_FILE_ID },
  ]);
});
