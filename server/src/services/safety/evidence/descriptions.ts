// A description is the name, text and photos of a profile or a group.
import type { Context } from '../../../context';
import { sql, type Sql } from '../../../db/sql';
import type { Snapshot, SnapshotItem } from './snapshot';

interface DescribedTarget {
  targetType: 'user' | 'group';
  targetId: string;
}

function selectDescription({ targetType, targetId }: DescribedTarget): Sql {
  return targetType === 'user'
    ? sql`
      SELECT id AS author_id, concat_ws(' · ', first_name, profession) AS title, bio AS text, photo_keys AS media_keys
      FROM users
      WHERE id = ${targetId}`
    : sql`
      SELECT owner_id AS author_id, name AS title, description AS text, array_remove(ARRAY[photo_key], NULL) AS media_keys
      FROM groups
      JOIN channels USING (id)
      WHERE id = ${targetId} AND owner_id IS NOT NULL`;
}

/** Keeps the current description reportable for the retention period. Call it before an edit. */
export async function saveDescriptionRevision(
  { db, clock }: Context,
  target: DescribedTarget,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO description_revisions (target_id, author_id, title, text, media_keys, replaced_at)
    SELECT ${target.targetId}, description.*, ${clock.now()}
    FROM (${selectDescription(target)}) AS description`);
}

export async function takeDescriptionSnapshot(
  { db, clock }: Context,
  target: DescribedTarget,
): Promise<Snapshot | undefined> {
  const description = await db.queryOptional<Omit<SnapshotItem, 'createdAt'>>(
    selectDescription(target),
  );
  const revisions = await db.query<SnapshotItem>(sql`
    SELECT author_id, title, text, media_keys, replaced_at AS created_at
    FROM description_revisions
    WHERE target_id = ${target.targetId}
    ORDER BY id`);
  return (
    description && {
      content: { ...description, createdAt: clock.now() },
      revisions,
    }
  );
}
