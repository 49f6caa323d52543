import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { SendQueue } from '../../../server/src/services/chat/sendQueue';
import { SendStream } from '../../../server/src/services/chat/sendStream';
import { storeMessages } from '../../../server/src/services/chat/storeMessages';
import { INTRODUCTION_NOTE } from '../../support/connections';
import { startTestServer } from '../../support/testServer';
import { setUpServer } from '../setUpServer';
import { createDirectChat, createGroupChat } from './chatFixtures';
import { createTexts, getOutcome, stallQueue } from './sendQueueFixtures';

const server = await setUpServer({
  settings: { MESSAGES_PER_MINUTE: '50' },
  logger: pino({ level: 'silent' }),
});

describe('group commit', () => {
  test('sends that arrive during a statement share the next transaction', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const { releaseLock } = await stallQueue(server, amara, channelId);
    const sends = Array.from({ length: 40 }, () => tunde.sendMessage('queued'));
    await tunde.flushEvents();
    await releaseLock();
    await Promise.all(sends);
    expect(
      await server.context.db.query(
        sql`SELECT DISTINCT xmin::text FROM messages WHERE sender_id = ${tunde.id}`,
      ),
    ).toHaveLength(1);
  });

  test('a message is neither acknowledged nor delivered before its commit', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const { releaseLock } = await stallQueue(server, amara, channelId);
    await Promise.all([amara.flushEvents(), tunde.flushEvents()]);
    const earlyEvents = [
      ...amara.client.getEvents('message:ack'),
      ...tunde.client.getEvents('message:new'),
    ];
    await releaseLock();
    expect(earlyEvents).toEqual([]);
  });

  test('a member who is removed while a send waits for the lock does not receive it', async () => {
    const { channelId, amara, tunde } = await createGroupChat(server);
    const { lockHolder, releaseLock, stalledOutcome } = await stallQueue(
      server,
      amara,
      channelId,
    );
    await lockHolder.query(
      'DELETE FROM channel_members WHERE channel_id = $1 AND user_id = $2',
      [channelId, tunde.id],
    );
    await releaseLock();
    expect(await stalledOutcome).toBe('sent');
    await tunde.flushEvents();
    expect(tunde.client.getEvents('message:new')).toEqual([]);
  });

  test("a message that makes the statement fail does not fail other members' messages", async () => {
    await server.context.db.execute(
      sql`ALTER TABLE messages ADD CHECK (body <> 'unstorable')`,
    );
    const { channelId, amara, tunde, ngozi } = await createGroupChat(server);
    const { releaseLock } = await stallQueue(server, amara, channelId);
    const outcomes = [
      amara.sendMessage('fine'),
      tunde.sendMessage('unstorable'),
      ngozi.sendMessage('fine'),
    ].map(getOutcome);
    await Promise.all(
      [amara, tunde, ngozi].map(device => device.flushEvents()),
    );
    await releaseLock();
    expect(await Promise.all(outcomes)).toEqual([
      'sent',
      'internal_error',
      'sent',
    ]);
  });

  test('concurrent batches, as from two processes, store each message once in either channel order', async () => {
    const chats = [
      await createDirectChat(server),
      await createDirectChat(server),
    ];
    const batches = Array.from({ length: 10 }, () =>
      chats.map(
        ({ channelId, amara }) =>
          ({
            channelId,
            senderId: amara.id,
            clientId: randomUUID(),
            type: 'text',
            body: 'hi',
            searchText: 'hi',
          }) as const,
      ),
    ).flatMap(drafts => [drafts, drafts.toReversed()]);
    await Promise.all(
      batches.map(drafts => storeMessages(server.context, drafts)),
    );
    for (const { amara } of chats) {
      expect((await amara.getMessages()).map(({ seq }) => seq)).toEqual(
        Array.from({ length: 11 }, (_, index) => index + 1),
      );
    }
  });
});

