import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { createPost as storePost } from '../../../server/src/services/feed/createPost';
import {
  createComment,
  createPost,
  getPost,
  likePost,
  listFeedPostIds,
} from '../../support/feed';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createMembers,
  deleteAllPosts,
  deleteComment,
  listComments,
  setMemberStatus,
} from './fixtures';

const server = await setUpServer();

test('the feed, paged to its end, equals a brute-force answer', async () => {
  const viewer = await server.createMember({ cultureTags: ['igbo', 'hausa'] });
  const authors = await Promise.all(
    [
      { isExpected: true, fields: {} },
      { isExpected: true, fields: { cultureTags: ['igbo', 'hausa'] } },
      {
        isExpected: true,
        fields: { homeCountry: 'NE', cultureTags: ['hausa'] },
      },
      { isExpected: false, fields: { homeCountry: 'SY' } },
      { isExpected: false, fields: { paused: true } },
    ].map(async ({ isExpected, fields }) => ({
      isExpected,
      ...(await server.createMember(fields)),
    })),
  );
  // Few distinct times, so that page boundaries fall inside ties.
  const postArbitrary = fc.record({
    author: fc.constantFrom(...authors),
    epochMs: fc.nat(3),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(postArbitrary, { minLength: 40, maxLength: 80 }),
      async drafts => {
        await deleteAllPosts(server);
        const sortKeys = [];
        for (const { author, epochMs } of drafts) {
          const context = {
            ...server.context,
            clock: { now: () => new Date(epochMs) },
          };
          const { id } = await storePost(context, author.id, {
            clientId: randomUUID(),
            text: 'Hello',
            mediaKeys: [],
          });
          if (author.isExpected) {
            sortKeys.push([epochMs, id]);
          }
        }
        const expectedIds = sortKeys
          .sort()
          .reverse()
          .map(([, id]) => id);

        expect(await listFeedPostIds(viewer)).toEqual(expectedIds);
        expect(await listFeedPostIds(viewer, { q: 'hello' })).toEqual(
          expectedIds,
        );
      },
    ),
    { numRuns: 4 },
  );
});

test('like and comment counts equal what the viewer may see', async () => {
  const { db } = server.context;
  const changes = {
    none: { likeCount: 1, commentCount: 1, async apply() {} },
    commentDeleted: {
      likeCount: 1,
      commentCount: 0,
      apply: ({ member, comment }) => deleteComment(member, comment.id),
    },
    blockedByViewer: {
      likeCount: 0,
      commentCount: 0,
      apply: ({ viewer, member }) => blockMember(server, viewer, member),
    },
    blocksViewer: {
      likeCount: 0,
      commentCount: 0,
      apply: ({ viewer, member }) => blockMember(server, member, viewer),
    },
    reported: {
      likeCount: 0,
      commentCount: 0,
      apply: ({ viewer, member }) =>
        db.execute(
          sql`INSERT INTO hidden_members (viewer_id, member_id, created_at) VALUES (${viewer.id}, ${member.id}, now())`,
        ),
    },
  };
  const participantArbitrary = fc.record({
    changeName: fc.constantFrom(...Object.keys(changes)),
    statuses: fc.array(fc.constantFrom('active', 'suspended', 'deleted'), {
      maxLength: 2,
    }),
    isPurged: fc.constantFrom(false, false, true),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(participantArbitrary, { minLength: 3, maxLength: 6 }),
      async participants => {
        const [author, viewer] = await createMembers(server, 2);
        const { id } = await createPost(author);
        const expected = { likeCount: 0, commentCount: 0 };
        for (const { changeName, statuses, isPurged } of participants) {
          const member = await server.createMember();
          await likePost(member, id);
          const comment = await createComment(member, id);
          await changes[changeName].apply({ viewer, member, comment });
          for (const status of statuses) {
            await setMemberStatus(server, member, status);
          }
          if (isPurged) {
            await db.execute(sql`DELETE FROM users WHERE id = ${member.id}`);
          } else if ((statuses.at(-1) ?? 'active') === 'active') {
            expected.likeCount += changes[changeName].likeCount;
            expected.commentCount += changes[changeName].commentCount;
          }
        }

        expect(await getPost(viewer, id)).toMatchObject(expected);
        expect((await listComments(viewer, id)).items).toHaveLength(
          expected.commentCount,
        );
      },
    ),
    { numRuns: 10 },
  );
});
