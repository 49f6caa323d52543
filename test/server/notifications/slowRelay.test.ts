import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { connectMembers, sendRequest } from '../../support/connections';
import { sendMessage } from '../../support/chat';
import { registerDevice } from '../../support/notifications';
import { waitUntil } from '../../support/waitUntil';
import { setUpServer } from '../setUpServer';

/** More than the workers that other jobs share. */
const STALLED_PUSH_COUNT = 5;

const relay = new EventEmitter();
const relayRecovery = once(relay, 'recover');
const pushedIds = [];
const server = await setUpServer({
  gateways: {
    push: {
      async sendPush({ notification }) {
        pushedIds.push(notification.id);
        await relayRecovery;
        return 'accepted';
      },
    },
  },
});

test('pushes that wait for the relay do not block the jobs behind a message push', async () => {
  onTestFinished(() => void relay.emit('recover'));
  const amara = await server.createMember();
  const tunde = await server.createMember();
  const { chatChannelId } = await connectMembers(amara, tunde);
  await registerDevice(amara);
  for (let index = 0; index < STALLED_PUSH_COUNT; index += 1) {
    await sendRequest(await server.createMember(), amara);
  }

  await sendMessage(await tunde.connectSocket(), chatChannelId, 'Coffee?');
  await waitUntil(
    'one more push starts',
    () => pushedIds.length > STALLED_PUSH_COUNT,
  );

  expect(pushedIds).toContain(chatChannelId);
});
