import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { connectMembers } from '../../support/connections';
import { setUpServer } from '../setUpServer';
import {
  createDirectChat,
  createGroupChat,
  hideMember,
  openDevice,
  purgeMember,
} from './chatFixtures';

const server = await setUpServer();

describe('editing', () => {
  test('an edit reaches the peer as a later version at the same seq', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id, seq } = await amara.sendMessage('At 9');
    const edited = await amara.editMessage(id, 'At 10');
    expect(edited).toMatchObject({
      seq,
      version: seq + 1,
      body: 'At 10',
      editedAt: expect.any(String),
    });
    expect(await tunde.client.waitForEvent('message:updated')).toEqual(edited);
  });

  test('an edit updates the quotes in replies', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const original = await amara.sendMessage('At 9');
    const reply = await tunde.sendReply(original.id, 'Fine');
    await amara.editMessage(original.id, 'At 10');
    const event = await tunde.client.waitForEvent(
      'message:updated',
      ({ id }) => id === reply.id,
    );
    expect(event.replyTo?.body).toBe('At 10');
  });

  test('saving the same text does not mark the message as edited', async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await amara.sendMessage('At 9');
    expect((await amara.editMessage(id, 'At 9 ')).editedAt).toBeUndefined();
  });

  test("not even an admin edits another member's message", async () => {
    const { amara, tunde } = await createGroupChat(server);
    const { id } = await tunde.sendMessage('At 9');
    await expect(amara.editMessage(id, 'Never')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a caption may be emptied and a text may not', async () => {
    const { amara } = await createDirectChat(server);
    const photo = await amara.sendPhoto('Jollof');
    const text = await amara.sendMessage('Hello');
    await expect(amara.editMessage(photo.id, '')).resolves.toMatchObject({
      body: '',
    });
    await expect(amara.editMessage(text.id, '')).rejects.toMatchObject({
      fields: { body: 'too_short' },
    });
  });
});

describe('deleting', () => {
  test('a deleted message loses its content for everyone', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const { id } = await amara.sendPhoto('Oops');
    await tunde.setReaction(id, '😂');
    await amara.deleteMessage(id);
    const event = await tunde.client.waitForEvent('message:deleted');
    expect(event).toMatchObject({ channelId, id, deleted: true, body: '' });
    expect([event.mediaRef, event.reactions]).toEqual([undefined, undefined]);
    expect(await tunde.getMessage(id)).toEqual(event);
  });

  test('a deleted photo is no longer served', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await amara.sendPhoto();
    const message = await tunde.getMessage(id);
    await amara.deleteMessage(id);
    expect((await fetch(message?.mediaRef?.url ?? '')).status).toBe(404);
  });

  test('replies lose their quote', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const original = await amara.sendMessage('Oops');
    await tunde.sendReply(original.id, 'What?');
    await amara.deleteMessage(original.id);
    const reply = await tunde.client.waitForEvent('message:updated');
    expect([reply.replyToId, reply.replyTo]).toEqual([original.id, undefined]);
  });

  test('repeating a deletion changes nothing', async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await amara.sendMessage('Oops');
    await amara.deleteMessage(id);
    const page = await amara.getPage();
    await amara.deleteMessage(id);
    expect(await amara.getPage()).toEqual(page);
  });

  test("only an admin deletes another member's message", async () => {
    const { amara, tunde, ngozi } = await createGroupChat(server);
    const { id } = await tunde.sendMessage('Spam');
    await expect(ngozi.deleteMessage(id)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await amara.deleteMessage(id);
    expect((await ngozi.getMessage(id))?.deleted).toBe(true);
  });
});

