import { randomUUID } from 'node:crypto';
import { isolateDirection } from '@homefolk/contract/rules/text';
import { pino } from 'pino';
import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../../server/src/context';
import { sql } from '../../../server/src/db/sql';
import { appendMessages } from '../../../server/src/services/chat/appendMessages';
import { setChannelMuted } from '../../../server/src/services/chat/readState';
import { collectPushChannelsJob } from '../../../server/src/services/notifications/messagePushes';
import { sendPushJob } from '../../../server/src/services/notifications/sendPush';
import { sendMessage } from '../../support/chat';
import {
  connectMembers,
  createGroup,
  sendRequest,
} from '../../support/connections';
import { createComment, createPost, likePost } from '../../support/feed';
import {
  drainJobs,
  listAllNotifications,
  registerDevice,
  updateNotificationSettings,
} from '../../support/notifications';
import { blockMember } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import { setUpPushRelay } from './pushRelay';

const TUNDE = isolateDirection('Tunde');

const relay = await setUpPushRelay();
const server = await setUpServer({
  settings: { PUSH_RELAY_URL: relay.url, PUSH_RELAY_TOKEN: 'relay-secret' },
  logger: pino({ level: 'silent' }),
});
let amara, tunde, token;

beforeEach(async () => {
  amara = await server.createMember({ firstName: 'Amara' });
  tunde = await server.createMember({ firstName: 'Tunde' });
  token = await registerDevice(amara);
  await collectPushes();
});

/** Runs the queued jobs, and returns the relay's requests since the previous call. */
async function collectPushes() {
  await drainJobs(server);
  return relay.requests.splice(0);
}

async function collectPushedTokens() {
  return (await collectPushes()).map(push => push.device.token).sort();
}

describe('content', () => {
  test('the relay receives the device, the sentence and the target', async () => {
    const post = await createPost(amara);
    const comment = await createComment(tunde, post.id);

    const [{ id }] = await listAllNotifications(amara);
    expect(await collectPushes()).toEqual([
      {
        authorization: 'Bearer relay-secret',
        device: { token, platform: 'android', endpointId: `endpoint:${token}` },
        notification: {
          id,
          title: 'Homefolk',
          body: `${TUNDE} commented on your post`,
          badgeCount: 1,
          data: {
            notificationId: id,
            recipientId: amara.id,
            targetType: 'comment',
            targetId: comment.id,
            parentId: post.id,
          },
        },
      },
    ]);
  });

  test("a push is in the recipient's language", async () => {
    await amara.api.request('PATCH /me', { body: { appLocale: 'ar' } });

    await sendRequest(tunde, amara);

    expect(await collectPushes()).toMatchObject([
      { notification: { body: `وصلتك رسالة تعارف من ${TUNDE}` } },
    ]);
  });

  test('a burst of likes makes one push', async () => {
    const post = await createPost(amara);
    await likePost(await server.createMember(), post.id);
    await likePost(await server.createMember(), post.id);
    await likePost(tunde, post.id);

    expect(await collectPushes()).toMatchObject([
      { notification: { body: `${TUNDE} and 2 others liked your post` } },
    ]);
  });

  test('a type that is off is not pushed', async () => {
    await updateNotificationSettings(amara, { types: { request: false } });

    await sendRequest(tunde, amara);

    expect(await collectPushes()).toEqual([]);
  });
});

