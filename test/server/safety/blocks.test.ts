import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { joinChannel, sendMessage } from '../../support/chat';
import { connectMembers, sendRequest } from '../../support/connections';
import {
  createComment,
  createPost,
  getPost,
  likePost,
} from '../../support/feed';
import { blockMember, penalizeMember, SUSPENSION } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import { listStoredNotifications, openDirectChat } from './fixtures';

const server = await setUpServer();
let amara;
let tunde;

beforeEach(async () => {
  amara = await server.createMember({ firstName: 'Amara' });
  tunde = await server.createMember({ firstName: 'Tunde' });
});

function getProfile(viewer, { id }) {
  return viewer.api.request('GET /users/:id', { params: { id } });
}

async function listItems(member, route) {
  return (await member.api.request(route)).items;
}

test('a block hides each profile from the other member', async () => {
  await blockMember(amara, tunde);

  await expect(getProfile(amara, tunde)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(getProfile(tunde, amara)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the blocked member keeps the chat, and their next message is refused', async () => {
  const { channelId, socket } = await openDirectChat(tunde, amara);
  await blockMember(amara, tunde);

  expect(await listItems(amara, 'GET /channels')).toEqual([]);
  expect(await listItems(tunde, 'GET /channels')).toMatchObject([
    { id: channelId },
  ]);
  await expect(sendMessage(socket, channelId, 'Hello?')).rejects.toMatchObject({
    code: 'cannot_send',
  });
});

test('unblocking does not restore the connection', async () => {
  await connectMembers(amara, tunde);
  await blockMember(amara, tunde);
  await amara.api.request('DELETE /blocks/:userId', {
    params: { userId: tunde.id },
  });

  expect(await getProfile(amara, tunde)).toMatchObject({ id: tunde.id });
  expect(await listItems(amara, 'GET /connections')).toEqual([]);
});

test('unblocking does not restore a pending request', async () => {
  await sendRequest(tunde, amara);
  await blockMember(amara, tunde);
  await amara.api.request('DELETE /blocks/:userId', {
    params: { userId: tunde.id },
  });

  expect(await listItems(amara, 'GET /requests/incoming')).toEqual([]);
  expect(await listItems(tunde, 'GET /requests/outgoing')).toEqual([]);
});

test("after B replies to A's comment and A blocks B, A has no notification from B and a matching count", async () => {
  const post = await createPost(await server.createMember());
  const comment = await createComment(amara, post.id);
  await createComment(tunde, post.id, { parentId: comment.id });
  expect(await listStoredNotifications(server, amara)).toHaveLength(1);

  await blockMember(amara, tunde);

  expect(await listStoredNotifications(server, amara)).toEqual([]);
  expect(await getPost(amara, post.id)).toMatchObject({ commentCount: 1 });
});

test("a block removes the blocked member's notifications from the blocker", async () => {
  await likePost(amara, (await createPost(tunde)).id);
  await blockMember(amara, tunde);

  expect(await listStoredNotifications(server, tunde)).toEqual([]);
});

test('a blocked stranger receives no socket event', async () => {
  const socket = await tunde.connectSocket();
  await blockMember(amara, tunde);
  await joinChannel(socket, randomUUID());

  expect(socket.getEvents('data:changed')).toEqual([]);
});

test('a block that races an acceptance leaves no connection', async () => {
  const { id } = await sendRequest(amara, tunde);
  await Promise.allSettled([
    tunde.api.request('POST /requests/:id/accept', { params: { id } }),
    blockMember(amara, tunde),
  ]);
  await amara.api.request('DELETE /blocks/:userId', {
    params: { userId: tunde.id },
  });

  expect(await listItems(amara, 'GET /connections')).toEqual([]);
});

test('blocking twice lists the member once', async () => {
  await Promise.all([blockMember(amara, tunde), blockMember(amara, tunde)]);

  expect(await listItems(amara, 'GET /blocks')).toMatchObject([
    { id: tunde.id, firstName: 'Tunde' },
  ]);
});

test('the blocked member cannot undo the block', async () => {
  await blockMember(amara, tunde);
  await tunde.api.request('DELETE /blocks/:userId', {
    params: { userId: amara.id },
  });

  expect(await listItems(amara, 'GET /blocks')).toHaveLength(1);
});

test('in the blocked list, a member who blocked back looks like a suspended one', async () => {
  const ngozi = await server.createMember({ firstName: 'Ngozi' });
  await blockMember(amara, tunde);
  await blockMember(amara, ngozi);
  await blockMember(tunde, amara);
  await penalizeMember(server, ngozi, SUSPENSION);

  expect(await listItems(amara, 'GET /blocks')).toMatchObject([
    { firstName: null },
    { firstName: null },
  ]);
});

test('blocking oneself is refused', async () => {
  await expect(blockMember(amara, amara)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('blocking an unknown id is refused', async () => {
  await expect(blockMember(amara, { id: randomUUID() })).rejects.toMatchObject({
    code: 'not_found',
  });
});