describe('after a lost database connection', () => {
  async function failStalledSend() {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const stall = await stallQueue(server, amara, channelId);
    const laterTexts = createTexts('second', 'third');
    const laterOutcomes = laterTexts.map(text =>
      getOutcome(amara.sendMessage(text)),
    );
    await amara.flushEvents();
    await stall.terminateConnection();
    const outcomes = await Promise.all([
      stall.stalledOutcome,
      ...laterOutcomes,
    ]);
    await stall.releaseLock();
    return {
      amara,
      tunde,
      outcomes,
      texts: [stall.stalledText, ...laterTexts],
    };
  }

  test("the sender's later messages are refused too, so that none overtakes the failed one", async () => {
    const { amara, outcomes } = await failStalledSend();
    expect(outcomes).toEqual(['unavailable', 'unavailable', 'unavailable']);
    expect(await getOutcome(amara.sendMessage('in transit'))).toBe(
      'unavailable',
    );
  });

  test('resending in order stores every message in order', async () => {
    const { amara, tunde, texts } = await failStalledSend();
    await Promise.all(texts.map(text => amara.sendMessage(text)));
    expect(await tunde.getBodies()).toEqual([
      INTRODUCTION_NOTE,
      'stalled',
      'second',
      'third',
    ]);
  });

  test('a sender who discards the failed message can send again later', async () => {
    const { amara } = await failStalledSend();
    server.clock.advanceBy(MINUTE_MS);
    expect(await getOutcome(amara.sendMessage('new'))).toBe('sent');
  });
});

describe('limits', () => {
  test('sends past MESSAGES_PER_MINUTE are refused with a retry time, for that member only', async () => {
    const { amara, tunde } = await createDirectChat(server);
    await Promise.all(
      Array.from({ length: 50 }, () => amara.sendMessage('hi')),
    );
    await expect(amara.sendMessage('one more')).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSec: expect.any(Number),
    });
    expect(await getOutcome(tunde.sendMessage('hi'))).toBe('sent');
  });

  test('a send past MESSAGES_PER_MINUTE is refused without waiting for the database', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const { releaseLock } = await stallQueue(server, amara, channelId);
    const sends = Array.from({ length: 50 }, () => tunde.sendMessage('hi'));
    const outcome = await getOutcome(tunde.sendMessage('one more'));
    await releaseLock();
    await Promise.all(sends);
    expect(outcome).toBe('rate_limited');
  });

  /** Enqueues `sendCount` sends on one stream, and returns the codes of those refused at once. */
  function getImmediateRefusals(sendCount: number, body: string) {
    const queue = new SendQueue(server.context);
    onTestFinished(() => queue.drain());
    const refuse = vi.fn();
    const stream = new SendStream(server.clock, {
      acknowledge: vi.fn(),
      refuse,
    });
    for (const text of createTexts(...Array(sendCount).fill(body))) {
      queue.enqueue(stream, {
        ...text,
        searchText: body,
        channelId: randomUUID(),
        senderId: randomUUID(),
      });
    }
    return refuse.mock.calls.map(([, error]) => error.code);
  }

  test('a socket with 2,000 unanswered sends is refused without waiting for the database', () => {
    expect(getImmediateRefusals(2001, 'hi')).toEqual(['rate_limited']);
  });

  test('a full queue refuses sends without waiting for the database', () => {
    expect(getImmediateRefusals(300, 'a'.repeat(64_000))).toContain(
      'unavailable',
    );
  });
});

test('shutdown acknowledges queued sends and refuses new ones', async () => {
  const stoppingServer = await startTestServer();
  const { channelId, amara, tunde } = await createDirectChat(stoppingServer);
  const { releaseLock, stalledOutcome } = await stallQueue(
    stoppingServer,
    amara,
    channelId,
  );
  const queuedOutcome = getOutcome(amara.sendMessage('queued'));
  await amara.flushEvents();

  const stop = stoppingServer.stop();
  onTestFinished(() => stop);
  const lateOutcome = await getOutcome(tunde.sendMessage('late'));
  await releaseLock();
  expect([await stalledOutcome, await queuedOutcome, lateOutcome]).toEqual([
    'sent',
    'sent',
    'unavailable',
  ]);
});
