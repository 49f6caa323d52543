import { randomUUID } from 'node:crypto';
import { clientEvents, serverEvents } from '@homefolk/contract';
import { describe, expect, test } from 'vitest';
import { joinChannel, sendMessage } from '../../support/chat';
import { connectMembers, createGroup } from '../../support/connections';
import { blockMember, penalizeMember, SUSPENSION } from '../../support/safety';
import { connectSocket } from '../../support/socketClient';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function createPayload(channelId) {
  return { channelId, clientId: randomUUID(), type: 'text', body: 'Hello' };
}

/** Returns the names of the received events whose payload holds `value`. */
function listEventsWith(client, value) {
  return Object.keys(serverEvents).filter(event =>
    JSON.stringify(client.getEvents(event)).includes(value),
  );
}

/** Waits until the server has handled the client's earlier events, and its own have arrived. */
async function flushSocket(client, channelId) {
  await expect(sendMessage(client, randomUUID(), 'Hello')).rejects.toThrow();
  await joinChannel(client, channelId);
}

async function openChannel(member, channelId) {
  const client = await member.connectSocket();
  await joinChannel(client, channelId);
  return client;
}

test.each(Object.entries(clientEvents))(
  'createPayload is valid for %s',
  (_event, { payload }) => {
    expect(
      payload.safeParse(createPayload(randomUUID())).error,
    ).toBeUndefined();
  },
);

test('a socket without a token is refused', async () => {
  await expect(connectSocket(server.url)).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  });
});

test("a suspended member's socket is refused", async () => {
  const member = await server.createMember();
  await penalizeMember(server, member, SUSPENSION);

  await expect(member.connectSocket()).rejects.toMatchObject({
    data: { code: 'account_suspended' },
  });
});

/** Each function creates a channel of `subject` from which `outsider` is excluded, and returns its id. */
const EXCLUSIONS = {
  async 'a stranger'(subject) {
    const friend = await server.createMember();
    return (await connectMembers(friend, subject)).chatChannelId;
  },
  async 'a blocked connection'(subject, outsider) {
    const { chatChannelId } = await connectMembers(outsider, subject);
    await blockMember(subject, outsider);
    return chatChannelId;
  },
  async 'a blocked member of a shared group'(subject, outsider) {
    const { id } = await createGroup(subject, [outsider]);
    await sendMessage(await outsider.connectSocket(), id, 'Hello');
    await blockMember(subject, outsider);
    return id;
  },
};

async function openBothSides(exclusionName) {
  const subject = await server.createMember();
  const outsider = await server.createMember();
  const channelId = await EXCLUSIONS[exclusionName](subject, outsider);
  return {
    subject,
    channelId,
    subjectClient: await openChannel(subject, channelId),
    outsiderClient: await openChannel(outsider, channelId),
  };
}

describe.each(Object.keys(EXCLUSIONS))('%s', exclusionName => {
  test.each(Object.keys(clientEvents))(
    'does not reach the subject with %s',
    async event => {
      const { channelId, subjectClient, outsiderClient } =
        await openBothSides(exclusionName);

      outsiderClient.socket.emit(event, createPayload(channelId));
      await flushSocket(outsiderClient, channelId);
      await flushSocket(subjectClient, channelId);

      expect(listEventsWith(subjectClient, channelId)).toEqual([]);
    },
  );
});

test.each(['a stranger', 'a blocked member of a shared group'])(
  '%s receives no event when the subject types, sends, reads, edits and deletes',
  async exclusionName => {
    const { subject, channelId, subjectClient, outsiderClient } =
      await openBothSides(exclusionName);

    await subjectClient.socket.emitWithAck('channel:typing', { channelId });
    const { id, seq } = await sendMessage(subjectClient, channelId, 'Hello');
    await subject.api.request('PUT /channels/:id/read', {
      params: { id: channelId },
      body: { seq },
    });
    await subject.api.request('PATCH /messages/:id', {
      params: { id },
      body: { body: 'Hi' },
    });
    await subject.api.request('DELETE /messages/:id', { params: { id } });
    await flushSocket(outsiderClient, channelId);

    expect(listEventsWith(outsiderClient, channelId)).toEqual([]);
  },
);
