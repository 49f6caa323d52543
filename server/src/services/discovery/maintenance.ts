import type { Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { MIN_UUID } from './nearestMembers';

const ACTIVITY_BATCH_SIZE = 2000;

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
        SELECT id FROM users WHERE id > ${afterId} ORDER BY id LIMIT ${ACTIVITY_BATCH_SIZE}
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
