import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { isBeforePosition, type Position } from '../keyset';
import type { FeedFilter } from './feedFilter';
import { POST_PAGE_SIZE } from './postRows';
import { listPeriodsBackFrom } from './searchPeriods';
import { createSearchQuery } from './searchTerms';

/**
 * The inverted index returns its matches unsorted, so it is read one period at a time, newest
 * first, until a page is full. A common word therefore costs no more than a rare one.
 */
export async function searchPosts(
  { db, clock }: Context,
  filter: FeedFilter,
  searchText: string,
  cursor: Position | undefined,
): Promise<Position[]> {
  const { terms, patterns } = createSearchQuery(searchText);
  if (terms.length === 0) {
    return [];
  }
  const periods = listPeriodsBackFrom(
    new Date(cursor?.sortedAt ?? clock.now()),
  );

  // OFFSET 0 keeps the entry check above the sort, where it runs only until the limit is reached.
  const matchesInPeriod = sql`
    SELECT post_id
    FROM (
      SELECT post_id, created_at
      FROM post_search_documents
      WHERE periods @> ARRAY[(${periods}::text[])[period_count + 1]]
        AND terms @> ${[...terms, ...filter.facetTerms]}
        AND community_keys && ${filter.communityKeys}
        AND folded_text LIKE ALL (${patterns})
        AND ${isBeforePosition(sql`created_at, post_id`, cursor)}
      ORDER BY created_at DESC, post_id DESC
      OFFSET 0
    ) AS candidate
    WHERE (
      SELECT ${filter.matchesEntry} AND ${filter.showsAuthor}
      FROM feed_entries AS entry WHERE entry.post_id = candidate.post_id LIMIT 1
    )
    ORDER BY created_at DESC, post_id DESC
    LIMIT ${POST_PAGE_SIZE + 1} - cardinality(post_ids)`;

  return db.query(sql`
    WITH RECURSIVE progress (period_count, post_ids) AS (
      SELECT 0, '{}'::uuid[]
      UNION ALL
      SELECT period_count + 1, post_ids || ARRAY(${matchesInPeriod})
      FROM progress
      WHERE period_count < ${periods.length} AND cardinality(post_ids) <= ${POST_PAGE_SIZE}
    )
    SELECT id, created_at AS sorted_at
    FROM posts
    WHERE id = ANY (ARRAY(SELECT unnest(post_ids) FROM progress))
    ORDER BY created_at DESC, id DESC`);
}
