import { describe, expect, test } from 'vitest';
import { waitUntil } from '../../support/waitUntil';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createDirectChat,
  createGroupChat,
  hideMember,
  openDevice,
  purgeMember,
  setMemberStatus,
} from './chatFixtures';

const server = await setUpServer();

describe('a direct chat', () => {
  test("leaves the blocker's list", async () => {
    const { amara, tunde } = await createDirectChat(server);
    await blockMember(server, tunde.id, amara.id);
    expect(await tunde.listChannels()).toEqual([]);
    expect(await tunde.getUnreadTotal()).toBe(0);
  });

  test.each([
    [
      'blocks the viewer',
      (peerId: string, viewerId: string) =>
        blockMember(server, peerId, viewerId),
    ],
    [
      'is suspended',
      (peerId: string) => setMemberStatus(server, peerId, 'suspended'),
    ],
    [
      'is deleted',
      (peerId: string) => setMemberStatus(server, peerId, 'deleted'),
    ],
    ['is purged', (peerId: string) => purgeMember(server, peerId)],
  ])('looks the same when the peer %s', async (_cause, makePeerUnavailable) => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    await amara.markRead((await tunde.sendMessage('Own')).seq);
    await amara.sendMessage('Unread');
    await makePeerUnavailable(amara.id, tunde.id);

    expect(await tunde.listChannels()).toMatchObject([
      {
        id: channelId,
        peer: null,
        lastMessage: { body: 'Own' },
        unreadCount: 0,
        peerReadSeq: 0,
      },
    ]);
    expect(await tunde.listChannels({ q: 'Amara' })).toEqual([]);
    expect(await tunde.getBodies()).toEqual(['Own']);
    await expect(tunde.sendMessage('Hello?')).rejects.toMatchObject({
      code: 'cannot_send',
    });
  });

  test('stays readable and takes no writes after the connection is removed', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await tunde.sendMessage('Hello');
    await amara.api.request('DELETE /connections/:userId', {
      params: { userId: tunde.id },
    });

    expect(await tunde.getBodies()).toHaveLength(2);
    const expectedError = { code: 'cannot_send' };
    await expect(tunde.sendMessage('Why?')).rejects.toMatchObject(
      expectedError,
    );
    await expect(tunde.editMessage(id, 'Why?')).rejects.toMatchObject(
      expectedError,
    );
    await expect(tunde.setReaction(id, '😢')).rejects.toMatchObject(
      expectedError,
    );
    await expect(tunde.pinMessage(id)).rejects.toMatchObject(expectedError);
  });

  test('does not reveal a report: the reported member can send, and nothing is delivered', async () => {
    const { amara, tunde } = await createDirectChat(server);
    await hideMember(server, amara.id, tunde.id);
    await tunde.sendMessage('Hello');
    await amara.flushEvents();
    expect(amara.client.getEvents('message:new')).toEqual([]);
  });
});

