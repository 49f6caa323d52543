import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { runInTransaction, type Context } from '../../context';
import { enqueueJob, type Job } from '../../db/jobQueue';
import { sql, type Sql } from '../../db/sql';
import { restrictMedia } from '../media/attachments';

/** Leaves two of the promised 30 days for retries and for the media sweep. */
export const PURGE_DELAY_MS = 28 * DAY_MS;

export const PURGE_BATCH_SIZE = 500;

/** The rows that can be too many for one cascade within the statement timeout, children first. */
function listBulkRows(userId: string): [table: Sql, condition: Sql][] {
  const isOnOwnPost = sql`post_id IN (SELECT id FROM posts WHERE author_id = ${userId})`;
  return [
    [sql`notifications`, sql`user_id = ${userId}`],
    [sql`notifications`, sql`actor_id = ${userId}`],
    [sql`message_reactions`, sql`user_id = ${userId}`],
    [sql`messages`, sql`sender_id = ${userId}`],
    [sql`post_likes`, sql`user_id = ${userId}`],
    [sql`post_likes`, isOnOwnPost],
    [sql`comments`, sql`author_id = ${userId}`],
    [sql`comments`, isOnOwnPost],
    [sql`posts`, sql`author_id = ${userId}`],
    [sql`media`, sql`owner_id = ${userId}`],
  ];
}

/** Each batch commits separately, so a retry continues where a failure stopped. */
async function deleteInBatches(
  { db }: Context,
  table: Sql,
  condition: Sql,
): Promise<void> {
  let deletedCount;
  do {
    deletedCount = await db.execute(sql`
      DELETE FROM ${table}
      WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${PURGE_BATCH_SIZE}))`);
  } while (deletedCount > 0);
}

/** Reports about the member hold copies of other members' media, which no cascade reaches. */
async function expireEvidenceMedia(
  transaction: Context,
  subjectId: string,
): Promise<void> {
  const rows = await transaction.db.query<{ key: string }>(sql`
    SELECT unnest(media_keys) AS key
    FROM report_evidence
    JOIN reports ON reports.id = report_id
    WHERE subject_id = ${subjectId}`);
  await restrictMedia(
    transaction,
    rows.map(row => row.key),
    0,
  );
}

/** A group's listing copies the culture tags of the admin who listed it, including those that only they hold. */
async function deleteOwnTagListings(
  { db }: Context,
  userId: string,
): Promise<void> {
  await db.execute(sql`
    DELETE FROM group_listings
    USING custom_culture_tags AS own
    WHERE own.user_id = ${userId} AND community_key = ANY (community_keys(NULL, ARRAY[own.spelling]))
      AND NOT EXISTS (SELECT FROM custom_culture_tags WHERE tag_key = own.tag_key AND user_id <> own.user_id)`);
}

/** The queue keeps a job that ran out of attempts forever, and its payload can hold the member's id. */
async function deleteExhaustedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
    ))`);
}

/** Erases a deleted member's rows. The hourly media sweep then finds their files unreferenced. */
export const purgeMemberJob: Job<{ userId: string }> = {
  name: 'purge_member',
  async run(context, { userId }) {
    for (const [table, condition] of listBulkRows(userId)) {
      await deleteInBatches(context, table, condition);
    }
    await runInTransaction(context, async transaction => {
      await expireEvidenceMedia(transaction, userId);
      await deleteOwnTagListings(transaction, userId);
      await deleteExhaustedJobs(transaction);
      await transaction.db.execute(sql`DELETE FROM users WHERE id = ${userId}`);
    });
  },
};

/** Each member gets their own job, so that one failure delays nobody else. */
export const enqueuePurgesJob: Job = {
  name: 'enqueue_purges',
  schedule: '53 * * * *',
  async run(context) {
    const cutoff = addMilliseconds(context.clock.now(), -PURGE_DELAY_MS);
    const accounts = await context.db.query<{ userId: string }>(
      sql`SELECT id AS user_id FROM users WHERE deleted_at <= ${cutoff}`,
    );
    for (const { userId } of accounts) {
      await enqueueJob(
        context,
        purgeMemberJob,
        { userId },
        { deduplicationKey: userId },
      );
    }
  },
};
