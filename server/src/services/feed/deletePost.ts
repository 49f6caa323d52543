import { isMeetupOpen } from '@homefolk/contract/rules/feed';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { restrictMedia } from '../media/attachments';
import { abandonMeetups } from './abandonMeetups';
import { notifyGuests } from './meetups';
import { unindexPost } from './postIndex';
import { lockOwnPost } from './postRows';

async function unpublishPost(
  transaction: Context,
  postId: string,
  status: 'deleted' | 'removed',
): Promise<void> {
  const post = await transaction.db.queryOptional<{
    authorId: string;
    mediaKeys: string[];
  }>(sql`
    UPDATE posts SET status = ${status}, deleted_at = ${transaction.clock.now()}
    WHERE id = ${postId} AND status = 'visible'
    RETURNING author_id, media_keys`);
  if (post) {
    await restrictMedia(transaction, post.mediaKeys);
    await unindexPost(transaction, postId);
    transaction.realtime.notifyDataChanged([post.authorId], ['posts']);
  }
}

/** Deletes the author's post. Guests of an upcoming meetup are told that it is cancelled. */
export function deletePost(
  context: Context,
  authorId: string,
  postId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const post = await lockOwnPost(transaction, authorId, postId);
    if (post.meetup && isMeetupOpen(post.meetup, transaction.clock.now())) {
      await notifyGuests(transaction, post, 'meetup_cancelled');
    }
    await unpublishPost(transaction, postId, 'deleted');
  });
}

/** Removes a post for everyone, on a moderator's decision. Does nothing if it is already gone. */
export function removePost(context: Context, postId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await abandonMeetups(transaction, sql`post_id = ${postId}`);
    await unpublishPost(transaction, postId, 'removed');
  });
}
