import { findCuratedTagId } from '@homefolk/contract';
import { getCultureTagKey } from '@homefolk/contract/rules/cultureTags';
import type { Context } from '../../context';
import { sql } from '../../db/sql';

function listCustomTags(tags: string[]): string[] {
  return tags.filter(tag => findCuratedTagId(tag) === undefined);
}

/** Replaces each custom tag in `tags` with the spelling that its current holders have, if there are any. */
export async function resolveCultureTags(
  { db }: Context,
  tags: string[],
): Promise<string[]> {
  const customKeys = listCustomTags(tags).map(getCultureTagKey);
  if (customKeys.length === 0) {
    return tags;
  }
  const rows = await db.query<{ key: string; spelling: string }>(sql`
    SELECT key, spelling
    FROM unnest(${customKeys}::text[]) AS key,
    LATERAL (SELECT spelling FROM custom_culture_tags WHERE tag_key = key LIMIT 1) AS holder`);
  const spellingsByKey = new Map(rows.map(row => [row.key, row.spelling]));
  return tags.map(tag => spellingsByKey.get(getCultureTagKey(tag)) ?? tag);
}

/**
 * Records that `userId` holds `tags`, as parsed by `cultureTagsSchema`, and returns the values to
 * store in `users.culture_tags`. Call it in the transaction that stores them.
 */
export async function registerCultureTags(
  transaction: Context,
  userId: string,
  tags: string[],
): Promise<string[]> {
  const { db } = transaction;
  // The lock gives two members who introduce a tag at the same moment one spelling.
  await db.execute(sql`
    SELECT pg_advisory_xact_lock(hashtextextended('culture_tag:' || key, 0))
    FROM unnest(${listCustomTags(tags).map(getCultureTagKey).sort()}::text[]) AS key`);
  await db.execute(
    sql`DELETE FROM custom_culture_tags WHERE user_id = ${userId}`,
  );
  const resolvedTags = await resolveCultureTags(transaction, tags);
  const customTags = listCustomTags(resolvedTags);
  await db.execute(sql`
    INSERT INTO custom_culture_tags (user_id, tag_key, spelling)
    SELECT ${userId}, * FROM unnest(${customTags.map(getCultureTagKey)}::text[], ${customTags}::text[])`);
  return resolvedTags;
}
