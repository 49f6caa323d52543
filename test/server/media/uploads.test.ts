import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@homefolk/contract/rules/time';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { postFile } from '../../support/apiClient';
import { createJpeg, createMp4 } from '../../support/mediaFiles';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const member = await server.createMember();

async function downloadFile(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function createUploadUrl(uploader = member) {
  const { uploadUrl } = await uploader.api.request('POST /media/uploads', {
    body: { kind: 'image' },
  });
  return uploadUrl;
}

describe('photos', () => {
  test('no served copy of a small photo has its GPS tags', async () => {
    const photo = await sharp(await createJpeg({ width: 800, height: 600 }))
      .withExif({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 28/1 50/1' },
      })
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const { url, previewUrl, thumbnailUrl } =
      await member.api.uploadMedia(photo);

    for (const variantUrl of [url, previewUrl, thumbnailUrl]) {
      expect(
        (await sharp(await downloadFile(variantUrl)).metadata()).exif,
      ).toBeUndefined();
    }
  });

  test('a photo with an EXIF orientation is stored upright', async () => {
    const photo = await sharp(await createJpeg({ width: 400, height: 200 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await member.api.uploadMedia(photo)).toMatchObject({
      width: 200,
      height: 400,
    });
  });

  test('a large PNG becomes JPEGs of 2,048, 1,024 and 400 px', async () => {
    const png = await sharp(await createJpeg({ width: 3000, height: 1500 }))
      .png()
      .toBuffer();

    const { url, previewUrl, thumbnailUrl } = await member.api.uploadMedia(png);

    const variants = await Promise.all(
      [url, previewUrl, thumbnailUrl].map(async variantUrl =>
        sharp(await downloadFile(variantUrl)).metadata(),
      ),
    );
    expect(variants).toMatchObject(
      [2048, 1024, 400].map(width => ({ format: 'jpeg', width })),
    );
  });

  test.each([
    [
      'HEIC bytes',
      async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    ],
    [
      'an SVG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'a truncated JPEG',
      async () =>
        (await createJpeg({ width: 1600, height: 1200 })).subarray(0, 2000),
    ],
    ['an empty file', async () => Buffer.alloc(0)],
    ['a video', () => createMp4()],
  ])('%s named photo.jpg is refused', async (_description, createContent) => {
    await expect(
      member.api.uploadMedia(await createContent()),
    ).rejects.toMatchObject({ code: 'unsupported_media' });
  });
});

describe('videos', () => {
  test('a 60-second video is accepted with its measured size and duration', async () => {
    const video = await member.api.uploadMedia(
      await createMp4({ durationSec: 60 }),
      'video',
    );

    expect(video).toMatchObject({
      kind: 'video',
      width: 64,
      height: 48,
      durationSec: 60,
    });
  });

  test('the served video has no location tag', async () => {
    const original = await createMp4({ location: '+53.4808-002.2426/' });
    expect(original.includes('+53.4808')).toBe(true);

    const { url } = await member.api.uploadMedia(original, 'video');

    expect((await downloadFile(url)).includes('+53.4808')).toBe(false);
  });

  test('a 61-second video is refused', async () => {
    await expect(
      member.api.uploadMedia(await createMp4({ durationSec: 61 }), 'video'),
    ).rejects.toMatchObject({
      code: 'video_too_long',
    });
  });

  test('a 101 MB video is refused', async () => {
    await expect(
      member.api.uploadMedia(Buffer.alloc(101_000_000), 'video'),
    ).rejects.toMatchObject({
      code: 'media_too_large',
    });
  });

  test('a photo declared as a video is refused', async () => {
    await expect(
      member.api.uploadMedia(await createJpeg(), 'video'),
    ).rejects.toMatchObject({ code: 'unsupported_media' });
  });

  test('a truncated video is refused', async () => {
    const video = await createMp4({ durationSec: 30 });

    await expect(
      member.api.uploadMedia(video.subarray(0, -400), 'video'),
    ).rejects.toMatchObject({
      code: 'unsupported_media',
    });
  });
});

describe('upload URLs', () => {
  test('work once', async () => {
    const uploadUrl = await createUploadUrl();

    expect((await postFile(uploadUrl, await createJpeg())).status).toBe(200);
    expect((await postFile(uploadUrl, await createJpeg())).status).toBe(403);
  });

  test('expire after an hour', async () => {
    const uploadUrl = await createUploadUrl();
    server.clock.advanceBy(HOUR_MS);

    expect((await postFile(uploadUrl, await createJpeg())).status).toBe(403);
  });

  test('cannot be changed to another kind', async () => {
    const uploadUrl = (await createUploadUrl()).replace('/image/', '/video/');

    expect((await postFile(uploadUrl, await createMp4())).status).toBe(403);
  });

  test('are revoked by signing out', async () => {
    const uploader = await server.createMember();
    const uploadUrl = await createUploadUrl(uploader);
    await uploader.api.request('POST /auth/sign-out');

    expect((await postFile(uploadUrl, await createJpeg())).status).toBe(403);
  });

  test('refuse a body that is not multipart', async () => {
    const response = await fetch(await createUploadUrl(), {
      method: 'POST',
      body: 'text',
    });

    expect(await response.json()).toMatchObject({
      error: { code: 'invalid_input' },
    });
  });
});

test('a refused upload leaves no temporary file', async () => {
  await expect(
    member.api.uploadMedia(Buffer.from('not a photo')),
  ).rejects.toThrow();

  expect(await readdir(join(server.context.settings.MEDIA_DIR, 'tmp'))).toEqual(
    [],
  );
});
