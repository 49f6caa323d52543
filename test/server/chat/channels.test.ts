import { describe, expect, test } from 'vitest';
import { insertBulkMessages } from '../../support/chat';
import {
  connectMembers,
  createGroup,
  INTRODUCTION_NOTE,
} from '../../support/connections';
import { setUpServer } from '../setUpServer';
import {
  createDirectChat,
  createGroupChat,
  openDevice,
  setMemberStatus,
} from './chatFixtures';

const server = await setUpServer();

describe('chats list', () => {
  test('a new direct chat shows the peer and the unread introduction note', async () => {
    const { channelId, tunde } = await createDirectChat(server);
    expect(await tunde.listChannels()).toMatchObject([
      {
        id: channelId,
        kind: 'direct',
        peer: { firstName: 'Amara' },
        lastMessage: { body: INTRODUCTION_NOTE },
        unreadCount: 1,
      },
    ]);
  });

  test('a new message moves its chat to the top', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const group = await createGroup(amara, [tunde]);
    server.clock.advanceBy(1);
    await tunde.sendMessage('Hello again');
    expect(await amara.listChannels()).toMatchObject([
      { id: channelId },
      { group: { id: group.id, name: group.name } },
    ]);
  });

  test('paging returns every chat once, newest first', async () => {
    const member = await server.createMember();
    const channelIds = [];
    for (let index = 0; index < 35; index += 1) {
      channelIds.push(
        (await connectMembers(await server.createMember(), member))
          .chatChannelId,
      );
    }
    const firstPage = await member.api.request('GET /channels', { query: {} });
    const secondPage = await member.api.request('GET /channels', {
      query: { cursor: firstPage.nextCursor ?? '' },
    });
    expect(
      [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    ).toEqual(channelIds.toReversed());
    expect(secondPage.nextCursor).toBeNull();
  });

  test('searching matches member and group names regardless of case and accents', async () => {
    const { amara } = await createDirectChat(server);
    await createGroup(
      amara,
      [await server.createMember({ firstName: 'José' })],
      { name: 'Amigos de JOSÉ' },
    );
    expect(await amara.listChannels({ q: ' jose' })).toMatchObject([
      { group: { name: 'Amigos de JOSÉ' } },
      { peer: { firstName: 'José' } },
    ]);
  });
});

describe('unread counts', () => {
  test('own messages, system lines and deleted messages are not counted', async () => {
    const { amara, tunde } = await createGroupChat(server);
    await amara.sendMessage('Counted');
    await amara.deleteMessage((await amara.sendMessage('Deleted')).id);
    await tunde.sendMessage('Own');
    expect((await tunde.getChannel()).unreadCount).toBe(1);
  });

  test('reading on one device gives the other the same counts', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const otherDevice = await openDevice(
      await server.signInMember(tunde.id),
      channelId,
    );
    const { seq } = await amara.sendMessage('Read');
    await amara.sendMessage('Unread');
    const expectedState = {
      channelId,
      readSeq: seq,
      unreadCount: 1,
      totalUnreadCount: 1,
    };
    expect(await tunde.markRead(seq)).toEqual(expectedState);
    expect(await otherDevice.client.waitForEvent('channel:unread')).toEqual(
      expectedState,
    );
  });

  test('the read position never moves back', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { seq } = await amara.sendMessage('Hello');
    await tunde.markRead(seq);
    expect(await tunde.markRead(0)).toMatchObject({
      readSeq: seq,
      unreadCount: 0,
    });
  });

  test('a read position beyond the counter does not cover later messages', async () => {
    const { amara, tunde } = await createDirectChat(server);
    await tunde.markRead(1_000_000);
    await amara.sendMessage('Later');
    expect(await tunde.getUnreadTotal()).toBe(1);
  });

  test('a muted chat keeps its count and leaves the total', async () => {
    const { channelId, tunde } = await createDirectChat(server);
    await tunde.api.request('PUT /channels/:id/mute', {
      params: { id: channelId },
      body: { isMuted: true },
    });
    expect(await tunde.getChannel()).toMatchObject({
      isMuted: true,
      unreadCount: 1,
    });
    expect(await tunde.getUnreadTotal()).toBe(0);
  });

  test('the badge shows 0 after the sender of two unread messages deletes their account', async () => {
    const { amara, tunde } = await createDirectChat(server);
    await tunde.sendMessage('One');
    await tunde.sendMessage('Two');
    await setMemberStatus(server, tunde.id, 'deleted');
    expect(await amara.getUnreadTotal()).toBe(0);
  });

  test('the count stops at 999', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    await insertBulkMessages(server.context, {
      channelId,
      senderIds: [amara.id],
      messageCount: 1200,
    });
    expect(await tunde.getUnreadTotal()).toBe(999);
  });
});

