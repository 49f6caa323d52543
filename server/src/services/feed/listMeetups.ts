import type { Page, Post } from '@homefolk/contract';
import type { FeedScope, MeetupScope } from '@homefolk/contract/rules/feed';
import { addMilliseconds, HOUR_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../context';
import { hideValue, inlineLimit, sql } from '../../db/sql';
import { isAfterPosition, type Position } from '../keyset';
import { createFeedFilter } from './feedFilter';
import { createPostPaginator, POST_PAGE_SIZE } from './postRows';
import { isPostVisible } from './visibility';

/** A member's own meetups stay listed this long after the start, for guests who are late. */
const STARTED_MEETUP_LISTING_MS = 6 * HOUR_MS;

const paginator = createPostPaginator('meetups');

async function findCommunityMeetups(
  context: Context,
  viewerId: string,
  scope: FeedScope,
  cursor: Position | undefined,
): Promise<Position[]> {
  const filter = await createFeedFilter(context, viewerId, { scope });
  return context.db.query(sql`
    SELECT DISTINCT soonest.*
    FROM unnest(${hideValue(filter.communityKeys, 'text[]')}) AS viewer_key,
    LATERAL (
      SELECT starts_at AS sorted_at, post_id AS id
      FROM feed_entries AS entry
      WHERE community_key = viewer_key
        AND starts_at > ${hideValue(context.clock.now(), 'timestamptz')}
        AND ${isAfterPosition(sql`starts_at, post_id`, cursor)}
        AND ${filter.matchesEntry}
        AND ${filter.showsAuthor}
      ORDER BY starts_at, post_id
      ${inlineLimit(POST_PAGE_SIZE + 1)}
    ) AS soonest
    ORDER BY sorted_at, id
    ${inlineLimit(POST_PAGE_SIZE + 1)}`);
}

function findOwnMeetups(
  { db, clock }: Context,
  viewerId: string,
  cursor: Position | undefined,
): Promise<Position[]> {
  return db.query(sql`
    SELECT posts.id, starts_at AS sorted_at
    FROM (
      SELECT post_id, starts_at FROM meetups
      WHERE post_id = ANY (ARRAY(
        SELECT id FROM posts WHERE author_id = ${viewerId}
        UNION ALL
        SELECT post_id FROM meetup_guests WHERE user_id = ${viewerId} AND status <> 'declined'
      ))
      OFFSET 0 -- Prevents a scan of every upcoming meetup in the order of starts_at.
    ) AS own_meetup
    JOIN posts ON posts.id = own_meetup.post_id
    WHERE starts_at > ${addMilliseconds(clock.now(), -STARTED_MEETUP_LISTING_MS)}
      AND ${isAfterPosition(sql`starts_at, posts.id`, cursor)}
      AND ${isPostVisible(viewerId)}
    ORDER BY starts_at, posts.id
    ${inlineLimit(POST_PAGE_SIZE + 1)}`);
}

export async function listMeetups(
  context: Context,
  viewerId: string,
  query: { scope: MeetupScope; cursor?: string },
): Promise<Page<Post>> {
  const cursor = paginator.decodeCursor(context, query.cursor);
  const positions =
    query.scope === 'mine'
      ? await findOwnMeetups(context, viewerId, cursor)
      : await findCommunityMeetups(context, viewerId, query.scope, cursor);
  return paginator.loadPage(context, viewerId, positions);
}
