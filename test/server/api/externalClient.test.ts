// Uses the fixed core of the API as an external client does: no contract code, and minimal inputs.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { io } from 'socket.io-client';
import { afterAll, describe, expect, test } from 'vitest';
import { CleanupStack } from '../../../server/src/runtime/cleanupStack';
import { generateEmail, readCode } from '../../support/accounts';
import { postFile } from '../../support/apiClient';
import { createJpeg } from '../../support/mediaFiles';
import { findFreePort, startServerProcess } from '../../support/serverProcess';
import { createTestEnvironment } from '../../support/testEnvironment';

const NOTE = 'Hello! I moved here from Enugu in March.';

const cleanups = new CleanupStack();
afterAll(() => cleanups.runAll());

const { variables, inbox } = await createTestEnvironment(cleanups);
const PORT = String(await findFreePort());
const settings = { ...variables, PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}` };
const server = await startServerProcess(settings);
cleanups.add(() => server.stop());

/** Returns the JSON body, which is `{error}` for a refusal. */
async function callApi({ token }, method, path, body?) {
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return response.status === 204 ? undefined : response.json();
}

async function listIds(member, path) {
  const { items } = await callApi(member, 'GET', path);
  return items.map(item => item.id);
}

async function createAccount() {
  const email = generateEmail();
  const { challengeId } = await callApi({}, 'POST', '/auth/code', { email });
  const { token, me } = await callApi({}, 'POST', '/auth/verify', {
    challengeId,
    code: readCode(inbox.mails, email),
  });
  return { id: me.id, email, token };
}

async function uploadPhoto(member) {
  const { uploadUrl } = await callApi(member, 'POST', '/media/uploads', {
    kind: 'image',
  });
  return (await postFile(uploadUrl, await createJpeg())).json();
}

async function postOnboarding(account, overrides = {}) {
  return callApi(account, 'POST', '/me/onboarding', {
    firstName: 'Amara',
    birthDate: '1995-03-14',
    homeCountry: 'NG',
    cultureTags: [],
    languages: ['en'],
    lookingFor: ['friends'],
    photoKeys: [(await uploadPhoto(account)).key],
    bio: '',
    timeZone: 'Europe/London',
    acceptedTerms: true,
    location: { lat: 53.48, lng: -2.24 },
    ...overrides,
  });
}

async function createMember(overrides = {}) {
  const account = await createAccount();
  await postOnboarding(account, overrides);
  return account;
}

function waitForEvent(socket, event) {
  return new Promise(resolve => socket.once(event, resolve));
}

async function attachSocket(member) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: member.token },
  });
  cleanups.add(() => socket.close());
  await waitForEvent(socket, 'connect');
  return { ...member, socket };
}

async function createChat() {
  const [sender, recipient] = [await createMember(), await createMember()];
  const request = await callApi(sender, 'POST', '/requests', {
    toId: recipient.id,
    note: NOTE,
  });
  const { chatChannelId } = await callApi(
    recipient,
    'POST',
    `/requests/${request.id}/accept`,
  );
  return {
    channelId: chatChannelId,
    sender: await attachSocket(sender),
    recipient: await attachSocket(recipient),
  };
}

function emitMessage({ sender, channelId }, fields = {}) {
  const clientId = randomUUID();
  const message = { channelId, clientId, type: 'text', body: 'Hi', ...fields };
  sender.socket.emit('message:send', message);
  return clientId;
}

async function deliverMessage(chat, fields = {}) {
  emitMessage(chat, fields);
  const [ack, message] = await Promise.all([
    waitForEvent(chat.sender.socket, 'message:ack'),
    waitForEvent(chat.recipient.socket, 'message:new'),
  ]);
  return { ack, message };
}

function createPost(author, fields = {}) {
  return callApi(author, 'POST', '/posts', {
    clientId: randomUUID(),
    text: 'A room is free',
    mediaKeys: [],
    ...fields,
  });
}

describe('accounts', () => {
  test('health needs no token', async () => {
    expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
  });

  test('an error has a code, a message and fields', async () => {
    expect(await callApi({}, 'POST', '/auth/code', { email: 'a' })).toEqual({
      error: {
        code: 'invalid_input',
        message: expect.any(String),
        fields: { email: expect.any(String) },
      },
    });
  });

  test('an upload is served at its absolute url', async () => {
    const { url } = await uploadPhoto(await createAccount());

    expect((await fetch(url)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('a birth date 16 years ago is underage', async () => {
    const birthDate = `${new Date().getFullYear() - 16}-01-01`;

    expect(
      await postOnboarding(await createAccount(), { birthDate }),
    ).toMatchObject({ error: { code: 'underage' } });
  });

  test('one edited field is stored', async () => {
    const member = await createMember();

    await callApi(member, 'PATCH', '/me', { bio: 'Nurse' });

    expect(await callApi(member, 'GET', '/me')).toMatchObject({ bio: 'Nurse' });
  });

  test.each([{ lat: 52.52, lng: 13.4 }, { cityId: 2950159 }])(
    'the location %j sets the country',
    async location => {
      expect(
        await callApi(await createMember(), 'PUT', '/me/location', location),
      ).toMatchObject({ currentCountry: 'DE' });
    },
  );

  test('deletion revokes the token', async () => {
    const member = await createMember();

    await callApi(member, 'DELETE', '/me');

    expect(await callApi(member, 'GET', '/me')).toMatchObject({
      error: { code: 'unauthorized' },
    });
  });
});

describe('discovery', async () => {
  const viewer = await createMember({ homeCountry: 'GH' });

  test('the distance filter starts at 100 km', async () => {
    expect(
      await callApi(viewer, 'PATCH', '/me/filters', { ageMin: 18 }),
    ).toMatchObject({ ageMin: 18, maxDistanceKm: 100 });
  });

  test('a card has an id and a distance band', async () => {
    const { id } = await createMember({ homeCountry: 'GH' });

    expect(await callApi(viewer, 'GET', '/discover')).toMatchObject({
      items: [{ id, distanceBand: 'under_5' }],
      nextCursor: null,
    });
  });

  test('a profile opens by id', async () => {
    const { id } = await createMember();

    expect(await callApi(viewer, 'GET', `/users/${id}`)).toMatchObject({ id });
  });

  test('private browsing requires premium', async () => {
    expect(
      await callApi(viewer, 'PATCH', '/me', { privateBrowsing: true }),
    ).toMatchObject({ error: { code: 'premium_required' } });
  });
});

describe('chat', async () => {
  const chat = await createChat();
  const { channelId, sender, recipient } = chat;
  const messagesPath = `/channels/${channelId}/messages`;

  test('an accepted request starts a channel with its note', async () => {
    const newChat = await createChat();

    expect(await callApi(newChat.recipient, 'GET', '/channels')).toMatchObject({
      items: [
        { id: newChat.channelId, lastMessage: { body: NOTE }, unreadCount: 1 },
      ],
    });
  });

  test('the sender of an accepted request is notified', async () => {
    const { items } = await callApi(sender, 'GET', '/notifications');

    expect(items.map(item => item.type)).toContain('accepted');
  });

  test('channel:join is answered through the callback', async () => {
    expect(
      await sender.socket.emitWithAck('channel:join', { channelId }),
    ).toEqual({ ok: true });
  });

  test('a message reaches a device that did not join', async () => {
    const { ack, message } = await deliverMessage(chat);
    const { clientId, id, seq } = message;

    expect(ack).toEqual({ clientId, id, seq });
  });

  test('a reply can carry a MediaRef', async () => {
    const replyToId = (await deliverMessage(chat)).ack.id;
    const mediaRef = await uploadPhoto(sender);

    const { message } = await deliverMessage(chat, {
      type: 'image',
      body: '',
      mediaRef,
      replyToId,
    });

    expect(message).toMatchObject({
      replyToId,
      mediaRef: { key: mediaRef.key },
    });
  });

  test('history pages around, before and after a message', async () => {
    const first = (await deliverMessage(chat)).ack;
    const second = (await deliverMessage(chat)).ack;
    const listPage = query => listIds(recipient, `${messagesPath}${query}`);

    expect((await listPage('')).slice(-2)).toEqual([first.id, second.id]);
    expect(await listPage(`?around=${first.id}`)).toContain(first.id);
    expect((await listPage(`?beforeSeq=${second.seq}`)).at(-1)).toBe(first.id);
    expect(await listPage(`?afterSeq=${first.seq}`)).toEqual([second.id]);
  });

  test('a deletion reaches the recipient', async () => {
    const { id } = (await deliverMessage(chat)).ack;
    const deletion = waitForEvent(recipient.socket, 'message:deleted');

    await callApi(sender, 'DELETE', `/messages/${id}`);

    expect(await deletion).toMatchObject({ channelId, id });
  });

  test("a blocked member's message is refused", async () => {
    const newChat = await createChat();
    await callApi(newChat.recipient, 'PUT', `/blocks/${newChat.sender.id}`);

    const clientId = emitMessage(newChat);

    expect(
      await waitForEvent(newChat.sender.socket, 'message:refused'),
    ).toMatchObject({ clientId, error: { code: 'cannot_send' } });
  });
});

describe('groups', async () => {
  const { sender: owner, recipient: member } = await createChat();
  const newGroup = { name: 'Choir', memberIds: [member.id] };

  test('a listed group is among the open groups', async () => {
    const { id } = await callApi(owner, 'POST', '/groups', {
      ...newGroup,
      listed: true,
    });

    expect(await listIds(await createMember(), '/groups/open')).toEqual([id]);
  });

  test('a removed member loses the channel', async () => {
    const group = await callApi(owner, 'POST', '/groups', newGroup);

    await callApi(owner, 'DELETE', `/groups/${group.id}/members/${member.id}`);

    expect(
      await callApi(member, 'GET', `/channels/${group.chatChannelId}/messages`),
    ).toMatchObject({ error: { code: 'not_found' } });
  });
});

describe('the feed', async () => {
  const [author, reader] = [await createMember(), await createMember()];

  test.each(['nearby', 'everywhere', 'nearby&topic=housing', 'nearby&q=room'])(
    'scope=%s lists a new post first',
    async query => {
      const { id } = await createPost(author, { topic: 'housing' });

      expect((await listIds(reader, `/feed?scope=${query}`))[0]).toBe(id);
    },
  );

  test('a comment takes a reply', async () => {
    const path = `/posts/${(await createPost(author)).id}/comments`;
    const comment = await callApi(reader, 'POST', path, {
      clientId: randomUUID(),
      text: 'Where?',
    });

    expect(
      await callApi(author, 'POST', path, {
        clientId: randomUUID(),
        text: 'In Hulme',
        parentId: comment.id,
      }),
    ).toMatchObject({ text: 'In Hulme', parentId: comment.id });
  });

  test("a guest sees a meetup's place", async () => {
    const meetup = {
      title: 'Picnic',
      startsAt: `${new Date().getFullYear() + 1}-06-01T12:00:00Z`,
      timeZone: 'Europe/London',
      place: 'Platt Fields',
      approveGuests: false,
    };
    const { id } = await createPost(author, { meetup });

    expect(await callApi(reader, 'PUT', `/posts/${id}/going`)).toMatchObject({
      meetup: { place: meetup.place },
    });
  });
});

describe('moderation', async () => {
  const [moderator, reporter] = [await createMember(), await createMember()];
  await promisify(execFile)(
    process.execPath,
    ['server/dist/moderator.js', 'grant', moderator.email],
    { env: { ...process.env, ...settings } },
  );

  async function reportNewPost() {
    const author = await createMember();
    const { id } = await callApi(reporter, 'POST', '/reports', {
      targetType: 'post',
      targetId: (await createPost(author)).id,
      reason: 'spam',
    });
    return { author, id, path: `/moderation/reports/${id}` };
  }

  test('a report joins the queue', async () => {
    const { id } = await reportNewPost();

    expect(await listIds(moderator, '/moderation/reports')).toContain(id);
  });

  test('a report opens with its content and context', async () => {
    const { path } = await reportNewPost();

    expect(await callApi(moderator, 'GET', path)).toMatchObject({
      content: { text: 'A room is free' },
      context: { before: [], after: [] },
    });
  });

  test.each([
    ['dismiss', 'dismissed'],
    ['remove_content', 'actioned'],
    ['warn', 'actioned'],
    ['ban', 'actioned'],
  ])('%s leaves the report %s', async (action, status) => {
    const { path } = await reportNewPost();

    expect(
      await callApi(moderator, 'POST', `${path}/resolve`, {
        action,
        reason: 'Spam',
      }),
    ).toMatchObject({ status });
  });

  test("a suspended member's calls are refused", async () => {
    const { author, path } = await reportNewPost();

    await callApi(moderator, 'POST', `${path}/resolve`, {
      action: 'suspend',
      reason: 'Spam',
      days: 3,
    });

    expect(await callApi(author, 'GET', '/me')).toMatchObject({
      error: { code: 'account_suspended' },
    });
  });
});
