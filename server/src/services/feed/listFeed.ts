import type { FeedQuery, Page, Post } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { createFeedFilter, type FeedFilter } from './feedFilter';
import { isBeforePosition, type Position } from './keyset';
import { createPostPaginator, POST_PAGE_SIZE } from './postRows';
import { createSearchQuery } from './searchTerms';

/** How many of the newest posts a search reads before it turns to the inverted index. */
export const SEARCH_SCAN_POST_COUNT = 400;

const paginator = createPostPaginator('feed');

/** Merges the newest entries of each community key. A post under several keys appears once. */
function selectNewestEntries(
  communityKeys: string[],
  condition: Sql,
  cursor: Position | undefined,
  limit: number,
): Sql {
  return sql`
    SELECT DISTINCT newest.*
    FROM unnest(${communityKeys}::text[]) AS viewer_key,
    LATERAL (
      SELECT created_at AS sorted_at, post_id AS id, author_id
      FROM feed_entries AS entry
      WHERE community_key = viewer_key
        AND ${isBeforePosition(sql`created_at, post_id`, cursor)}
        AND ${condition}
      ORDER BY created_at DESC, post_id DESC
      LIMIT ${limit}
    ) AS newest
    ORDER BY sorted_at DESC, id DESC
    LIMIT ${limit}`;
}

function findNewestPosts(
  { db }: Context,
  { communityKeys, matchesEntry, showsAuthor }: FeedFilter,
  cursor: Position | undefined,
): Promise<Position[]> {
  const condition = sql`${matchesEntry} AND ${showsAuthor}`;
  return db.query(
    selectNewestEntries(communityKeys, condition, cursor, POST_PAGE_SIZE + 1),
  );
}

function scanNewestPosts(
  { db }: Context,
  { communityKeys, matchesEntry, showsAuthor }: FeedFilter,
  matchesDocument: Sql,
  cursor: Position | undefined,
): Promise<Position[]> {
  return db.query(sql`
    SELECT id, sorted_at
    FROM (${selectNewestEntries(communityKeys, matchesEntry, cursor, SEARCH_SCAN_POST_COUNT)}) AS entry
    WHERE (SELECT ${matchesDocument} FROM post_search_documents WHERE post_id = entry.id) AND ${showsAuthor}
    ORDER BY sorted_at DESC, id DESC
    LIMIT ${POST_PAGE_SIZE + 1}`);
}

function searchInvertedIndex(
  { db }: Context,
  { communityKeys, matchesEntry, showsAuthor }: FeedFilter,
  matchesDocument: Sql,
  cursor: Position | undefined,
): Promise<Position[]> {
  // OFFSET 0 keeps the entry check above the sort, where it runs only until the page is full.
  return db.query(sql`
    SELECT id, sorted_at
    FROM (
      SELECT post_id AS id, created_at AS sorted_at
      FROM post_search_documents
      WHERE ${matchesDocument}
        AND community_keys && ${communityKeys}
        AND ${isBeforePosition(sql`created_at, post_id`, cursor)}
      ORDER BY created_at DESC, post_id DESC
      OFFSET 0
    ) AS candidate
    WHERE (
      SELECT ${matchesEntry} AND ${showsAuthor} FROM feed_entries AS entry WHERE post_id = candidate.id LIMIT 1
    )
    ORDER BY sorted_at DESC, id DESC
    LIMIT ${POST_PAGE_SIZE + 1}`);
}

/**
 * The inverted index returns every match unsorted, which is slow for a common word. Such a word
 * fills the page from the newest posts alone, so those are scanned first.
 */
async function searchPosts(
  context: Context,
  filter: FeedFilter,
  searchText: string,
  cursor: Position | undefined,
): Promise<Position[]> {
  const { terms, patterns } = createSearchQuery(searchText);
  if (terms.length === 0) {
    return [];
  }
  const matchesDocument = sql`terms @> ${terms} AND folded_text LIKE ALL (${patterns})`;
  const newestMatches = await scanNewestPosts(
    context,
    filter,
    matchesDocument,
    cursor,
  );
  return newestMatches.length > POST_PAGE_SIZE
    ? newestMatches
    : searchInvertedIndex(context, filter, matchesDocument, cursor);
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
