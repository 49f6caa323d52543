import type { Page, Post } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import type { Position } from '../keyset';
import { selectMediaList, toMediaRef, type MediaRow } from '../media/mediaRefs';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import { createPaginator } from '../pagination';
import { queryComments } from './commentRows';
import { selectCommentCount, selectLikeCount } from './postCounts';
import { isGuestVisible, isPostVisible } from './visibility';

export const POST_PAGE_SIZE = 20;

interface PostRow extends Omit<
  Post,
  'author' | 'media' | 'helpfulComment' | 'createdAt' | 'editedAt'
> {
  author: MemberSummaryRow;
  media: MediaRow[];
  createdAt: Date;
  editedAt: Date | null;
}

function selectVisibleGuestCount(viewerId: string, status: Sql): Sql {
  return sql`(
    SELECT count(*) FROM meetup_guests AS guest
    WHERE guest.post_id = posts.id AND guest.status = ${status} AND ${isGuestVisible(viewerId)}
  )`;
}

/** The same for every outsider, who could otherwise block a member and see the count drop. */
const publicGuestCount = sql`(
  SELECT count(*) FROM meetup_guests AS guest
  JOIN users AS guest_user ON guest_user.id = guest.user_id
  WHERE guest.post_id = posts.id AND guest.status = 'going' AND guest_user.status = 'active' AND NOT guest_user.is_hidden
)`;

function selectMeetup(viewerId: string): Sql {
  const isHost = sql`posts.author_id = ${viewerId}`;
  return sql`(
    SELECT json_build_object(
      'title', title,
      'startsAt', starts_at,
      'timeZone', time_zone,
      'place', CASE WHEN ${isHost} OR attendance.status = 'going' THEN place END,
      'limit', guest_limit,
      'approveGuests', approve_guests,
      'isCancelled', is_cancelled,
      'isFull', guest_limit IS NOT NULL AND guest_limit <= (
        SELECT count(*) FROM meetup_guests WHERE post_id = posts.id AND status = 'going'
      ),
      'goingCount', CASE WHEN ${isHost} OR attendance.status = 'going'
        THEN ${selectVisibleGuestCount(viewerId, sql`'going'`)}
        ELSE ${publicGuestCount}
      END,
      'requestedCount', CASE WHEN ${isHost} THEN ${selectVisibleGuestCount(viewerId, sql`'requested'`)} ELSE 0 END,
      'viewerStatus', CASE WHEN ${isHost} THEN 'host' ELSE attendance.status END
    )
    FROM meetups
    LEFT JOIN meetup_guests AS attendance ON attendance.post_id = posts.id AND attendance.user_id = ${viewerId}
    WHERE meetups.post_id = posts.id
  )`;
}

/** Returns the posts among `postIds` that the viewer may see, in the same order. */
async function loadPosts(
  context: Context,
  viewerId: string,
  postIds: string[],
): Promise<Post[]> {
  const rows = await context.db.query<PostRow>(sql`
    SELECT id, author_id, text, current_country, topic, is_question, status, created_at, edited_at,
      CASE WHEN author_id = ${viewerId} THEN client_id END AS client_id,
      (SELECT home_country FROM users WHERE users.id = posts.author_id),
      ${selectMemberSummary(viewerId, sql`posts.author_id`)} AS author,
      ${selectMediaList(sql`posts.media_keys`)} AS media,
      ${selectMeetup(viewerId)} AS meetup,
      ${selectLikeCount(viewerId)} AS like_count,
      ${selectCommentCount(viewerId)} AS comment_count,
      (SELECT count(*) > 0 FROM post_likes WHERE post_id = posts.id AND user_id = ${viewerId}) AS is_liked,
      (SELECT count(*) > 0 FROM saved_posts WHERE post_id = posts.id AND user_id = ${viewerId}) AS is_saved
    FROM posts
    WHERE id = ANY (${postIds}) AND ${isPostVisible(viewerId)}
    ORDER BY array_position(${postIds}::uuid[], id)`);
  const helpfulComments = await queryComments(
    context,
    viewerId,
    sql`is_helpful AND post_id = ANY (${postIds})`,
  );
  return rows.map(row => ({
    ...row,
    author: toMemberSummary(context, row.author, viewerId),
    media: row.media.map(media => toMediaRef(context, media, { viewerId })),
    helpfulComment:
      helpfulComments.find(comment => comment.postId === row.id) ?? null,
    meetup: row.meetup && {
      ...row.meetup,
      startsAt: new Date(row.meetup.startsAt).toISOString(),
    },
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  }));
}

export async function getPost(
  context: Context,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const [post] = await loadPosts(context, viewerId, [postId]);
  return requireFound(post, 'Post');
}

/** Serializes changes to a post, its guests and its comments until the end of the transaction. */
export async function lockPostRow(
  { db }: Context,
  postId: string,
): Promise<void> {
  await db.execute(
    sql`SELECT FROM posts WHERE id = ${postId} FOR NO KEY UPDATE`,
  );
}

/** Locks the post and returns its current state. */
export async function lockPost(
  transaction: Context,
  viewerId: string,
  postId: string,
): Promise<Post> {
  await lockPostRow(transaction, postId);
  return getPost(transaction, viewerId, postId);
}

/** Like `lockPost`, but throws `not_found` for another member's post. */
export async function lockOwnPost(
  transaction: Context,
  authorId: string,
  postId: string,
): Promise<Post> {
  const post = await lockPost(transaction, authorId, postId);
  return requireFound(post.authorId === authorId ? post : null, 'Own post');
}

/** Keyset pagination for a list whose query returns up to `POST_PAGE_SIZE + 1` positions. */
export function createPostPaginator(listName: string) {
  const { decodeCursor, createPage } = createPaginator<Position>(listName);

  async function loadPage(
    context: Context,
    viewerId: string,
    positions: Position[],
  ): Promise<Page<Post>> {
    const { items: postIds, nextCursor } = createPage(context, {
      rows: positions,
      pageSize: POST_PAGE_SIZE,
      getPosition: ({ id, sortedAt }) => ({ id, sortedAt }),
      toItem: position => position.id,
    });
    return { items: await loadPosts(context, viewerId, postIds), nextCursor };
  }

  return { decodeCursor, loadPage };
}