describe('messages', () => {
  let channelId, socket;

  beforeEach(async () => {
    channelId = (await connectMembers(amara, tunde)).chatChannelId;
    socket = await tunde.connectSocket();
    await collectPushes();
  });

  test('a push holds no message text by default', async () => {
    await sendMessage(socket, channelId, 'My address is 4 Mill Lane');

    const pushes = await collectPushes();
    expect(pushes).toMatchObject([
      { notification: { id: channelId, body: `${TUNDE} sent you 1 message` } },
    ]);
    expect(JSON.stringify(pushes)).not.toContain('Mill Lane');
  });

  test('with previews on, a push quotes the message', async () => {
    await updateNotificationSettings(amara, { showsPreviews: true });

    await sendMessage(socket, channelId, 'Coffee?');

    expect(await collectPushes()).toMatchObject([
      { notification: { body: 'Coffee?' } },
    ]);
  });

  test('a later message is pushed with the new count', async () => {
    await sendMessage(socket, channelId, 'Coffee?');
    await collectPushes();

    await sendMessage(socket, channelId, 'Or tea?');

    expect(await collectPushes()).toMatchObject([
      { notification: { id: channelId, body: `${TUNDE} sent you 2 messages` } },
    ]);
  });

  test('a message is pushed when another conversation is already waiting for its push', async () => {
    const group = await createGroup(amara, [tunde]);
    await collectPushes();

    await sendMessage(socket, channelId, 'Coffee?');
    await sendMessage(socket, group.id, 'Hello, all');

    const pushedIds = (await collectPushes()).map(push => push.notification.id);
    expect(pushedIds.sort()).toEqual([channelId, group.id].sort());
  });

  test('a message that commits after a collection has run is pushed', async () => {
    const group = await createGroup(amara, [tunde]);
    await collectPushes();
    await sendMessage(socket, channelId, 'Coffee?');

    await runInTransaction(server.context, async transaction => {
      await appendMessages(transaction, group.id, [
        { senderId: tunde.id, body: 'Hello, all' },
      ]);
      await server.context.db.execute(
        sql`SELECT FROM graphile_worker.remove_job(${collectPushChannelsJob.name})`,
      );
      await collectPushChannelsJob.run(server.context);
    });

    const pushedIds = (await collectPushes()).map(push => push.notification.id);
    expect(pushedIds).toContain(group.id);
  });

  test('a reply does not push an earlier message again', async () => {
    const tundeToken = await registerDevice(tunde);
    await sendMessage(socket, channelId, 'Coffee?');
    await collectPushes();

    await sendMessage(await amara.connectSocket(), channelId, 'Yes');

    expect(await collectPushedTokens()).toEqual([tundeToken]);
  });

  test.each([
    [
      'the conversation is muted',
      () => setChannelMuted(server.context, amara.id, channelId, true),
    ],
    [
      'messages are off',
      () => updateNotificationSettings(amara, { types: { message: false } }),
    ],
  ])('there is no push while %s', async (_, turnOffPushes) => {
    await turnOffPushes();

    await sendMessage(socket, channelId, 'Coffee?');

    expect(await collectPushes()).toEqual([]);
  });

  test("a blocked member's message in a shared group is not pushed", async () => {
    const group = await createGroup(amara, [tunde]);
    await blockMember(amara, tunde);

    await sendMessage(socket, group.id, 'Hello, all');

    expect(await collectPushes()).toEqual([]);
  });
});

describe('device tokens', () => {
  test('each signed-in phone gets the push', async () => {
    const secondToken = await registerDevice(
      await server.signInMember(amara.id),
    );

    await sendRequest(tunde, amara);

    expect(await collectPushedTokens()).toEqual([token, secondToken].sort());
  });

  test("a rotated token replaces the session's previous one", async () => {
    const rotatedToken = await registerDevice(amara);

    await sendRequest(tunde, amara);

    expect(await collectPushedTokens()).toEqual([rotatedToken]);
  });

  test('concurrent registrations leave a session with one token', async () => {
    await Promise.all(Array.from({ length: 5 }, () => registerDevice(amara)));

    await sendRequest(tunde, amara);

    expect(await collectPushes()).toHaveLength(1);
  });

  test('signing out ends pushes', async () => {
    await amara.api.request('POST /auth/sign-out');

    await sendRequest(tunde, amara);

    expect(await collectPushes()).toEqual([]);
  });

  test('a token moves to the next member who signs in on the phone', async () => {
    const ngozi = await server.createMember();
    await registerDevice(ngozi, token);

    await sendRequest(tunde, amara);
    await sendRequest(tunde, ngozi);

    expect(await collectPushes()).toMatchObject([
      { notification: { data: { recipientId: ngozi.id } } },
    ]);
  });

  test('an oversized token is refused', async () => {
    await expect(
      registerDevice(amara, randomUUID().repeat(100)),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('delivery', () => {
  function setStatus(status) {
    return server.context.db.execute(
      sql`UPDATE users SET status = ${status} WHERE id = ${amara.id}`,
    );
  }

  test('a push that the relay fails is retried', async () => {
    relay.nextStatuses.push(503);

    await sendRequest(tunde, amara);

    expect(await collectPushedTokens()).toEqual([token, token]);
  });

  test('a token that the relay reports as gone is not used again', async () => {
    relay.nextStatuses.push(410);
    await sendRequest(tunde, amara);
    await collectPushes();

    await sendRequest(await server.createMember(), amara);

    expect(await collectPushes()).toEqual([]);
  });

  test.each([
    ['is suspended', () => setStatus('suspended')],
    ['is banned', () => setStatus('banned')],
    ['is deleted', () => setStatus('deleted')],
    ['blocks the sender', () => blockMember(amara, tunde)],
    [
      'reads the notification',
      () => amara.api.request('PUT /notifications/read'),
    ],
  ])('a retry sends nothing once the recipient %s', async (_, applyChange) => {
    await sendRequest(tunde, amara);
    const [{ notification }] = await collectPushes();
    const { sessionId } = await server.context.db.queryOne(
      sql`SELECT session_id FROM device_tokens WHERE token = ${token}`,
    );

    await applyChange();
    await sendPushJob.run(server.context, {
      sessionId,
      notificationId: notification.id,
    });

    expect(await collectPushes()).toEqual([]);
  });
});
