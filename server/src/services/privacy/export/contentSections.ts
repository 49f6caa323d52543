import { sql } from '../../../db/sql';
import { isReachable, type ExportSections } from './exportSection';

/** What the member deleted or edited away is left out, because only moderators may read it. */
export function selectContentSections(userId: string): ExportSections {
  return {
    messages: sql`
      SELECT client_id AS page_key, id, channel_id, type, body, media_key, poll, reply_to_id, is_forwarded,
        sent_at AS created_at, edited_at
      FROM messages WHERE sender_id = ${userId} AND type <> 'system' AND NOT deleted`,
    reactions: sql`
      SELECT message_id AS page_key, message_id, emoji FROM message_reactions WHERE user_id = ${userId}`,
    pollVotes: sql`
      SELECT message_id AS page_key, message_id, option_indexes FROM poll_votes WHERE user_id = ${userId}`,
    posts: sql`
      SELECT client_id AS page_key, id, text, media_keys, topic, is_question, current_country, created_at, edited_at
      FROM posts WHERE author_id = ${userId} AND status = 'visible'`,
    meetupsHosted: sql`
      SELECT client_id AS page_key, post_id, title, starts_at, time_zone, place, guest_limit, approve_guests,
        is_cancelled, created_at
      FROM meetups
      JOIN posts ON posts.id = post_id
      WHERE author_id = ${userId} AND status = 'visible'`,
    meetupsJoined: sql`
      SELECT post_id AS page_key, post_id, guest.status, guest.created_at
      FROM meetup_guests AS guest
      JOIN posts ON posts.id = post_id
      WHERE user_id = ${userId} AND ${isReachable(userId, sql`posts.author_id`)}`,
    comments: sql`
      SELECT id AS page_key, id, post_id, parent_id, text, is_helpful, created_at, edited_at
      FROM comments WHERE author_id = ${userId} AND status = 'visible'`,
    likes: sql`
      SELECT post_id AS page_key, post_id, created_at FROM post_likes WHERE user_id = ${userId}`,
    savedPosts: sql`
      SELECT post_id AS page_key, post_id, created_at FROM saved_posts WHERE user_id = ${userId}`,
    // Restricted media includes the copies that reports keep, which would reveal those reports.
    media: sql`
      SELECT key AS page_key, key, kind, width, height, duration_sec
      FROM media WHERE owner_id = ${userId} AND state <> 'restricted'`,
  };
}
