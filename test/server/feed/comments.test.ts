import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { findCommentEvidence } from '../../../server/src/services/feed/evidence';
import {
  createComment,
  createPost,
  getPost,
  insertComments,
} from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createMembers,
  deleteComment,
  listComments,
  listNotificationEvents,
} from './fixtures';

const server = await setUpServer();

let author, commenter, replier, post;

beforeEach(async () => {
  [author, commenter, replier] = await createMembers(server, 3);
  post = await createPost(author, { isQuestion: true });
});

const getIds = page => page.items.map(comment => comment.id);

function editComment(member, id, text) {
  return member.api.request('PATCH /comments/:id', {
    params: { id },
    body: { text },
  });
}

describe('threads', () => {
  test('replies follow their top-level comment, oldest first', async () => {
    const first = await createComment(commenter, post.id);
    const second = await createComment(commenter, post.id);
    const reply = await createComment(replier, post.id, { parentId: first.id });
    const replyToReply = await createComment(author, post.id, {
      parentId: reply.id,
    });

    expect(getIds(await listComments(author, post.id))).toEqual([
      first.id,
      reply.id,
      replyToReply.id,
      second.id,
    ]);
  });

  test('concurrent requests with one clientId create one comment', async () => {
    const clientId = randomUUID();

    await Promise.all(
      Array.from({ length: 5 }, () =>
        createComment(commenter, post.id, { clientId }),
      ),
    );

    expect((await getPost(author, post.id)).commentCount).toBe(1);
  });

  test('a comment of 1,001 characters is refused', async () => {
    await expect(
      createComment(commenter, post.id, { text: 'a'.repeat(1001) }),
    ).rejects.toMatchObject({ fields: { text: 'too_long' } });
  });

  test("a reply to another post's comment is refused", async () => {
    const otherPost = await createPost(author);
    const { id: parentId } = await createComment(commenter, otherPost.id);

    await expect(
      createComment(replier, post.id, { parentId }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    ['is deleted', parent => deleteComment(commenter, parent.id)],
    ['is by a blocked member', () => blockMember(server, author, commenter)],
    [
      'is purged',
      () =>
        server.context.db.execute(
          sql`DELETE FROM users WHERE id = ${commenter.id}`,
        ),
    ],
  ])(
    'a reply stays, without a name, when its parent %s',
    async (_name, hideParent) => {
      const parent = await createComment(commenter, post.id);
      const reply = await createComment(replier, post.id, {
        parentId: parent.id,
      });

      await hideParent(parent);

      expect((await listComments(author, post.id)).items).toMatchObject([
        { id: reply.id, parentAuthorName: null, isNested: false },
      ]);
    },
  );

  test("strangers see a hidden member's comment with a first name only", async () => {
    const hiddenMember = await server.createMember({
      firstName: 'Kemi',
      paused: true,
      photos: [await createJpeg()],
    });
    await createComment(hiddenMember, post.id);

    const [comment] = (await listComments(author, post.id)).items;

    expect(comment.author).toMatchObject({
      firstName: 'Kemi',
      avatarUrl: null,
      canOpenProfile: false,
    });
  });
});

describe('jumping', () => {
  test('paging both ways from the 900th comment yields the thread without a gap or repeat', async () => {
    const expectedIds = await insertComments(server.context, {
      postId: post.id,
      authorId: commenter.id,
      count: 1000,
    });

    const pages = [
      await listComments(author, post.id, { around: expectedIds[899] }),
    ];
    expect(getIds(pages[0])).toContain(expectedIds[899]);
    while (pages[0].previousCursor) {
      pages.unshift(
        await listComments(author, post.id, {
          cursor: pages[0].previousCursor,
        }),
      );
    }
    while (pages.at(-1).nextCursor) {
      pages.push(
        await listComments(author, post.id, {
          cursor: pages.at(-1).nextCursor,
        }),
      );
    }

    expect(pages.flatMap(getIds)).toEqual(expectedIds);
  });

  test('an earlier page whose comments were all deleted still leads to the rest', async () => {
    const [firstId, ...laterIds] = await insertComments(server.context, {
      postId: post.id,
      authorId: commenter.id,
      count: 17,
    });
    const { previousCursor } = await listComments(author, post.id, {
      around: laterIds.at(-1),
    });
    await deleteComment(commenter, firstId);

    const emptyPage = await listComments(author, post.id, {
      cursor: previousCursor,
    });
    const nextPage = await listComments(author, post.id, {
      cursor: emptyPage.nextCursor,
    });

    expect(getIds(nextPage)).toEqual(laterIds);
  });

  test('a jump to a deleted comment is not found', async () => {
    const { id } = await createComment(commenter, post.id);
    await deleteComment(commenter, id);

    await expect(
      listComments(author, post.id, { around: id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('editing and deleting', () => {
  test('moderators get an edited comment with its earlier text, its post and its neighbours', async () => {
    const above = await createComment(replier, post.id);
    const { id } = await createComment(commenter, post.id, {
      text: 'An insult',
    });
    const below = await createComment(replier, post.id);

    await editComment(commenter, id, 'Kind words');

    expect(await findCommentEvidence(server.context, id, 5)).toMatchObject({
      item: { text: 'Kind words' },
      revisions: [{ text: 'An insult' }],
      itemsBefore: [{ id: post.id }, { id: above.id }],
      itemsAfter: [{ id: below.id }],
    });
  });

  test("a post's author cannot edit or delete another member's comment", async () => {
    const { id } = await createComment(commenter, post.id);

    await expect(editComment(author, id, 'Mine')).rejects.toMatchObject({
      code: 'not_found',
    });
    await expect(deleteComment(author, id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('notifications', () => {
  test("a reply notifies the parent's author and the post's author", async () => {
    const parent = await createComment(commenter, post.id);

    await createComment(replier, post.id, { parentId: parent.id });

    expect(await listNotificationEvents(server, commenter)).toEqual([
      'comment_replied',
    ]);
    expect(await listNotificationEvents(server, author)).toEqual([
      'post_commented',
      'post_commented',
    ]);
  });

  test("a reply to the post's author notifies them once", async () => {
    const parent = await createComment(author, post.id);

    await createComment(replier, post.id, { parentId: parent.id });

    expect(await listNotificationEvents(server, author)).toEqual([
      'comment_replied',
    ]);
  });

  test('after blocking a replier, the member has no notification from them and a matching count', async () => {
    const parent = await createComment(commenter, post.id);
    await createComment(replier, post.id, { parentId: parent.id });

    await blockMember(server, commenter, replier);

    expect(
      (await commenter.api.request('GET /notifications', { query: {} })).items,
    ).toEqual([]);
    expect(getIds(await listComments(commenter, post.id))).toEqual([parent.id]);
    expect((await getPost(commenter, post.id)).commentCount).toBe(1);
  });
});

describe('the helpful comment', () => {
  function markHelpful(member, commentId, postId = post.id) {
    return member.api.request('PUT /posts/:id/helpful-comment', {
      params: { id: postId },
      body: { commentId },
    });
  }

  test('the question carries the comment that was marked last', async () => {
    const first = await createComment(commenter, post.id);
    const second = await createComment(replier, post.id);

    await markHelpful(author, first.id);
    await markHelpful(author, second.id);

    expect((await getPost(commenter, post.id)).helpfulComment.id).toBe(
      second.id,
    );
  });

  test('its author is notified', async () => {
    await markHelpful(author, (await createComment(commenter, post.id)).id);

    expect(await listNotificationEvents(server, commenter)).toEqual([
      'comment_marked_helpful',
    ]);
  });

  test.each([
    ['the mark is cleared', () => markHelpful(author, null)],
    ['it is deleted', id => deleteComment(commenter, id)],
    [
      'the reader blocks its author',
      () => blockMember(server, replier, commenter),
    ],
  ])('it no longer shows once %s', async (_name, hideComment) => {
    const { id } = await createComment(commenter, post.id);
    await markHelpful(author, id);

    await hideComment(id);

    expect((await getPost(replier, post.id)).helpfulComment).toBeNull();
  });

  test("only the question's author can mark it", async () => {
    const { id } = await createComment(commenter, post.id);

    await expect(markHelpful(commenter, id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a post that is no question has none', async () => {
    const plainPost = await createPost(author);
    const { id } = await createComment(commenter, plainPost.id);

    await expect(markHelpful(author, id, plainPost.id)).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});
