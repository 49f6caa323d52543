import { randomUUID } from 'node:crypto';
import { chatServerEvents } from '@homefolk/contract';
import { describe, expect, test } from 'vitest';
import { joinChannel, sendMessage } from '../../support/chat';
import { connectMembers, INTRODUCTION_NOTE } from '../../support/connections';
import { createJpeg, createMp4 } from '../../support/mediaFiles';
import { waitUntil } from '../../support/waitUntil';
import { setUpServer } from '../setUpServer';
import {
  createDirectChat,
  createGroupChat,
  openDevice,
  setMemberStatus,
} from './chatFixtures';

const server = await setUpServer();

describe('sending', () => {
  test('the live event equals the stored message', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const ack = await amara.sendMessage('Hello');
    const event = await tunde.client.waitForEvent('message:new');
    expect(event).toMatchObject({
      ...ack,
      body: 'Hello',
      senderId: amara.id,
      senderName: 'Amara',
    });
    expect(event).toEqual(await tunde.getMessage(ack.id));
  });

  test("a message reaches the sender's other device, which has not joined the channel", async () => {
    const { amara } = await createDirectChat(server);
    const otherDevice = await (
      await server.signInMember(amara.id)
    ).connectSocket();
    const ack = await amara.sendMessage('Hello');
    expect(await otherDevice.waitForEvent('message:new')).toMatchObject(ack);
  });

  test('the sender receives the message before its ack', async () => {
    const { amara } = await createDirectChat(server);
    const ack = await amara.sendPhoto();
    expect(amara.client.getEvents('message:new')).toMatchObject([ack]);
  });

  test('a resend after a lost ack, and a Retry, leave one message on each side', async () => {
    const { channelId, amara, tunde } = await createDirectChat(server);
    const content = {
      type: 'text',
      body: 'hi',
      clientId: randomUUID(),
    } as const;
    const ack = await amara.sendMessage(content);
    const reconnected = await openDevice(amara, channelId);
    const repeatedAcks = [
      await reconnected.sendMessage(content),
      await reconnected.sendMessage(content),
    ];
    await tunde.flushEvents();
    expect(repeatedAcks).toEqual([ack, ack]);
    expect(tunde.client.getEvents('message:new')).toHaveLength(1);
    expect(await tunde.getBodies()).toEqual([INTRODUCTION_NOTE, 'hi']);
  });

  test('simultaneous repeats of a send are stored once and each is acknowledged', async () => {
    const { amara } = await createDirectChat(server);
    const content = {
      type: 'text',
      body: 'hi',
      clientId: randomUUID(),
    } as const;
    await Promise.all(
      Array.from({ length: 20 }, () => amara.sendMessage(content)),
    );
    const nextAck = await amara.sendMessage('next');
    expect(amara.client.getEvents('message:ack')).toHaveLength(21);
    expect(nextAck.seq).toBe(3);
  });

  test('two senders may use the same clientId', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const clientId = randomUUID();
    await Promise.all(
      [amara, tunde].map(device =>
        device.sendMessage({ type: 'text', body: 'hi', clientId }),
      ),
    );
    expect(await amara.getBodies()).toEqual([INTRODUCTION_NOTE, 'hi', 'hi']);
  });

  test("concurrent bursts keep each sender's order and use consecutive seq values", async () => {
    const { amara, tunde, ngozi } = await createGroupChat(server);
    const { counter } = (await amara.getPage()).checkpoint;
    const seqsBySender = await Promise.all(
      [amara, tunde, ngozi].map(async device => {
        const acks = await Promise.all(
          Array.from({ length: 300 }, (_, index) =>
            device.sendMessage(`${index}`),
          ),
        );
        return acks.map(ack => ack.seq);
      }),
    );
    const sortSeqs = (seqs: number[]) =>
      seqs.toSorted((first, second) => first - second);
    expect(seqsBySender).toEqual(seqsBySender.map(sortSeqs));
    expect(sortSeqs(seqsBySender.flat())).toEqual(
      Array.from({ length: 900 }, (_, index) => counter + 1 + index),
    );
  });

  test('text is stored trimmed, in NFC and without NUL', async () => {
    const { amara } = await createDirectChat(server);
    const { id } = await amara.sendMessage(
      ' cafe\u0301\u0000 "\\u0000" <b>\ud800 ',
    );
    expect((await amara.getMessage(id))?.body).toBe(
      'caf\u00e9 "\\u0000" <b>\ufffd',
    );
  });

  test('4,000 family emoji fit in a message', async () => {
    const { amara } = await createDirectChat(server);
    const body = '👨‍👩‍👧‍👦'.repeat(4000);
    const { id } = await amara.sendMessage(body);
    expect((await amara.getMessage(id))?.body).toBe(body);
  });

  test('a photo reaches the recipient with a URL that serves it', async () => {
    const { amara, tunde } = await createDirectChat(server);
    await amara.sendPhoto('Jollof');
    const event = await tunde.client.waitForEvent('message:new');
    expect(event).toEqual(chatServerEvents['message:new'].payload.parse(event));
    expect(event).toMatchObject({
      type: 'image',
      body: 'Jollof',
      mediaRef: { width: 320, height: 240 },
    });
    expect((await fetch(event.mediaRef?.url ?? '')).status).toBe(200);
  });

  test('a video is sent without a caption', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const mediaRef = await amara.api.uploadMedia(
      await createMp4({ durationSec: 3 }),
      'video',
    );
    const { id } = await amara.sendMessage({ type: 'video', mediaRef });
    expect(await tunde.getMessage(id)).toMatchObject({
      body: '',
      mediaRef: { kind: 'video', durationSec: 3 },
    });
  });

  test('a reply quotes the start of the original', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const original = await amara.sendMessage('a'.repeat(500));
    const { id } = await tunde.sendReply(original.id, 'Yes');
    const event = await amara.client.waitForEvent(
      'message:new',
      message => message.id === id,
    );
    expect(event.replyTo).toMatchObject({
      id: original.id,
      senderName: 'Amara',
      body: `${'a'.repeat(120)}…`,
    });
  });

  test('a queued reply is still sent after its original was deleted', async () => {
    const { amara, tunde } = await createDirectChat(server);
    const original = await amara.sendMessage('Coffee?');
    await amara.deleteMessage(original.id);
    const reply = await amara.getMessage(
      (await tunde.sendReply(original.id, 'Yes')).id,
    );
    expect(reply?.replyToId).toBe(original.id);
    expect(reply?.replyTo).toBeUndefined();
  });
});

