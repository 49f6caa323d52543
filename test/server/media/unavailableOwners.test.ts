import { beforeEach, describe, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat';
import { connectMembers, createGroup } from '../../support/connections';
import { createPost, getPost } from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import { deleteMember } from '../../support/privacy';
import {
  BAN,
  blockMember,
  penalizeMember,
  SUSPENSION,
} from '../../support/safety';
import {
  createMembers,
  getProfile,
  listItems,
  listMessages,
} from '../connections/helpers';
import { getGroup } from '../groups/helpers';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
let owner;
let viewer;

async function uploadPhoto() {
  return owner.api.uploadMedia(await createJpeg());
}

async function fetchStatus(url) {
  return (await fetch(url)).status;
}

async function getProfilePhotoUrl() {
  return (await getProfile(viewer, owner)).photos[0].url;
}

async function getAvatarUrl() {
  const [connection] = await listItems(viewer, 'GET /connections');
  return connection.member.avatarUrl;
}

async function createPostPhotoUrl() {
  const { key } = await uploadPhoto();
  const { id } = await createPost(owner, { mediaKeys: [key] });
  return (await getPost(viewer, id)).media[0].url;
}

/** Sends a photo to a new group, and returns the message that the viewer's socket receives. */
async function sendGroupPhoto() {
  const group = await createGroup(owner, [viewer, await server.createMember()]);
  const { socket } = await viewer.connectSocket();
  const delivery = new Promise(resolve => socket.once('message:new', resolve));
  await sendMessage(await owner.connectSocket(), group.id, {
    type: 'image',
    mediaRef: await uploadPhoto(),
  });
  return delivery;
}

async function createDirectPhotoUrl() {
  const [{ chatChannelId }] = await listItems(viewer, 'GET /connections');
  await sendMessage(await owner.connectSocket(), chatChannelId, {
    type: 'image',
    mediaRef: await uploadPhoto(),
  });
  return (await listMessages(viewer, chatChannelId)).at(-1).mediaRef.url;
}

beforeEach(async () => {
  [owner, viewer] = await createMembers(server, 2);
  const { key } = await uploadPhoto();
  await owner.api.request('PATCH /me', { body: { photoKeys: [key] } });
  await connectMembers(viewer, owner);
});

describe.each([
  ['a profile photo', getProfilePhotoUrl],
  ['an avatar', getAvatarUrl],
  ["a post's photo", createPostPhotoUrl],
  ["a message's photo", async () => (await sendGroupPhoto()).mediaRef.url],
])('an earlier URL of %s', (_name, getUrl) => {
  test.each([
    ['blocks the viewer', () => blockMember(owner, viewer)],
    ['is suspended', () => penalizeMember(server, owner, SUSPENSION)],
    ['is banned', () => penalizeMember(server, owner, BAN)],
    ['deletes their account', () => deleteMember(owner)],
  ])('gets 404 after its owner %s', async (_event, makeOwnerUnavailable) => {
    const url = await getUrl();

    await makeOwnerUnavailable();

    expect(await fetchStatus(url)).toBe(404);
  });

  test('works after its owner blocks someone else', async () => {
    const url = await getUrl();

    await blockMember(owner, await server.createMember());

    expect(await fetchStatus(url)).toBe(200);
  });
});

test.each([
  ['a profile photo', 404, getProfilePhotoUrl],
  ["a post's photo", 404, createPostPhotoUrl],
  ["a direct message's photo", 200, createDirectPhotoUrl],
])(
  'an earlier URL of %s gets %i after its owner disconnects and pauses',
  async (_name, expectedStatus, getUrl) => {
    const url = await getUrl();

    await owner.api.request('DELETE /connections/:userId', {
      params: { userId: viewer.id },
    });
    await owner.api.request('PATCH /me', { body: { paused: true } });

    expect(await fetchStatus(url)).toBe(expectedStatus);
  },
);

test("a message's photo has the same URL in its event and in the history", async () => {
  const { channelId, mediaRef } = await sendGroupPhoto();

  const messages = await listMessages(viewer, channelId);

  expect(messages.at(-1).mediaRef).toEqual(mediaRef);
});

test("a group's photo ignores a block with its uploader", async () => {
  const { key } = await uploadPhoto();
  const group = await createGroup(owner, [viewer], { photoKey: key });
  const { photo } = await getGroup(viewer, group);

  await blockMember(viewer, owner);

  expect(await fetchStatus(photo.url)).toBe(200);
});

test('a signature is not valid without the viewer token', async () => {
  const url = await getProfilePhotoUrl();

  expect(await fetchStatus(url.replace(/full\/[\w-]+/, 'full'))).toBe(403);
});

test("one viewer's URLs have different viewer tokens", async () => {
  const urls = [await getProfilePhotoUrl(), await createPostPhotoUrl()];

  const [first, second] = urls.map(url =>
    new URL(url).pathname.split('/').at(-1),
  );

  expect(first).not.toBe(second);
});
