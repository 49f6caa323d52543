import type { Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';

export async function liftExpiredSuspensions({
  db,
  clock,
}: Context): Promise<void> {
  await db.execute(sql`
    UPDATE users SET status = 'active', status_reason = NULL, suspended_until = NULL
    WHERE status = 'suspended' AND suspended_until <= ${clock.now()}`);
}

export const liftExpiredSuspensionsJob: Job = {
  name: 'lift_expired_suspensions',
  schedule: '*/5 * * * *',
  run: liftExpiredSuspensions,
};