describe('refusals', () => {
  test.each([
    ['too_long', 'a'.repeat(4001)],
    ['too_short', ' \n '],
  ])('a body that is %s is refused', async (cause, body) => {
    const { amara } = await createDirectChat(server);
    await expect(amara.sendMessage(body)).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { body: cause },
    });
  });

  test("a stranger's channel and a missing channel give the same refusal", async () => {
    const { channelId } = await createDirectChat(server);
    const group = await createGroupChat(server);
    const stranger = await (await server.createMember()).connectSocket();
    for (const targetId of [channelId, group.channelId, randomUUID()]) {
      await expect(sendMessage(stranger, targetId, 'hi')).rejects.toMatchObject(
        { code: 'cannot_send' },
      );
    }
  });

  test('a suspended sender is refused on a socket that is still open', async () => {
    const { tunde } = await createGroupChat(server);
    await setMemberStatus(server, tunde.id, 'suspended');
    await expect(tunde.sendMessage('hi')).rejects.toMatchObject({
      code: 'cannot_send',
    });
  });

  test("someone else's media key is refused", async () => {
    const { amara, tunde } = await createDirectChat(server);
    const mediaRef = await tunde.api.uploadMedia(await createJpeg());
    await expect(
      amara.sendMessage({ type: 'image', mediaRef }),
    ).rejects.toMatchObject({ code: 'invalid_media' });
  });

  test('a photo declared as a video is refused, and stays usable', async () => {
    const { amara } = await createDirectChat(server);
    const mediaRef = await amara.api.uploadMedia(await createJpeg());
    await expect(
      amara.sendMessage({ type: 'video', mediaRef }),
    ).rejects.toMatchObject({ code: 'invalid_media' });
    await expect(
      amara.sendMessage({ type: 'image', mediaRef }),
    ).resolves.toMatchObject({ seq: 2 });
  });

  test('one upload is attached to only one of several simultaneous sends', async () => {
    const { amara } = await createDirectChat(server);
    const mediaRef = await amara.api.uploadMedia(await createJpeg());
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => amara.sendMessage({ type: 'image', mediaRef })),
    );
    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([
      { reason: { code: 'invalid_media' } },
      { reason: { code: 'invalid_media' } },
    ]);
  });

  test("a reply to another channel's message is refused", async () => {
    const { amara } = await createDirectChat(server);
    const { chatChannelId } = await connectMembers(
      amara,
      await server.createMember(),
    );
    const foreignMessage = await sendMessage(
      amara.client,
      chatChannelId,
      'Private',
    );
    await expect(
      amara.sendReply(foreignMessage.id, 'hi'),
    ).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { replyToId: 'not_found' },
    });
  });

  test('refused messages do not affect their neighbours or move the counter', async () => {
    const { amara } = await createDirectChat(server);
    await Promise.allSettled([
      amara.sendMessage('first'),
      sendMessage(amara.client, randomUUID(), 'missing channel'),
      amara.sendReply(randomUUID(), 'missing original'),
      amara.sendMessage({ type: 'image', mediaRef: { key: randomUUID() } }),
      amara.sendMessage('second'),
    ]);
    expect(await amara.getMessages()).toMatchObject([
      { seq: 1 },
      { seq: 2, body: 'first' },
      { seq: 3, body: 'second' },
    ]);
  });

  test('each malformed message:send is refused, and the socket stays usable', async () => {
    const { channelId, amara } = await createDirectChat(server);
    const payloads = [
      undefined,
      null,
      7,
      'text',
      [],
      Buffer.from('x'),
      { clientId: {} },
      { channelId, clientId: 'c1', type: 'system', body: 'x' },
    ];
    for (const payload of payloads) {
      amara.client.socket.emit('message:send', payload as never);
    }
    await amara.sendMessage('Still here');
    const refusals = amara.client.getEvents('message:refused');
    expect(refusals.map(({ error }) => error.code)).toEqual(
      payloads.map(() => 'invalid_input'),
    );
    expect(refusals.at(-1)?.clientId).toBe('c1');
  });

  test('malformed channel events and unknown events leave the socket usable', async () => {
    const { amara } = await createDirectChat(server);
    for (const event of [
      'channel:join',
      'channel:leave',
      'channel:typing',
      'error',
      'unknown',
    ]) {
      amara.client.socket.io.engine.send(
        `2${JSON.stringify([event, null, 'no callback'])}`,
      );
    }
    await expect(amara.sendMessage('Still here')).resolves.toMatchObject({
      seq: 2,
    });
  });

  test.each([
    ['an invalid packet', 'not a packet'],
    ['an oversized packet', `2["message:send","${'a'.repeat(300_000)}"]`],
  ])('%s closes only that socket', async (_name, packet) => {
    const { amara, tunde } = await createDirectChat(server);
    amara.client.socket.io.engine.send(packet);
    await waitUntil(
      'the socket is closed',
      () => amara.client.socket.disconnected,
    );
    await expect(tunde.sendMessage('Still here')).resolves.toMatchObject({
      seq: 2,
    });
  });

  test('a deeply nested payload is refused', async () => {
    const { amara } = await createDirectChat(server);
    amara.client.socket.io.engine.send(
      `2["message:send",${'['.repeat(100_000)}${']'.repeat(100_000)}]`,
    );
    expect(await amara.client.waitForEvent('message:refused')).toMatchObject({
      error: { code: 'invalid_input' },
    });
  });

  test('channel:join answers through its callback', async () => {
    const { channelId, amara } = await createDirectChat(server);
    expect(await joinChannel(amara.client, channelId)).toEqual({ ok: true });
    expect(await joinChannel(amara.client, randomUUID())).toMatchObject({
      ok: false,
      error: { code: 'not_found' },
    });
    expect(await joinChannel(amara.client, 'x')).toMatchObject({
      ok: false,
      error: { code: 'invalid_input' },
    });
  });
});
