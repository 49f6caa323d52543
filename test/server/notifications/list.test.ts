import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@homefolk/contract/rules/time';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { createNotification } from '../../../server/src/services/notifications/createNotification';
import { deleteExpiredNotificationsJob } from '../../../server/src/services/notifications/expiry';
import {
  connectMembers,
  createGroup,
  INTRODUCTION_NOTE,
  sendRequest,
} from '../../support/connections';
import { sendMessage } from '../../support/chat';
import {
  createComment,
  createMeetup,
  createPost,
  joinMeetup,
  likePost,
} from '../../support/feed';
import {
  getUnreadCount,
  listAllNotifications,
  updateNotificationSettings,
} from '../../support/notifications';
import {
  blockMember,
  penalizeMember,
  sendReport,
  SUSPENSION,
} from '../../support/safety';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
let amara, tunde, ngozi;

beforeEach(async () => {
  amara = await server.createMember({ firstName: 'Amara' });
  tunde = await server.createMember({ firstName: 'Tunde' });
  ngozi = await server.createMember({ firstName: 'Ngozi' });
});

function markRead(member, id) {
  return member.api.request('PUT /notifications/:id/read', { params: { id } });
}

function sendNotice(member, targetId = randomUUID()) {
  return createNotification(server.context, {
    event: 'moderation_notice',
    recipientIds: [member.id],
    targetId,
  });
}

async function sendText(sender, channelId, body) {
  return sendMessage(await sender.connectSocket(), channelId, body);
}

describe('the list', () => {
  test('a request names its sender and quotes the note', async () => {
    const request = await sendRequest(tunde, amara);

    expect(await listAllNotifications(amara)).toMatchObject([
      {
        type: 'request',
        targetType: 'request',
        targetId: request.id,
        actor: { firstName: 'Tunde' },
        excerpt: INTRODUCTION_NOTE,
        read: false,
      },
    ]);
  });

  test('a comment leads to itself and its post', async () => {
    const post = await createPost(amara);
    const comment = await createComment(tunde, post.id, { text: 'Well\ndone' });

    expect(await listAllNotifications(amara)).toMatchObject([
      {
        type: 'comment',
        targetType: 'comment',
        targetId: comment.id,
        parentId: post.id,
        excerpt: 'Well done',
      },
    ]);
  });

  test('a deleted comment is no longer quoted', async () => {
    const { id } = await createComment(tunde, (await createPost(amara)).id);

    await tunde.api.request('DELETE /comments/:id', { params: { id } });

    expect(await listAllNotifications(amara)).toMatchObject([
      { excerpt: null },
    ]);
  });

  test('a meetup is named by its title', async () => {
    await joinMeetup(tunde, (await createMeetup(amara)).id);

    expect(await listAllNotifications(amara)).toMatchObject([
      { type: 'meetup', excerpt: 'Sunday picnic' },
    ]);
  });

  test('a new notification reaches an open socket', async () => {
    const socket = await amara.connectSocket();

    await sendNotice(amara);

    expect(await socket.waitForEvent('data:changed')).toEqual({
      resources: ['notifications'],
    });
  });

  test('paging returns stored and message items once each, newest first', async () => {
    await Promise.all(Array.from({ length: 25 }, () => sendNotice(amara)));
    await connectMembers(tunde, amara);
    await Promise.all(Array.from({ length: 25 }, () => sendNotice(amara)));

    const items = await listAllNotifications(amara);

    const sortKeys = items.map(({ createdAt, id }) => createdAt + id);
    expect(sortKeys).toHaveLength(52);
    expect(sortKeys).toEqual([...new Set(sortKeys)].sort().reverse());
  });
});

describe('likes', () => {
  test("a post's likes are one item that names the latest liker and omits the author", async () => {
    const post = await createPost(amara);
    for (const member of [amara, tunde, ngozi]) {
      await likePost(member, post.id);
    }

    expect(await listAllNotifications(amara)).toMatchObject([
      { type: 'like', actor: { firstName: 'Ngozi' }, count: 2 },
    ]);
  });

  test('blocking the latest liker leaves the earlier ones', async () => {
    const post = await createPost(amara);
    await likePost(tunde, post.id);
    await likePost(ngozi, post.id);

    await blockMember(amara, ngozi);

    expect(await listAllNotifications(amara)).toMatchObject([
      { actor: { firstName: 'Tunde' }, count: 1 },
    ]);
  });

  test('a popular post counts all of its likes', async () => {
    const post = await createPost(amara);

    await Promise.all(
      Array.from({ length: 12 }, async () =>
        likePost(await server.createMember(), post.id),
      ),
    );

    expect(await listAllNotifications(amara)).toMatchObject([{ count: 12 }]);
  });

  test('after any likes and unlikes, the item counts the current likers', async () => {
    const likers = [tunde, ngozi, await server.createMember()];
    const actions = fc.array(fc.tuple(fc.nat(2), fc.boolean()), {
      maxLength: 8,
    });

    await fc.assert(
      fc.asyncProperty(actions, async steps => {
        const params = { id: (await createPost(amara)).id };
        for (const [index, isLiked] of steps) {
          await likers[index].api.request(
            `${isLiked ? 'PUT' : 'DELETE'} /posts/:id/like`,
            { params },
          );
        }

        const likerCount = [...new Map(steps).values()].filter(Boolean).length;
        const items = await listAllNotifications(amara);
        const counts = items
          .filter(item => item.targetId === params.id)
          .map(item => item.count);
        expect(counts).toEqual(likerCount > 0 ? [likerCount] : []);
      }),
      { numRuns: 10 },
    );
  });
});

