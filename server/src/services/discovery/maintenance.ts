import { runInTransaction, type Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { MIN_UUID } from '../keyset';

const BATCH_SIZE = 2000;

/**
 * "Recently active" means active in this calendar week or the previous one. Only this job changes
 * the flag, and members lose it only on Mondays, so polling the filter reveals no time of activity.
 */
async function refreshRecentActivity({ db, clock }: Context): Promise<void> {
  const activeSince = sql`date_trunc('week', ${clock.now()}::timestamptz, 'UTC') - interval '168 hours'`;
  let afterId: string | undefined = MIN_UUID;
  while (afterId) {
    const lastMember: { id: string } | undefined = await db.queryOptional(sql`
      WITH batch AS (
        SELECT id FROM users WHERE id > ${afterId} ORDER BY id LIMIT ${BATCH_SIZE}
      ),
      updated AS (
        UPDATE users SET is_recently_active = NOT is_recently_active
        WHERE id IN (SELECT id FROM batch) AND is_recently_active <> (last_active_at >= ${activeSince})
      )
      SELECT id FROM batch ORDER BY id DESC LIMIT 1`);
    afterId = lastMember?.id;
  }
}

/** Keeps the partial index of boosted members small. Results do not depend on it. */
async function pruneExpiredBoosts({ db, clock }: Context): Promise<void> {
  // The hour's delay lets a member who is paging finish in the order of their first page.
  await db.execute(sql`
    UPDATE discovery_entries SET boost_until = NULL
    WHERE boost_until < ${clock.now()}::timestamptz - interval '1 hour'`);
}

interface CellKey {
  /** As text, because a JavaScript number would round it. */
  communityId: string;
  cell: string;
}

const MIN_CELL_KEY: CellKey = {
  communityId: '-9223372036854775808',
  cell: '(-2)',
};

/** Returns the last key of the batch that follows `afterKey`, or undefined if there is none. */
async function pruneCellBatch(
  { db }: Context,
  afterKey: CellKey,
): Promise<CellKey | undefined> {
  // Waits for transactions that are moving a member into a cell that still looks empty.
  await db.execute(sql`LOCK TABLE discovery_cells IN SHARE ROW EXCLUSIVE MODE`);
  return db.queryOptional<CellKey>(sql`
    WITH batch AS (
      SELECT community_id, cell FROM discovery_cells
      WHERE (community_id, cell) > (${afterKey.communityId}, ${afterKey.cell})
      ORDER BY community_id, cell
      LIMIT ${BATCH_SIZE}
    ),
    deleted AS (
      DELETE FROM discovery_cells
      WHERE (community_id, cell) IN (
        SELECT * FROM batch
        WHERE NOT EXISTS (SELECT FROM discovery_entries WHERE (community_id, cell) = (batch.community_id, batch.cell))
      )
    )
    SELECT community_id::text, cell FROM batch ORDER BY batch.community_id DESC, cell DESC LIMIT 1`);
}

async function pruneEmptyCells(context: Context): Promise<void> {
  let lastKey: CellKey | undefined = MIN_CELL_KEY;
  while (lastKey) {
    const afterKey: CellKey = lastKey;
    lastKey = await runInTransaction(context, transaction =>
      pruneCellBatch(transaction, afterKey),
    );
  }
}

export const pruneEmptyCellsJob: Job = {
  name: 'prune_empty_cells',
  schedule: '40 0 * * *',
  run: pruneEmptyCells,
};

export const refreshRecentActivityJob: Job = {
  name: 'refresh_recent_activity',
  schedule: '10 0 * * *',
  run: refreshRecentActivity,
};

export const pruneExpiredBoostsJob: Job = {
  name: 'prune_expired_boosts',
  schedule: '20 * * * *',
  run: pruneExpiredBoosts,
};
