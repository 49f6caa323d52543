import {
  mergeAdjacentPage,
  mergeChanges,
} from '@homefolk/contract/rules/messageMerge';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import {
  leaveGroup,
  removeGroupMember,
} from '../../../server/src/services/groups/departures';
import { insertBulkMessages } from '../../support/chat';
import { setUpServer } from '../setUpServer';
import { blockMember, createDirectChat, createGroupChat } from './chatFixtures';

const server = await setUpServer();

async function createLongChat(messageCount: number) {
  const { channelId, amara, tunde } = await createDirectChat(server);
  const messageIds = await insertBulkMessages(server.context, {
    channelId,
    senderIds: [amara.id, tunde.id],
    messageCount,
  });
  return { channelId, amara, tunde, messageIds };
}

describe('history', () => {
  test('the default page holds the newest messages by rising seq', async () => {
    const { amara, messageIds } = await createLongChat(120);
    const page = await amara.getPage();
    expect(page.items.map(({ id }) => id)).toEqual(messageIds.slice(-50));
    expect(page).toMatchObject({ hasOlder: true, hasNewer: false });
  });

  test('paging backwards reaches the first message without a gap or repeat', async () => {
    const { amara } = await createLongChat(149);
    let loaded = await amara.getPage();
    while (loaded.hasOlder) {
      loaded = mergeAdjacentPage(
        loaded,
        await amara.getPage({ beforeSeq: loaded.items[0]?.seq }),
        'older',
      );
    }
    expect(loaded.items.map(({ seq }) => seq)).toEqual(
      Array.from({ length: 150 }, (_, index) => index + 1),
    );
  });

  test('after a jump to message 3, messages 4 to 500 follow without a gap or repeat', async () => {
    const { amara, messageIds } = await createLongChat(500);
    let page = await amara.getPage({ around: messageIds[2] });
    const messages = [...page.items];
    while (page.hasNewer) {
      page = await amara.getPage({ afterSeq: messages.at(-1)?.seq });
      messages.push(...page.items);
    }
    expect(messages.slice(1).map(({ id }) => id)).toEqual(messageIds);
  });

  test('a jump across 5,000 messages centres its target', async () => {
    const { amara, messageIds } = await createLongChat(5000);
    const page = await amara.getPage({ around: messageIds[99] });
    expect(page.items[25]?.body).toBe('Message 100');
    expect(page).toMatchObject({ hasOlder: true, hasNewer: true });
  });

  test('a jump to a deleted message is not found', async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await amara.sendMessage('Oops');
    await amara.deleteMessage(id);
    await expect(amara.getPage({ around: id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test.each([
    { beforeSeq: 5, afterSeq: 1 },
    { beforeSeq: -1 },
    { afterSeq: 'x' },
    { afterSeq: 1e30 },
  ])('the query %o is refused', async query => {
    const { amara } = await createDirectChat(server);
    await expect(amara.getPage(query)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test.each(['', '/messages', '/changes', '/search', '/media'])(
    'GET /channels/:id%s is not found for a stranger',
    async suffix => {
      const { channelId } = await createDirectChat(server);
      const stranger = await server.createMember();
      const response = await stranger.api.fetchRoute(
        `GET /channels/:id${suffix}`,
        { params: { id: channelId }, query: { counter: 0, q: 'hello' } },
      );
      expect(response.status).toBe(404);
    },
  );
});

describe('catch-up', () => {
  test('a send, an edit and a deletion during a drop all arrive in one call', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const edited = await tunde.sendMessage('At 9');
    const deleted = await tunde.sendMessage('Oops');
    const loaded = await amara.getPage();
    amara.client.socket.disconnect();
    await tunde.sendMessage('See you');
    await tunde.editMessage(edited.id, 'At 10');
    await tunde.deleteMessage(deleted.id);

    const changes = await amara.getChanges(loaded.checkpoint);
    expect(changes.items).toMatchObject([
      { body: 'At 10' },
      { deleted: true },
      { body: 'See you' },
    ]);
    expect(mergeChanges(loaded, changes)).toEqual(await amara.getPage());
  });

  test('it is incomplete after more than 1,000 changes', async () => {
    const { amara } = await createLongChat(1001);
    expect(await amara.getChanges({ counter: 1 })).toMatchObject({
      isComplete: false,
      items: [],
    });
    expect((await amara.getChanges({ counter: 2 })).items).toHaveLength(1000);
  });

  test('it is incomplete for a counter that the channel has not reached', async () => {
    const { amara } = await createDirectChat(server);
    expect(await amara.getChanges({ counter: 9 })).toMatchObject({
      isComplete: false,
    });
  });

  test('it stays complete after a member joins', async () => {
    const { ngozi, addNewcomer } = await createGroupChat(server);
    const { checkpoint } = await ngozi.getPage();
    await addNewcomer();
    expect(await ngozi.getChanges(checkpoint)).toMatchObject({
      isComplete: true,
    });
  });

  test('it stays complete after a member leaves', async () => {
    const { channelId, tunde, ngozi } = await createGroupChat(server);
    const { checkpoint } = await ngozi.getPage();
    await leaveGroup(server.context, tunde.id, channelId);
    expect(await ngozi.getChanges(checkpoint)).toMatchObject({
      isComplete: true,
    });
  });

  test('it is incomplete after a member who left became hidden', async () => {
    const { channelId, tunde, ngozi } = await createGroupChat(server);
    await leaveGroup(server.context, tunde.id, channelId);
    const { checkpoint } = await ngozi.getPage();
    await blockMember(server, ngozi.id, tunde.id);
    expect(await ngozi.getChanges(checkpoint)).toMatchObject({
      isComplete: false,
    });
  });

  test('it is incomplete after a removed member became hidden', async () => {
    const { channelId, amara, tunde, ngozi } = await createGroupChat(server);
    await removeGroupMember(server.context, amara.id, channelId, tunde.id);
    const { checkpoint } = await ngozi.getPage();
    await blockMember(server, ngozi.id, tunde.id);
    expect(await ngozi.getChanges(checkpoint)).toMatchObject({
      isComplete: false,
    });
  });

  test('it is incomplete after a member of the channel became hidden', async () => {
    const { tunde, ngozi } = await createGroupChat(server);
    const { checkpoint } = await ngozi.getPage();
    await blockMember(server, tunde.id, ngozi.id);
    expect(await ngozi.getChanges(checkpoint)).toMatchObject({
      isComplete: false,
    });
  });
});

describe('search', () => {
  test.each([
    ['munchen', 'Bis morgen in München'],
    ['LODZ jutro', 'Jutro jadę do Łodzi'],
    ['饺', '周六一起包饺子吧'],
    ['包饺子', '周六一起包饺子吧'],
    ['سوق', 'أراك غدًا في السُّوق'],
    ['київ', 'Привіт, Київ!'],
    ['বাজার', 'কাল বাজারে যাব'],
    ['١٢٣', 'Bus 123'],
    ['50%', 'It is 50% off'],
    ['_', 'snake_case'],
    ['\\', 'C:\\photos'],
  ])('"%s" finds only "%s"', async (searchText, body) => {
    const { amara, tunde } = await createDirectChat(server);
    await tunde.sendMessage(body);
    await tunde.sendMessage('Flat 50 is free');
    expect(await amara.searchBodies(searchText)).toEqual([body]);
  });

  test('blank text finds nothing', async () => {
    const { amara } = await createDirectChat(server);
    expect(await amara.searchBodies('  ')).toEqual([]);
  });

  test('it finds current text, and nothing that was edited away or deleted', async () => {
    const { amara } = await createDirectChat(server);
    await amara.editMessage(
      (await amara.sendMessage('secret one')).id,
      'public',
    );
    await amara.deleteMessage((await amara.sendMessage('secret two')).id);
    expect(await amara.searchBodies('secret')).toEqual([]);
    expect(await amara.searchBodies('public')).toEqual(['public']);
  });

  test('results are paged newest first', async () => {
    const { channelId, amara, messageIds } = await createLongChat(45);
    const getResults = (cursor?: string) =>
      amara.api.request('GET /channels/:id/search', {
        params: { id: channelId },
        query: { q: 'message', cursor },
      });
    const firstPage = await getResults();
    const secondPage = await getResults(firstPage.nextCursor ?? '');
    expect(
      [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    ).toEqual(messageIds.toReversed());
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('search in an indexed conversation', () => {
  async function createIndexedChat(oldBodies: string[]) {
    const { channelId, amara } = await createDirectChat(server);
    const acks = await Promise.all(
      oldBodies.map(body => amara.sendMessage(body)),
    );
    await insertBulkMessages(server.context, {
      channelId,
      senderIds: [amara.id],
      messageCount: 1100,
    });
    await amara.searchBodies('starts the indexing');
    await server.waitForJobs();
    return { channelId, amara, oldIds: acks.map(({ id }) => id) };
  }

  test('the first search indexes every message', async () => {
    const { channelId } = await createIndexedChat([]);
    expect(
      await server.context.db.query(
        sql`SELECT FROM message_search_index WHERE channel_id = ${channelId}`,
      ),
    ).toHaveLength(1101);
  });

  test('the results equal those of a scan', async () => {
    const createTextArbitrary = (maxLength: number) =>
      fc
        .string({
          unit: fc.constantFrom(...'xz饺子سق🙏% '),
          minLength: 1,
          maxLength,
        })
        .map(text => text.trim())
        .filter(text => text !== '');
    const bodies = fc.sample(createTextArbitrary(12), 200);
    const { amara } = await createIndexedChat(bodies);
    await fc.assert(
      fc.asyncProperty(createTextArbitrary(4), async searchText => {
        const matches = bodies.filter(body =>
          searchText.split(' ').every(word => body.includes(word)),
        );
        expect(await amara.searchBodies(searchText)).toEqual(
          matches.toReversed().slice(0, 30),
        );
      }),
      { numRuns: 60 },
    );
  });

  test('an edit of an indexed message is found', async () => {
    const { amara, oldIds } = await createIndexedChat(['plantain']);
    await Promise.all(oldIds.map(id => amara.editMessage(id, 'cassava')));
    expect(await amara.searchBodies('cassava')).toEqual(['cassava']);
  });
});

test('shared media lists the photos that were not deleted, newest first', async () => {
  const { amara, tunde } = await createDirectChat(server);
  await amara.sendPhoto('first');
  await amara.deleteMessage((await amara.sendPhoto('deleted')).id);
  await tunde.sendPhoto('second');
  expect(await tunde.listMedia()).toMatchObject([
    { body: 'second' },
    { body: 'first' },
  ]);
});
