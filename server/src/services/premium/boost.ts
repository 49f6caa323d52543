import {
  BOOST_DURATION_MS,
  getNextBoostTime,
} from '@homefolk/contract/rules/premium';
import { addMilliseconds } from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import type { Viewer } from '../sessions/authenticate';

export async function startBoost(
  context: Context,
  viewer: Viewer,
): Promise<void> {
  if (!viewer.isPremium) {
    throw new ApiError('premium_required', 'A boost requires premium');
  }
  await runInTransaction(context, async ({ db, clock, realtime }) => {
    const now = clock.now();
    const member = await db.queryOne<{
      isHidden: boolean;
      boostUntil: Date | null;
    }>(
      sql`SELECT is_hidden, boost_until FROM users WHERE id = ${viewer.id} FOR NO KEY UPDATE`,
    );
    if (member.isHidden) {
      throw new ApiError(
        'boost_unavailable',
        'A boost cannot start while the profile is hidden',
      );
    }
    if (now.getTime() < getNextBoostTime(member.boostUntil)) {
      throw new ApiError(
        'boost_unavailable',
        'A boost can start once in 7 days',
      );
    }
    await db.execute(
      sql`UPDATE users SET boost_until = ${addMilliseconds(now, BOOST_DURATION_MS)} WHERE id = ${viewer.id}`,
    );
    realtime.notifyDataChanged([viewer.id], ['me']);
  });
}