describe('reactions', () => {
  test('concurrent reactions all count', async () => {
    const { amara, tunde, ngozi } = await createGroupChat(server);
    const { id } = await amara.sendMessage('Good news');
    await Promise.all(
      [amara, tunde, ngozi].map(device => device.setReaction(id, '🙏')),
    );
    expect((await amara.getMessage(id))?.reactions).toEqual([
      { emoji: '🙏', memberIds: [amara.id, tunde.id, ngozi.id].sort() },
    ]);
  });

  test("a member's new reaction replaces their previous one, and null removes it", async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await amara.sendMessage('Good news');
    await tunde.setReaction(id, '👍');
    expect((await tunde.setReaction(id, '❤️')).reactions).toEqual([
      { emoji: '❤️', memberIds: [tunde.id] },
    ]);
    expect((await tunde.setReaction(id, null)).reactions).toBeUndefined();
  });

  test('a deleted message takes no reaction', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await amara.sendMessage('Oops');
    await amara.deleteMessage(id);
    await expect(tunde.setReaction(id, '👍')).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('polls', () => {
  test('a vote reaches each member live, with their own choice marked', async () => {
    const { amara, tunde } = await createGroupChat(server);
    const { id } = await amara.startPoll();
    await tunde.setVote(id, [1]);
    const expectedOption = {
      text: 'Sunday',
      voteCount: 1,
      voterIds: [tunde.id],
    };
    expect(
      (await tunde.client.waitForEvent('message:updated')).poll?.options[1],
    ).toEqual({ ...expectedOption, isChosen: true });
    expect(
      (await amara.client.waitForEvent('message:updated')).poll?.options[1],
    ).toEqual({ ...expectedOption, isChosen: false });
  });

  test('a vote can be changed and withdrawn', async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await amara.startPoll();
    await amara.setVote(id, [0]);
    expect((await amara.setVote(id, [1])).poll?.options).toMatchObject([
      { voteCount: 0 },
      { voteCount: 1 },
    ]);
    expect((await amara.setVote(id, [])).poll?.voterCount).toBe(0);
  });

  test('a multiple-choice voter is counted once', async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await amara.startPoll({ allowsMultiple: true });
    expect((await amara.setVote(id, [0, 1])).poll).toMatchObject({
      voterCount: 1,
      options: [{ voteCount: 1 }, { voteCount: 1 }],
    });
  });

  test('hiding a voter does not reveal their anonymous vote', async () => {
    const { amara, tunde } = await createGroupChat(server);
    const { id } = await amara.startPoll({ isAnonymous: true });
    await tunde.setVote(id, [1]);
    const { poll } = await amara.getMessage(id);

    await hideMember(server, amara.id, tunde.id);

    expect((await amara.getMessage(id)).poll).toEqual(poll);
  });

  test('an anonymous poll never names a voter', async () => {
    const { amara, tunde } = await createGroupChat(server);
    const { id } = await amara.startPoll({ isAnonymous: true });
    await tunde.setVote(id, [0]);
    const event = await amara.client.waitForEvent('message:updated');
    expect(event.poll?.voterCount).toBe(1);
    expect(JSON.stringify([event, await amara.getMessage(id)])).not.toContain(
      tunde.id,
    );
  });

  test.each([[[0, 1]], [[2]]])(
    'the vote %j in a single-choice poll of two options is refused',
    async optionIndexes => {
      const { amara } = await createDirectChat(server);
      const { id } = await amara.startPoll();
      await expect(amara.setVote(id, optionIndexes)).rejects.toMatchObject({
        code: 'invalid_input',
      });
    },
  );

  test.each([[['Yes']], [['Yes', ' Yes']], [['Yes', '']]])(
    'a poll with the options %j is refused',
    async options => {
      const { amara } = await createDirectChat(server);
      await expect(amara.startPoll({ options })).rejects.toMatchObject({
        code: 'invalid_input',
      });
    },
  );

  test('only its sender closes a poll, which then takes no vote', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const { id } = await amara.startPoll();
    await expect(
      tunde.api.request('POST /messages/:id/close-poll', { params: { id } }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await amara.api.request('POST /messages/:id/close-poll', {
      params: { id },
    });
    await expect(tunde.setVote(id, [0])).rejects.toMatchObject({
      code: 'poll_closed',
    });
  });

  test("a poll's question cannot be edited", async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await amara.startPoll();
    await expect(amara.editMessage(id, 'Who pays?')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('forwarding', () => {
  async function createForwardingChats() {
    const { amara, tunde } = await createDirectChat(server);
    const recipient = await server.createMember({ firstName: 'Ngozi' });
    const { chatChannelId: channelId } = await connectMembers(amara, recipient);
    const forwardMessage = (id: string, fields = {}) =>
      amara.api.request('POST /messages/:id/forward', {
        params: { id },
        body: { channelId, clientId: randomUUID(), ...fields },
      });
    return {
      tunde,
      ngozi: await openDevice(recipient, channelId),
      forwardMessage,
    };
  }

  test('the copy does not name the first author or the original', async () => {
    const { tunde, ngozi, forwardMessage } = await createForwardingChats();
    const { id } = await tunde.sendPhoto('Jollof');
    const original = await tunde.getMessage(id);
    await forwardMessage(id);
    const event = await ngozi.client.waitForEvent('message:new');
    expect(event).toMatchObject({
      body: 'Jollof',
      senderName: 'Amara',
      isForwarded: true,
    });
    for (const trace of [tunde.id, 'Tunde', id, original?.mediaRef?.key]) {
      expect(JSON.stringify(event)).not.toContain(trace);
    }
  });

  test("a forwarded photo outlives the original and its author's account", async () => {
    const { tunde, forwardMessage } = await createForwardingChats();
    const { id } = await tunde.sendPhoto();
    const copy = await forwardMessage(id);
    await tunde.deleteMessage(id);
    await purgeMember(server, tunde.id);
    expect((await fetch(copy.mediaRef?.url ?? '')).status).toBe(200);
  });

  test('a forwarded poll starts without votes', async () => {
    const { tunde, forwardMessage } = await createForwardingChats();
    const { id } = await tunde.startPoll();
    await tunde.setVote(id, [0]);
    expect((await forwardMessage(id)).poll?.voterCount).toBe(0);
  });

  test('repeating a forward returns the same copy', async () => {
    const { tunde, forwardMessage } = await createForwardingChats();
    const { id } = await tunde.sendPhoto();
    const clientId = randomUUID();
    const copy = await forwardMessage(id, { clientId });
    expect(await forwardMessage(id, { clientId })).toEqual(copy);
  });

  test("a stranger's message cannot be forwarded", async () => {
    const { forwardMessage } = await createForwardingChats();
    const { id } = await (
      await createDirectChat(server)
    ).tunde.sendMessage('Private');
    await expect(forwardMessage(id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test("a message cannot be forwarded to a stranger's channel", async () => {
    const { tunde, forwardMessage } = await createForwardingChats();
    const { channelId } = await createDirectChat(server);
    const { id } = await tunde.sendMessage('Hello');
    await expect(forwardMessage(id, { channelId })).rejects.toMatchObject({
      code: 'cannot_send',
    });
  });
});

test('a message takes at most 20 edits, so that its report stays readable', async () => {
  const { amara } = await createDirectChat(server);
  const { id } = await amara.sendMessage('Version 0');
  for (let version = 1; version <= 20; version += 1) {
    await amara.editMessage(id, `Version ${version}`);
  }

  await expect(amara.editMessage(id, 'Version 21')).rejects.toMatchObject({
    code: 'change_limit',
  });
});
