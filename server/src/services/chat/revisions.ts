import { addMilliseconds } from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { DELETED_CONTENT_RETENTION_MS } from '../media/attachments';

const MAX_EDIT_COUNT = 20;

/** A report copies every revision, so unlimited edits would let a sender make a message unreportable. */
export async function enforceEditLimit(
  { db }: Context,
  messageId: string,
): Promise<void> {
  const { count } = await db.queryOne<{ count: number }>(
    sql`SELECT count(*) FROM message_revisions WHERE message_id = ${messageId}`,
  );
  if (count >= MAX_EDIT_COUNT) {
    throw new ApiError(
      'change_limit',
      `A message is limited to ${MAX_EDIT_COUNT} edits in 30 days`,
    );
  }
}

/** Keeps the current content of a message for moderators. Returns undefined if it has none. */
export function saveRevision(
  { db, clock }: Context,
  messageId: string,
): Promise<{ mediaKey: string | null } | undefined> {
  return db.queryOptional(sql`
    INSERT INTO message_revisions (message_id, body, poll, media_key, replaced_at)
    SELECT id, body, poll, media_key, ${clock.now()} FROM messages
    WHERE id = ${messageId} AND NOT deleted AND type <> 'system'
    RETURNING media_key`);
}

export const eraseMessageRevisionsJob: Job = {
  name: 'erase_message_revisions',
  schedule: '23 * * * *',
  async run({ db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -DELETED_CONTENT_RETENTION_MS);
    await db.execute(
      sql`DELETE FROM message_revisions WHERE replaced_at <= ${cutoff}`,
    );
  },
};
