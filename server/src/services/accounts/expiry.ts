import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';

export const IDLE_SESSION_LIFETIME_MS = 180 * DAY_MS;

export const deleteExpiredSignInDataJob: Job = {
  name: 'delete_expired_sign_in_data',
  schedule: '*/15 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.execute(
      sql`DELETE FROM code_challenges WHERE expires_at <= ${now}`,
    );
    await db.execute(
      sql`DELETE FROM used_id_tokens WHERE expires_at <= ${now}`,
    );
    await db.execute(
      sql`DELETE FROM rolling_limit_events WHERE expires_at <= ${now}`,
    );
  },
};

/** Ends idle sessions, then deletes the accounts that were abandoned before onboarding. */
export const deleteIdleSessionsJob: Job = {
  name: 'delete_idle_sessions',
  schedule: '41 3 * * *',
  async run({ db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -IDLE_SESSION_LIFETIME_MS);
    await db.execute(sql`DELETE FROM sessions WHERE last_used_at <= ${cutoff}`);
    await db.execute(sql`
      DELETE FROM users
      WHERE onboarded_at IS NULL AND status = 'active' AND last_active_at <= ${cutoff}
        AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)`);
  },
};
