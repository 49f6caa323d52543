import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { INTRODUCTION_NOTE } from '../../support/connections';
import { setUpServer } from '../setUpServer';
import { createDirectChat } from './chatFixtures';
import { createTexts, getOutcome, lockChannel } from './sendQueueFixtures';

const server = await setUpServer({ logger: pino({ level: 'silent' }) });

test('a channel that stays locked does not block sends to other channels', async () => {
  const lockedChat = await createDirectChat(server);
  const otherChat = await createDirectChat(server);
  const { releaseLock } = await lockChannel(server, lockedChat.channelId);
  onTestFinished(releaseLock);
  const firstOutcome = getOutcome(lockedChat.amara.sendMessage('first batch'));
  await lockedChat.amara.flushEvents();

  const outcomes = await Promise.all([
    firstOutcome,
    getOutcome(lockedChat.tunde.sendMessage('second batch')),
    getOutcome(otherChat.amara.sendMessage('second batch')),
  ]);

  expect(outcomes).toEqual(['unavailable', 'unavailable', 'sent']);
});

test('sends that timed out on a lock are stored in order when they are repeated', async () => {
  const { channelId, amara, tunde } = await createDirectChat(server);
  const texts = createTexts('first', 'second');
  const { releaseLock } = await lockChannel(server, channelId);
  await Promise.allSettled(texts.map(text => amara.sendMessage(text)));
  await releaseLock();

  await Promise.all(texts.map(text => amara.sendMessage(text)));

  expect(await tunde.getBodies()).toEqual([
    INTRODUCTION_NOTE,
    'first',
    'second',
  ]);
});
