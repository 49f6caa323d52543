import type { Post, PostChanges } from '@homefolk/contract';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { restrictMedia } from '../media/attachments';
import { reportListedTerms } from '../safety/termScreening';
import { requirePostContent } from './createPost';
import { updateMeetup } from './meetups';
import { indexPost } from './postIndex';
import { getPost, lockOwnPost } from './postRows';
import { getFullText } from './postText';

function getMediaKeys(post: Post): string[] {
  return post.media.map(media => media.key);
}

async function detachOtherMedia(
  transaction: Context,
  post: Post,
  keptKeys: string[],
): Promise<void> {
  const detachedKeys = getMediaKeys(post).filter(
    key => !keptKeys.includes(key),
  );
  if (detachedKeys.length + keptKeys.length !== post.media.length) {
    throw new ApiError(
      'invalid_media',
      'mediaKeys must be a subset of the media attached to the post',
    );
  }
  await restrictMedia(transaction, detachedKeys);
}

async function insertRevision(
  { db, clock }: Context,
  post: Post,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO post_revisions (post_id, text, media_keys, replaced_at)
    VALUES (${post.id}, ${getFullText(post)}, ${getMediaKeys(post)}, ${clock.now()})`);
}

export function updatePost(
  context: Context,
  authorId: string,
  postId: string,
  changes: PostChanges,
): Promise<Post> {
  return runInTransaction(context, async transaction => {
    const previous = await lockOwnPost(transaction, authorId, postId);
    const {
      text = previous.text,
      topic = previous.topic,
      mediaKeys = getMediaKeys(previous),
      meetup = previous.meetup,
    } = changes;
    requirePostContent(text, mediaKeys, previous.meetup !== null);

    const isContentChanged =
      getFullText({ text, meetup }) !== getFullText(previous) ||
      mediaKeys.length !== previous.media.length;
    if (isContentChanged) {
      await insertRevision(transaction, previous);
    }
    await detachOtherMedia(transaction, previous, mediaKeys);
    if (changes.meetup) {
      await updateMeetup(transaction, previous, changes.meetup);
    }
    await transaction.db.execute(sql`
      UPDATE posts
      SET text = ${text}, topic = ${topic}, media_keys = ${mediaKeys},
        edited_at = ${isContentChanged ? transaction.clock.now() : previous.editedAt}
      WHERE id = ${postId}`);

    const post = await getPost(transaction, authorId, postId);
    await indexPost(transaction, post);
    await reportListedTerms(transaction, 'post', postId, getFullText(post));
    return post;
  });
}
