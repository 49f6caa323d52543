import { DAY_MS } from '@homefolk/contract/rules/time';
import { expect, test } from 'vitest';
import { restrictMedia } from '../../../server/src/services/media/attachments';
import { signMediaUrl } from '../../../server/src/services/media/mediaUrls';
import { createJpeg, createMp4 } from '../../support/mediaFiles';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const member = await server.createMember();

async function uploadPhoto() {
  return member.api.uploadMedia(await createJpeg());
}

test('a range request returns exactly the requested bytes of a video', async () => {
  const { url } = await member.api.uploadMedia(await createMp4(), 'video');
  const whole = await (await fetch(url)).arrayBuffer();

  const response = await fetch(url, { headers: { Range: 'bytes=10-99' } });

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(
    `bytes 10-99/${whole.byteLength}`,
  );
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    Buffer.from(whole.slice(10, 100)),
  );
});

test('a range past the end of the file gets 416', async () => {
  const { url } = await uploadPhoto();

  const response = await fetch(url, { headers: { Range: 'bytes=99999999-' } });

  expect(response.status).toBe(416);
});

test('a signature is not valid for another key', async () => {
  const [first, second] = [await uploadPhoto(), await uploadPhoto()];

  expect((await fetch(first.url.replace(first.key, second.key))).status).toBe(
    403,
  );
});

test("a member's signature is not valid for the moderator audience", async () => {
  const { url } = await uploadPhoto();

  expect((await fetch(url.replace('/member/', '/moderator/'))).status).toBe(
    403,
  );
});

test('a URL stays identical from one day to the next within its window', async () => {
  server.clock.setTime('2030-01-04T00:00:00Z');
  const { key, url } = await uploadPhoto();
  server.clock.advanceBy(DAY_MS);

  expect(signMediaUrl(server.context, key, 'full', 'member')).toBe(url);
});

test('a URL expires within 14 days', async () => {
  const { url } = await uploadPhoto();
  server.clock.advanceBy(14 * DAY_MS);

  expect((await fetch(url)).status).toBe(403);
});

test('restricted media is served to moderators only', async () => {
  const { key, url } = await uploadPhoto();

  await restrictMedia(server.context, [key]);

  expect((await fetch(url)).status).toBe(404);
  expect(
    (await fetch(signMediaUrl(server.context, key, 'full', 'moderator')))
      .status,
  ).toBe(200);
});
