import type { FeedQuery } from '@homefolk/contract';
import type { Context } from '../../context';
import { emptySql, sql, type Sql } from '../../db/sql';
import { createFacetTerms } from './searchTerms';

export interface FeedFilter {
  communityKeys: string[];
  /** A condition on `entry`, a row of `feed_entries`: the scope, topic, kind and verified-only. */
  matchesEntry: Sql;
  /** A condition on `entry`. It costs several index lookups, so queries evaluate it last. */
  showsAuthor: Sql;
  /** The scope and topic as search terms. */
  facetTerms: string[];
}

interface ViewerRow {
  communityKeys: string[];
  currentCountry: string | null;
  showVerifiedOnly: boolean;
}

/** Combines `query` with the viewer's community, country and saved filters. */
export async function createFeedFilter(
  { db }: Context,
  viewerId: string,
  { scope, topic, kind }: Pick<FeedQuery, 'scope' | 'topic' | 'kind'>,
): Promise<FeedFilter> {
  const viewer = await db.queryOne<ViewerRow>(sql`
    SELECT current_country, show_verified_only,
      community_keys(home_country, CASE WHEN home_country_only THEN '{}' ELSE culture_tags END) AS community_keys
    FROM users
    WHERE id = ${viewerId}`);
  return {
    communityKeys: viewer.communityKeys,
    facetTerms: createFacetTerms(
      scope === 'nearby' ? viewer.currentCountry : null,
      topic,
    ),
    // Each combination is a statement of its own, so that its cached plan can use a partial index.
    matchesEntry: sql`true
      ${scope === 'nearby' ? sql`AND entry.country = ${viewer.currentCountry}` : emptySql}
      ${topic ? sql`AND entry.topic = ${topic}` : emptySql}
      ${kind === 'question' ? sql`AND entry.is_question` : emptySql}
      ${viewer.showVerifiedOnly ? sql`AND entry.is_verified` : emptySql}`,
    showsAuthor: sql`(SELECT shows_posts FROM member_visibility(${viewerId}, entry.author_id))`,
  };
}
