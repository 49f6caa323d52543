import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../../../server/src/context';
import { sql } from '../../../server/src/db/sql';
import { createPost, insertComments } from '../../support/feed';
import { deleteMember, runPurge } from '../../support/privacy';
import { setUpServer } from '../setUpServer';

const BATCH_SIZE = 1000;
const LIKE_COUNT = 1500;
const COMMENT_COUNT = 1100;

const server = await setUpServer();
let author;
let member;

function sumCounters({ db }) {
  return db.queryOne(sql`
    SELECT sum(like_count) AS like_count, sum(comment_count) AS comment_count
    FROM posts WHERE author_id = ${author.id}`);
}

function setStatus({ db }, status) {
  return db.execute(
    sql`UPDATE users SET status = ${status} WHERE id = ${member.id}`,
  );
}

beforeEach(async () => {
  author = await server.createMember();
  member = await server.createMember();
  await server.context.db.execute(sql`
    WITH new_posts AS (
      INSERT INTO posts (author_id, client_id, text, created_at)
      SELECT ${author.id}, gen_random_uuid(), 'Hello', now() FROM generate_series(1, ${LIKE_COUNT}::integer)
      RETURNING id
    )
    INSERT INTO post_likes (post_id, user_id, created_at) SELECT id, ${member.id}, now() FROM new_posts`);
  await insertComments(server.context, {
    postId: (await createPost(author)).id,
    authorId: member.id,
    count: COMMENT_COUNT,
  });
});

test('the statement that changes a status recounts one batch', async () => {
  const { likeCount, commentCount } = await runInTransaction(
    server.context,
    async transaction => {
      await setStatus(transaction, 'banned');
      return sumCounters(transaction);
    },
  );

  expect(likeCount + commentCount).toBe(
    LIKE_COUNT + COMMENT_COUNT - BATCH_SIZE,
  );
});

test("jobs subtract the rest of a deleted member's likes and comments", async () => {
  await deleteMember(member);
  await server.waitForJobs();

  expect(await sumCounters(server.context)).toEqual({
    likeCount: 0,
    commentCount: 0,
  });
});

test('a ban that is lifted during its recount leaves the counters whole', async () => {
  await setStatus(server.context, 'banned');
  await setStatus(server.context, 'active');
  await server.waitForJobs();

  expect(await sumCounters(server.context)).toEqual({
    likeCount: LIKE_COUNT,
    commentCount: COMMENT_COUNT,
  });
});

test('the purge subtracts nothing a second time', async () => {
  await deleteMember(member);
  await server.waitForJobs();

  await runPurge(server);

  expect(await sumCounters(server.context)).toEqual({
    likeCount: 0,
    commentCount: 0,
  });
});
