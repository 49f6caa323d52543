import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { createNotificationBatch } from '../notifications/createNotification';

/**
 * Cancels the upcoming meetups that match `condition`, on `posts` and `meetups`, without their host.
 * The notification has no actor, because a sanctioned or deleted actor would hide it.
 */
export async function abandonMeetups(
  transaction: Context,
  condition: Sql,
): Promise<void> {
  const { db, clock, realtime } = transaction;
  const meetups = await db.query<{ postId: string }>(sql`
    UPDATE meetups SET is_cancelled = true
    FROM posts
    WHERE posts.id = meetups.post_id AND posts.status = 'visible'
      AND NOT is_cancelled AND starts_at > ${clock.now()} AND ${condition}
    RETURNING post_id`);
  const postIds = meetups.map(meetup => meetup.postId);
  await db.execute(sql`SELECT refresh_feed_entries(${postIds})`);

  const recipients = await db.query<{ userId: string; targetId: string }>(sql`
    SELECT guest.user_id, guest.post_id AS target_id
    FROM meetup_guests AS guest
    JOIN posts ON posts.id = guest.post_id
    WHERE guest.post_id = ANY (${postIds}) AND guest.status <> 'declined'
      AND guest.user_id NOT IN (SELECT viewer_id FROM excluded_viewers(posts.author_id))`);
  await createNotificationBatch(transaction, {
    event: 'meetup_abandoned',
    recipients,
  });
  realtime.notifyDataChanged(
    recipients.map(recipient => recipient.userId),
    ['posts'],
  );
}
