import type { NewPost, Post } from '@homefolk/contract';
import { isPostEmpty } from '@homefolk/contract/rules/feed';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { attachMedia } from '../media/attachments';
import { reportListedTerms } from '../safety/termScreening';
import { insertMeetup } from './meetups';
import { indexPost } from './postIndex';
import { getPost } from './postRows';
import { getFullText } from './postText';

export function requirePostContent(
  text: string,
  mediaKeys: string[],
  isMeetup: boolean,
): void {
  if (isPostEmpty({ text, mediaCount: mediaKeys.length, isMeetup })) {
    throw new ApiError(
      'invalid_input',
      'text must not be empty in a post without mediaKeys or a meetup',
      { fields: { text: 'too_short' } },
    );
  }
}

/** Returns undefined if the author has used `clientId` before. */
async function insertPost(
  { db, clock }: Context,
  authorId: string,
  { clientId, text, mediaKeys, topic, isQuestion = false }: NewPost,
): Promise<string | undefined> {
  // FOR SHARE makes a concurrent change of the author's community wait, and then reindex this post.
  const row = await db.queryOptional<{ id: string }>(sql`
    INSERT INTO posts (author_id, client_id, text, media_keys, topic, is_question, current_country, created_at)
    SELECT id, ${clientId}, ${text}, ${mediaKeys}, ${topic}, ${isQuestion}, current_country, ${clock.now()}
    FROM users
    WHERE id = ${authorId}
    FOR SHARE
    ON CONFLICT (author_id, client_id) DO NOTHING
    RETURNING id`);
  return row?.id;
}

async function getPostByClientId(
  context: Context,
  authorId: string,
  clientId: string,
): Promise<Post> {
  const { id } = await context.db.queryOne<{ id: string }>(
    sql`SELECT id FROM posts WHERE author_id = ${authorId} AND client_id = ${clientId}`,
  );
  return getPost(context, authorId, id);
}

/** A repeated `clientId` returns the first post and changes nothing. */
export async function createPost(
  context: Context,
  authorId: string,
  input: NewPost,
): Promise<Post> {
  const { clientId, text, mediaKeys, meetup } = input;
  requirePostContent(text, mediaKeys, Boolean(meetup));

  return runInTransaction(context, async transaction => {
    const postId = await insertPost(transaction, authorId, input);
    if (!postId) {
      return getPostByClientId(transaction, authorId, clientId);
    }
    await attachMedia(
      transaction,
      authorId,
      mediaKeys,
      mediaKeys.length === 1 ? ['image', 'video'] : ['image'],
    );
    if (meetup) {
      await insertMeetup(transaction, postId, meetup);
    }
    const post = await getPost(transaction, authorId, postId);
    await indexPost(transaction, post);
    await reportListedTerms(transaction, 'post', postId, getFullText(post));
    return post;
  });
}
