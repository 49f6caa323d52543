import type { Context } from '../../../context';
import { sql } from '../../../db/sql';
import { copyMedia, restrictMedia } from '../../media/attachments';

export type EvidenceRole = 'content' | 'revision' | 'before' | 'after';

export interface SnapshotItem {
  authorId: string;
  title?: string;
  text: string;
  mediaKeys: string[];
  isDeleted?: boolean;
  /** For a revision, the time at which it was replaced. */
  createdAt: Date;
}

/** A target and its surroundings at the time of a report. */
export interface Snapshot {
  content: SnapshotItem;
  /** Oldest first. */
  revisions?: SnapshotItem[];
  before?: SnapshotItem[];
  after?: SnapshotItem[];
}

function flattenSnapshot({
  content,
  revisions = [],
  before = [],
  after = [],
}: Snapshot) {
  const addRole = (role: EvidenceRole, items: SnapshotItem[]) =>
    items.map(item => ({ ...item, role }));
  return [
    ...addRole('content', [content]),
    ...addRole('revision', revisions.toReversed()),
    ...addRole('before', before),
    ...addRole('after', after),
  ];
}

/**
 * Stores a copy that outlives the original. Each media key is copied once, for the newest item
 * that has it, and the copy belongs to that item's author so that their purge erases it.
 */
export async function storeSnapshot(
  transaction: Context,
  reportId: string,
  snapshot: Snapshot,
): Promise<void> {
  const copiedKeys = new Set<string>();
  const rows = [];
  for (const [sortIndex, item] of flattenSnapshot(snapshot).entries()) {
    const newKeys = item.mediaKeys.filter(key => !copiedKeys.has(key));
    newKeys.forEach(key => copiedKeys.add(key));
    const mediaKeys =
      newKeys.length > 0
        ? await copyMedia(transaction, newKeys, item.authorId)
        : [];
    rows.push({ title: '', isDeleted: false, ...item, mediaKeys, sortIndex });
  }
  await restrictMedia(
    transaction,
    rows.flatMap(row => row.mediaKeys),
    null,
  );
  await transaction.db.execute(sql`
    INSERT INTO report_evidence (report_id, role, sort_index, author_id, title, text, media_keys, is_deleted, created_at)
    SELECT ${reportId}, item.*
    FROM json_to_recordset(${JSON.stringify(rows)}) AS item (
      role text, "sortIndex" integer, "authorId" uuid, title text, text text, "mediaKeys" uuid[],
      "isDeleted" boolean, "createdAt" timestamptz
    )`);
}
