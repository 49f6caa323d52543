import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@homefolk/contract/rules/time';
import { describe, expect, test } from 'vitest';
import { removePost } from '../../../server/src/services/feed/deletePost';
import { findPostEvidence } from '../../../server/src/services/feed/evidence';
import { eraseExpiredFeedContentJob } from '../../../server/src/services/feed/retention';
import { createPost, getPost, listFeedPostIds } from '../../support/feed';
import { createJpeg, createMp4 } from '../../support/mediaFiles';
import { setUpServer } from '../setUpServer';
import { createMembers, deletePost, updatePost } from './fixtures';

const server = await setUpServer();
const [author, reader] = await createMembers(server, 2);

async function uploadPhotos(count, uploader = author) {
  const jpeg = await createJpeg();
  const photos = await Promise.all(
    Array.from({ length: count }, () => uploader.api.uploadMedia(jpeg)),
  );
  return photos.map(photo => photo.key);
}

async function uploadVideo() {
  return (await author.api.uploadMedia(await createMp4(), 'video')).key;
}

describe('creating', () => {
  test('concurrent requests with one clientId create one post', async () => {
    const fields = { clientId: randomUUID(), mediaKeys: await uploadPhotos(1) };

    const posts = await Promise.all(
      Array.from({ length: 5 }, () => createPost(author, fields)),
    );

    expect(new Set(posts.map(post => post.id)).size).toBe(1);
  });

  test('the text may have 2,000 graphemes', async () => {
    const text = '👨‍👩‍👧'.repeat(2000);

    expect(await createPost(author, { text })).toMatchObject({ text });
  });

  test.each([
    ['too_long', 'a'.repeat(2001)],
    ['too_short', ' \n '],
  ])('text that is %s is refused', async (cause, text) => {
    await expect(createPost(author, { text })).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { text: cause },
    });
  });

  test('six photos need no text and keep their order', async () => {
    const mediaKeys = await uploadPhotos(6);

    const post = await createPost(author, { text: '', mediaKeys });

    expect(post.media.map(media => media.key)).toEqual(mediaKeys);
  });

  test('a seventh photo is refused', async () => {
    await expect(
      createPost(author, { mediaKeys: await uploadPhotos(7) }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a post may have one video', async () => {
    const post = await createPost(author, { mediaKeys: [await uploadVideo()] });

    expect(post.media).toMatchObject([{ kind: 'video' }]);
  });

  test('a video beside a photo is refused', async () => {
    const mediaKeys = [await uploadVideo(), ...(await uploadPhotos(1))];

    await expect(createPost(author, { mediaKeys })).rejects.toMatchObject({
      code: 'invalid_media',
    });
  });

  test("another member's upload is refused", async () => {
    await expect(
      createPost(author, { mediaKeys: await uploadPhotos(1, reader) }),
    ).rejects.toMatchObject({ code: 'invalid_media' });
  });

  test('only the author receives the clientId', async () => {
    const post = await createPost(author);

    expect(post.clientId).not.toBeNull();
    expect((await getPost(reader, post.id)).clientId).toBeNull();
  });
});

describe('editing', () => {
  test('readers see the new text, marked as edited', async () => {
    const post = await createPost(author, { text: 'First draft' });

    await updatePost(author, post.id, { text: 'Second draft' });

    expect(await getPost(reader, post.id)).toMatchObject({
      text: 'Second draft',
      editedAt: expect.any(String),
    });
  });

  test('moderators keep the earlier text', async () => {
    const post = await createPost(author, { text: 'An insult' });

    await updatePost(author, post.id, { text: 'Kind words' });

    const evidence = await findPostEvidence(server.context, post.id, 5);
    expect(evidence.revisions).toMatchObject([{ text: 'An insult' }]);
  });

  test('a photo that is taken out is no longer served', async () => {
    const { id, media } = await createPost(author, {
      mediaKeys: await uploadPhotos(2),
    });

    await updatePost(author, id, { mediaKeys: [media[1].key] });

    expect((await fetch(media[0].url)).ok).toBe(false);
    expect((await fetch(media[1].url)).ok).toBe(true);
  });

  test("an edit cannot attach another post's media", async () => {
    const otherPost = await createPost(reader, {
      mediaKeys: await uploadPhotos(1, reader),
    });
    const post = await createPost(author, { mediaKeys: await uploadPhotos(1) });

    await expect(
      updatePost(author, post.id, { mediaKeys: [otherPost.media[0].key] }),
    ).rejects.toMatchObject({ code: 'invalid_media' });
  });

  test('an edit cannot leave the post empty', async () => {
    const post = await createPost(author);

    await expect(
      updatePost(author, post.id, { text: '' }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('only the author can edit', async () => {
    const post = await createPost(author);

    await expect(
      updatePost(reader, post.id, { text: 'Mine' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('deleting', () => {
  test('only the author can delete', async () => {
    const post = await createPost(author);

    await expect(deletePost(reader, post.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test.each([
    ['its author deletes', postId => deletePost(author, postId)],
    ['a moderator removes', postId => removePost(server.context, postId)],
  ])('a post that %s is gone with its media', async (_name, unpublishPost) => {
    const post = await createPost(author, {
      text: 'Unpublished',
      mediaKeys: await uploadPhotos(1),
    });

    await unpublishPost(post.id);

    await expect(getPost(author, post.id)).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(await listFeedPostIds(reader)).not.toContain(post.id);
    expect(await listFeedPostIds(reader, { q: 'unpublished' })).toEqual([]);
    expect((await fetch(post.media[0].url)).ok).toBe(false);
  });

  test('a deleted post stays reportable for 30 days, and is then erased', async () => {
    const post = await createPost(author);
    await deletePost(author, post.id);

    server.clock.advanceBy(29 * DAY_MS);
    await eraseExpiredFeedContentJob.run(server.context);
    expect(await findPostEvidence(server.context, post.id, 5)).toBeDefined();

    server.clock.advanceBy(2 * DAY_MS);
    await eraseExpiredFeedContentJob.run(server.context);
    expect(await findPostEvidence(server.context, post.id, 5)).toBeUndefined();
  });

  test('a revision is erased after 30 days', async () => {
    const editor = await server.createMember();
    const post = await createPost(editor);
    await updatePost(editor, post.id, { text: 'Changed' });

    server.clock.advanceBy(31 * DAY_MS);
    await eraseExpiredFeedContentJob.run(server.context);

    expect(
      (await findPostEvidence(server.context, post.id, 5)).revisions,
    ).toEqual([]);
  });
});
