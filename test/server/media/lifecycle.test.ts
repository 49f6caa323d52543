import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@homefolk/contract/rules/time';
import { describe, expect, test } from 'vitest';
import {
  attachMedia,
  copyMedia,
  restrictMedia,
} from '../../../server/src/services/media/attachments';
import { signMediaUrl } from '../../../server/src/services/media/mediaUrls';
import { sweepMedia } from '../../../server/src/services/media/sweep';
import { createJpeg } from '../../support/mediaFiles';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const { context } = server;
const owner = await server.createMember();
const other = await server.createMember();

async function uploadPhoto() {
  const { key } = await owner.api.uploadMedia(await createJpeg());
  return key;
}

async function sweepAfterDays(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await sweepMedia(context);
}

async function getDownloadStatus(key) {
  return (await fetch(signMediaUrl(context, key, 'full', 'moderator'))).status;
}

async function countStoredFiles() {
  const entries = await readdir(context.settings.MEDIA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}

describe('attachMedia', () => {
  test("refuses another member's key", async () => {
    await expect(
      attachMedia(context, other.id, [await uploadPhoto()]),
    ).rejects.toMatchObject({ code: 'invalid_media' });
  });

  test('refuses a key that is already attached', async () => {
    const key = await uploadPhoto();
    await attachMedia(context, owner.id, [key]);

    await expect(attachMedia(context, owner.id, [key])).rejects.toMatchObject({
      code: 'invalid_media',
    });
  });

  test('refuses a kind that is not allowed', async () => {
    await expect(
      attachMedia(context, owner.id, [await uploadPhoto()], ['video']),
    ).rejects.toMatchObject({
      code: 'invalid_media',
    });
  });
});

describe('sweepMedia', () => {
  test('deletes the files of an upload that was never attached', async () => {
    await sweepAfterDays(8);
    const fileCountBefore = await countStoredFiles();
    await uploadPhoto();

    await sweepAfterDays(8);

    expect(await countStoredFiles()).toBe(fileCountBefore);
  });

  test('deletes the files that an earlier sweep found in use', async () => {
    await sweepAfterDays(8);
    const fileCountBefore = await countStoredFiles();
    await uploadPhoto();
    await sweepAfterDays(1);

    await sweepAfterDays(7);

    expect(await countStoredFiles()).toBe(fileCountBefore);
  });

  test('keeps attached media', async () => {
    const key = await uploadPhoto();
    await attachMedia(context, owner.id, [key]);

    await sweepAfterDays(8);

    expect(await getDownloadStatus(key)).toBe(200);
  });

  test('keeps restricted media for 30 days', async () => {
    const key = await uploadPhoto();
    await restrictMedia(context, [key]);

    await sweepAfterDays(29);
    expect(await getDownloadStatus(key)).toBe(200);
    await sweepAfterDays(1);
    expect(await getDownloadStatus(key)).toBe(404);
  });

  test('keeps a copy after its original is deleted', async () => {
    const key = await uploadPhoto();
    const [copyKey] = await copyMedia(context, [key], other.id);
    await restrictMedia(context, [key], 0);

    await sweepAfterDays(1);

    expect(await getDownloadStatus(copyKey)).toBe(200);
  });
});