describe.each([
  [
    'Ngozi blocked Tunde',
    (ngoziId: string, tundeId: string) => blockMember(server, ngoziId, tundeId),
  ],
  [
    'Tunde blocked Ngozi',
    (ngoziId: string, tundeId: string) => blockMember(server, tundeId, ngoziId),
  ],
  [
    'Ngozi reported Tunde',
    (ngoziId: string, tundeId: string) => hideMember(server, ngoziId, tundeId),
  ],
])('in a group where %s, Ngozi sees nothing of him in', (_cause, hideTunde) => {
  async function createDividedGroup() {
    const group = await createGroupChat(server);
    await hideTunde(group.ngozi.id, group.tunde.id);
    return group;
  }

  test('live events', async () => {
    const { amara, tunde, ngozi } = await createDividedGroup();
    const { id } = await tunde.sendMessage('Hello');
    await tunde.sendPhoto();
    await tunde.editMessage(id, 'Edited');
    await tunde.deleteMessage(id);
    await Promise.all([amara.flushEvents(), ngozi.flushEvents()]);
    const events = [
      'message:new',
      'message:updated',
      'message:deleted',
    ] as const;
    expect(events.flatMap(event => amara.client.getEvents(event))).toHaveLength(
      4,
    );
    expect(events.flatMap(event => ngozi.client.getEvents(event))).toEqual([]);
  });

  test('history, catch-up, search, shared media and jumps', async () => {
    const { tunde, ngozi } = await createDividedGroup();
    const { checkpoint } = await ngozi.getPage();
    const { id } = await tunde.sendPhoto('Jollof');
    expect(await ngozi.getBodies()).toEqual([]);
    expect(await ngozi.getChanges(checkpoint)).toMatchObject({
      items: [],
      isComplete: true,
    });
    expect(await ngozi.searchBodies('Jollof')).toEqual([]);
    expect(await ngozi.listMedia()).toEqual([]);
    await expect(ngozi.getPage({ around: id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test("the chats list's preview, count and order", async () => {
    const { tunde, ngozi } = await createDividedGroup();
    const channelsBefore = await ngozi.listChannels();
    await tunde.sendMessage('Hello');
    expect(await ngozi.listChannels()).toEqual(channelsBefore);
  });

  test('quotes', async () => {
    const { amara, tunde, ngozi } = await createDividedGroup();
    const reply = await amara.sendReply(
      (await tunde.sendMessage('Hello')).id,
      'Welcome',
    );
    const event = await ngozi.client.waitForEvent('message:new');
    expect(event.replyTo).toBeUndefined();
    expect(await ngozi.getMessage(reply.id)).toEqual(event);
  });

  test('the pin and the member list', async () => {
    const { amara, tunde, ngozi } = await createDividedGroup();
    await amara.pinMessage((await tunde.sendMessage('Hello')).id);
    expect(JSON.stringify(await ngozi.getChannel())).not.toContain(tunde.id);
  });

  test('reactions and votes', async () => {
    const { amara, tunde, ngozi } = await createDividedGroup();
    const { id } = await amara.startPoll();
    await tunde.setReaction(id, '👍');
    await tunde.setVote(id, [0]);
    const { version } = await amara.setReaction(id, '👍');
    const event = await ngozi.client.waitForEvent(
      'message:updated',
      message => message.version === version,
    );
    expect(event).toMatchObject({
      reactions: [{ memberIds: [amara.id] }],
      poll: { voterCount: 0 },
    });
    expect(await ngozi.getMessage(id)).toEqual(event);
  });

  test('typing', async () => {
    const { channelId, amara, tunde, ngozi } = await createDividedGroup();
    tunde.client.socket.emit('channel:typing', { channelId });
    await amara.client.waitForEvent('channel:typing');
    await ngozi.flushEvents();
    expect(ngozi.client.getEvents('channel:typing')).toEqual([]);
  });

  test('read ticks', async () => {
    const { tunde, ngozi } = await createDividedGroup();
    await tunde.markRead((await ngozi.sendMessage('Hello')).seq);
    await ngozi.flushEvents();
    expect(ngozi.client.getEvents('channel:read')).toEqual([]);
    expect((await ngozi.getChannel()).peerReadSeq).toBe(0);
  });

  test('system lines', async () => {
    const { channelId, amara, tunde, ngozi } = await createDividedGroup();
    await amara.api.request('DELETE /groups/:id/members/:userId', {
      params: { id: channelId, userId: tunde.id },
    });
    expect((await amara.getPage()).items.at(-1)?.system).toEqual({
      event: 'member_removed',
      subject: { id: tunde.id, firstName: 'Tunde' },
    });
    expect(JSON.stringify(await ngozi.getPage())).not.toContain(tunde.id);
  });
});

describe('a new group member', () => {
  test('finds no earlier message in history, catch-up, search, media or the unread count', async () => {
    const { amara, addNewcomer } = await createGroupChat(server);
    const { id } = await amara.sendPhoto('Secret');
    const emeka = await addNewcomer();
    expect(await emeka.getBodies()).toEqual([]);
    expect(
      JSON.stringify(await emeka.getChanges({ counter: 0 })),
    ).not.toContain(id);
    expect(await emeka.searchBodies('Secret')).toEqual([]);
    expect(await emeka.listMedia()).toEqual([]);
    expect((await emeka.getChannel()).unreadCount).toBe(0);
  });

  test('sees no earlier message through a quote, a pin or an edit', async () => {
    const { amara, addNewcomer } = await createGroupChat(server);
    const { id } = await amara.sendMessage('Secret');
    await amara.pinMessage(id);
    const emeka = await addNewcomer();
    await amara.sendReply(id, 'As I said');
    await amara.editMessage(id, 'Secret, edited');
    await emeka.flushEvents();
    const receivedText = JSON.stringify([
      emeka.client.getEvents('message:new'),
      emeka.client.getEvents('message:updated'),
      await emeka.getPage(),
      await emeka.getChannel(),
    ]);
    expect(receivedText).toContain('As I said');
    expect(receivedText).not.toContain('Secret');
  });

  test('cannot reply or react to an earlier message', async () => {
    const { amara, addNewcomer } = await createGroupChat(server);
    const { id } = await amara.sendMessage('Secret');
    const emeka = await addNewcomer();
    await expect(emeka.sendReply(id, 'What?')).rejects.toMatchObject({
      code: 'invalid_input',
    });
    await expect(emeka.setReaction(id, '😮')).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('a removed group member', () => {
  async function createGroupWithRemovedMember() {
    const { channelId, amara, ngozi, tunde } = await createGroupChat(server);
    const earlierMessage = await tunde.sendMessage('Hello');
    const openDeviceOfTunde = await openDevice(tunde, channelId);
    await amara.api.request('DELETE /groups/:id/members/:userId', {
      params: { id: channelId, userId: tunde.id },
    });
    return {
      channelId,
      amara,
      ngozi,
      tunde: openDeviceOfTunde,
      earlierMessage,
    };
  }

  test('receives nothing further on an open socket', async () => {
    const { channelId, amara, ngozi, tunde, earlierMessage } =
      await createGroupWithRemovedMember();
    await amara.sendMessage('He is gone');
    await amara.markRead(earlierMessage.seq);
    await amara.setReaction(earlierMessage.id, '👍');
    await amara.deleteMessage(earlierMessage.id);
    amara.client.socket.emit('channel:typing', { channelId });
    await ngozi.client.waitForEvent('channel:typing');
    await tunde.flushEvents();
    for (const event of [
      'message:new',
      'message:updated',
      'message:deleted',
      'channel:read',
      'channel:typing',
    ] as const) {
      expect(tunde.client.getEvents(event), event).toEqual([]);
    }
  });

  test('can neither read nor send', async () => {
    const { tunde } = await createGroupWithRemovedMember();
    await expect(tunde.getPage()).rejects.toMatchObject({ code: 'not_found' });
    await expect(tunde.sendMessage('Hello?')).rejects.toMatchObject({
      code: 'cannot_send',
    });
  });
});

test('a member who is suspended with a socket open receives nothing more', async () => {
  const { amara, tunde } = await createGroupChat(server);
  await setMemberStatus(server, tunde.id, 'suspended');
  server.context.realtime.disconnectUser(tunde.id, {
    code: 'account_suspended',
    message: 'The account is suspended',
  });
  await amara.sendMessage('Hello');
  await waitUntil(
    'the socket is closed',
    () => tunde.client.socket.disconnected,
  );
  expect(tunde.client.getEvents('message:new')).toEqual([]);
  await expect(tunde.connectSocket()).rejects.toMatchObject({
    data: { code: 'account_suspended' },
  });
});
