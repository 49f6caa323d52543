import type { Post } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { listPeriodsContaining } from './searchPeriods';
import { createFacetTerms, createSearchDocument } from './searchTerms';

/** Writes the feed entries and the search document of `post`. A meetup's place is never indexed. */
export async function indexPost({ db }: Context, post: Post): Promise<void> {
  const { foldedText, terms } = createSearchDocument(
    `${post.meetup?.title ?? ''} ${post.text}`,
  );
  const facetTerms = createFacetTerms(post.currentCountry, post.topic);
  const periods = listPeriodsContaining(new Date(post.createdAt));
  await db.execute(sql`SELECT refresh_feed_entries(${[post.id]})`);
  await db.execute(sql`
    INSERT INTO post_search_documents (post_id, created_at, periods, community_keys, terms, folded_text)
    SELECT ${post.id}, ${post.createdAt}, ${periods}, community_keys(home_country, culture_tags),
      ${[...terms, ...facetTerms]}, ${foldedText}
    FROM users
    WHERE id = ${post.authorId}
    ON CONFLICT (post_id) DO UPDATE SET terms = excluded.terms, folded_text = excluded.folded_text`);
}

export async function unindexPost(
  { db }: Context,
  postId: string,
): Promise<void> {
  await db.execute(sql`DELETE FROM feed_entries WHERE post_id = ${postId}`);
  await db.execute(
    sql`DELETE FROM post_search_documents WHERE post_id = ${postId}`,
  );
}
