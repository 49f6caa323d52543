import { randomUUID } from 'node:crypto';
import { MEDIA_KINDS, type MediaKind } from '@homefolk/contract/rules/media';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import type { MediaRow } from './mediaRefs';

/** How long content that its author deleted or edited away stays reportable. */
export const DELETED_CONTENT_RETENTION_MS = 30 * DAY_MS;

/**
 * Marks uploads as used. Each key must be an unused upload of `ownerId`, or this throws
 * `invalid_media`. Call it in the transaction that stores the keys.
 */
export async function attachMedia(
  { db }: Context,
  ownerId: string,
  keys: readonly string[],
  allowedKinds: readonly MediaKind[] = MEDIA_KINDS,
): Promise<MediaRow[]> {
  const rows = await db.query<MediaRow>(sql`
    UPDATE media SET state = 'attached', delete_at = NULL
    WHERE key = ANY (${keys}) AND owner_id = ${ownerId} AND state = 'uploaded' AND kind = ANY (${allowedKinds})
    RETURNING key, kind, width, height, duration_sec`);
  if (rows.length !== keys.length) {
    throw new ApiError(
      'invalid_media',
      `Each media key must name an unused ${allowedKinds.join(' or ')} that the caller uploaded`,
    );
  }
  return rows.toSorted(
    (first, second) => keys.indexOf(first.key) - keys.indexOf(second.key),
  );
}

/**
 * Stops serving media to members at once. Moderators can open it for `retentionMs` more, or until
 * a later call if that is null. The sweep then deletes it.
 */
export async function restrictMedia(
  { db, clock }: Context,
  keys: readonly string[],
  retentionMs: number | null = DELETED_CONTENT_RETENTION_MS,
): Promise<void> {
  const deleteAt =
    retentionMs === null ? null : addMilliseconds(clock.now(), retentionMs);
  await db.execute(
    sql`UPDATE media SET state = 'restricted', delete_at = ${deleteAt} WHERE key = ANY (${keys})`,
  );
}

/**
 * Gives `ownerId` attached copies that outlive the originals, and returns their keys in order.
 * A key that no longer exists is skipped. The caller checks that the originals may be seen.
 */
export async function copyMedia(
  { db }: Context,
  keys: readonly string[],
  ownerId: string,
): Promise<string[]> {
  const copyKeys = keys.map(() => randomUUID());
  const rows = await db.query<{ key: string }>(sql`
    INSERT INTO media (key, file_id, owner_id, kind, width, height, duration_sec, state)
    SELECT copy_key, file_id, ${ownerId}, kind, width, height, duration_sec, 'attached'
    FROM unnest(${keys}::uuid[], ${copyKeys}::uuid[]) AS pair (key, copy_key)
    JOIN media USING (key)
    RETURNING key`);
  return copyKeys.filter(key => rows.some(row => row.key === key));
}