describe('read ticks', () => {
  test('the sender learns that a message was read, live and on a fetch', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const { seq } = await amara.sendMessage('Hello');
    await tunde.markRead(seq);
    expect(await amara.client.waitForEvent('channel:read')).toEqual({
      channelId,
      peerReadSeq: seq,
    });
    expect((await amara.getChannel()).peerReadSeq).toBe(seq);
  });

  test('a member who joins later does not count as a reader', async () => {
    const { amara, addNewcomer } = await createGroupChat(server);
    await amara.sendMessage('Hello');
    await addNewcomer();
    expect((await amara.getChannel()).peerReadSeq).toBe(0);
  });
});

describe('pinned message', () => {
  test('either member of a direct chat pins and unpins', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await amara.sendMessage('Picnic on Saturday');
    await tunde.pinMessage(id);
    expect((await amara.getChannel()).pinnedMessage).toMatchObject({
      id,
      body: 'Picnic on Saturday',
    });
    await amara.pinMessage(null);
    expect((await tunde.getChannel()).pinnedMessage).toBeNull();
  });

  test('only an admin pins in a group', async () => {
    const { tunde } = await createGroupChat(server);
    const { id } = await tunde.sendMessage('Pin me');
    await expect(tunde.pinMessage(id)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("another channel's message cannot be pinned", async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await (
      await createDirectChat(server)
    ).tunde.sendMessage('Private');
    await expect(amara.pinMessage(id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('deleting the pinned message removes the pin on open devices', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const { id } = await amara.sendMessage('Picnic on Saturday');
    await amara.pinMessage(id);
    const device = await openDevice(tunde, channelId);
    await amara.deleteMessage(id);
    expect(await device.client.waitForEvent('data:changed')).toEqual({
      resources: ['channels'],
    });
    expect((await device.getChannel()).pinnedMessage).toBeNull();
  });
});

test('typing reaches only the other members who have the conversation open', async () => {
  const { channelId, amara, tunde, ngozi } = await createGroupChat(server);
  ngozi.client.socket.emit('channel:leave', { channelId });
  await ngozi.sendMessage('Back soon');
  amara.client.socket.emit('channel:typing', { channelId });
  expect(await tunde.client.waitForEvent('channel:typing')).toEqual({
    channelId,
    memberId: amara.id,
    firstName: 'Amara',
  });
  for (const device of [amara, ngozi]) {
    await device.flushEvents();
    expect(device.client.getEvents('channel:typing')).toEqual([]);
  }
});

test('the list is searched by the new name of a renamed peer', async () => {
  const { amara, tunde, channelId } = await createDirectChat(server);

  await tunde.api.request('PATCH /me', { body: { firstName: 'Bàbátúndé' } });

  expect(await amara.listChannels({ q: 'baba' })).toMatchObject([
    { id: channelId },
  ]);
});

test('the list is searched by the new name of a renamed group', async () => {
  const { amara, channelId } = await createGroupChat(server);

  await amara.api.request('PATCH /groups/:id', {
    params: { id: channelId },
    body: { name: 'Łódź' },
  });

  expect(await amara.listChannels({ q: 'lodz' })).toMatchObject([
    { id: channelId },
  ]);
});
