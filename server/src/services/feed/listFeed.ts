import type { FeedQuery, Page, Post } from '@homefolk/contract';
import type { Context } from '../../context';
import { hideValue, inlineLimit, sql } from '../../db/sql';
import { isBeforePosition, type Position } from '../keyset';
import { createFeedFilter, type FeedFilter } from './feedFilter';
import { createPostPaginator, POST_PAGE_SIZE } from './postRows';
import { searchPosts } from './searchPosts';

const paginator = createPostPaginator('feed');

/** Merges the newest entries of each community key. A post under several keys appears once. */
function findNewestPosts(
  { db }: Context,
  filter: FeedFilter,
  cursor: Position | undefined,
): Promise<Position[]> {
  return db.query(sql`
    SELECT DISTINCT newest.*
    FROM unnest(${hideValue(filter.communityKeys, 'text[]')}) AS viewer_key,
    LATERAL (
      SELECT created_at AS sorted_at, post_id AS id
      FROM feed_entries AS entry
      WHERE community_key = viewer_key
        AND ${isBeforePosition(sql`created_at, post_id`, cursor)}
        AND ${filter.matchesEntry}
        AND ${filter.showsAuthor}
      ORDER BY created_at DESC, post_id DESC
      ${inlineLimit(POST_PAGE_SIZE + 1)}
    ) AS newest
    ORDER BY sorted_at DESC, id DESC
    ${inlineLimit(POST_PAGE_SIZE + 1)}`);
}

export async function listFeed(
  context: Context,
  viewerId: string,
  query: FeedQuery,
): Promise<Page<Post>> {
  const cursor = paginator.decodeCursor(context, query.cursor);
  const filter = await createFeedFilter(context, viewerId, query);
  const positions = query.q
    ? await searchPosts(context, filter, query.q, cursor)
    : await findNewestPosts(context, filter, cursor);
  return paginator.loadPage(context, viewerId, positions);
}