describe('messages', () => {
  let channelId;

  async function listMessageItems() {
    const items = await listAllNotifications(amara);
    return items.filter(item => item.type === 'message');
  }

  beforeEach(async () => {
    channelId = (await connectMembers(tunde, amara)).chatChannelId;
  });

  test("a conversation's unread messages are one item", async () => {
    await sendText(tunde, channelId, 'Coffee?');

    expect(await listMessageItems()).toMatchObject([
      {
        type: 'message',
        targetType: 'channel',
        targetId: channelId,
        count: 2,
        excerpt: 'Coffee?',
      },
    ]);
  });

  test('reading the conversation removes the item', async () => {
    await amara.api.request('PUT /channels/:id/read', {
      params: { id: channelId },
      body: { seq: 1 },
    });

    expect(await listMessageItems()).toEqual([]);
  });

  test('marking the item as read leaves the messages unread', async () => {
    await markRead(amara, channelId);

    const { items } = await amara.api.request('GET /channels', { query: {} });
    expect(items).toMatchObject([{ unreadCount: 1 }]);
    expect(await getUnreadCount(amara)).toBe(0);
  });

  test('another message makes the item unread again', async () => {
    await markRead(amara, channelId);

    await sendText(tunde, channelId, 'Coffee?');

    expect(await getUnreadCount(amara)).toBe(1);
  });

  test("a group's item omits a blocked member's messages", async () => {
    const group = await createGroup(amara, [tunde, ngozi]);
    await sendText(tunde, group.id, 'Picnic on Saturday');
    await sendText(ngozi, group.id, 'Count me in');

    await blockMember(amara, ngozi);

    expect((await listMessageItems())[0]).toMatchObject({
      groupName: group.name,
      excerpt: 'Picnic on Saturday',
      count: 1,
    });
  });
});

describe('visibility', () => {
  test.each([
    ['the member blocks them', () => blockMember(amara, tunde)],
    ['they block the member', () => blockMember(tunde, amara)],
    ['the member reports them', () => sendReport(amara, 'user', tunde)],
    ['they are suspended', () => penalizeMember(server, tunde, SUSPENSION)],
  ])(
    'nothing from an actor is listed or counted after %s',
    async (_, hideActor) => {
      await createComment(tunde, (await createPost(amara)).id);
      await connectMembers(tunde, amara);

      await hideActor();

      expect(await listAllNotifications(amara)).toEqual([]);
      expect(await getUnreadCount(amara)).toBe(0);
    },
  );
});

describe('read state', () => {
  test('marking one as read leaves the others unread', async () => {
    await sendNotice(amara);
    await sendNotice(amara);
    const [newest] = await listAllNotifications(amara);

    await markRead(amara, newest.id);

    expect(await listAllNotifications(amara)).toMatchObject([
      { read: true },
      { read: false },
    ]);
  });

  test('marking all as read clears the badge', async () => {
    await sendNotice(amara);
    await connectMembers(tunde, amara);

    await amara.api.request('PUT /notifications/read');

    expect(await getUnreadCount(amara)).toBe(0);
  });

  test("another member's notification is not found", async () => {
    await sendNotice(amara);
    const [{ id }] = await listAllNotifications(amara);

    await expect(markRead(tunde, id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a repeated event makes its one notification unread again', async () => {
    const noticeId = randomUUID();
    await sendNotice(amara, noticeId);
    await amara.api.request('PUT /notifications/read');

    await sendNotice(amara, noticeId);

    expect(await listAllNotifications(amara)).toMatchObject([{ read: false }]);
  });
});

describe('settings', () => {
  test('a type that is off is listed as read', async () => {
    await updateNotificationSettings(amara, { types: { moderation: false } });

    await sendNotice(amara);

    expect(await listAllNotifications(amara)).toMatchObject([{ read: true }]);
  });

  test('a change keeps the other settings', async () => {
    await updateNotificationSettings(amara, {
      types: { like: false },
      showsPreviews: true,
    });

    expect(
      await updateNotificationSettings(amara, { types: { meetup: false } }),
    ).toEqual({
      types: { like: false, meetup: false },
      showsPreviews: true,
    });
  });

  test('an unknown type is refused', async () => {
    await expect(
      updateNotificationSettings(amara, { types: { weather: false } }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

test('a notification expires after 30 days', async () => {
  await sendNotice(amara);
  server.clock.advanceBy(2 * DAY_MS);
  const recentId = randomUUID();
  await sendNotice(amara, recentId);
  server.clock.advanceBy(29 * DAY_MS);

  await deleteExpiredNotificationsJob.run(server.context);

  expect(await listAllNotifications(amara)).toMatchObject([
    { targetId: recentId },
  ]);
});
