import type {
  AccountStatus,
  MemberRole,
} from '@homefolk/contract/rules/profile';
import { HOUR_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { liftExpiredSuspensions } from '../members/suspensions';
import { createUnauthorizedError } from './sessions';
import { verifySessionToken } from './sessionTokens';

/** Activity is recorded at most this often, so that reads do not cause writes. */
const ACTIVITY_INTERVAL_MS = HOUR_MS;

/** The member who makes a request. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: MemberRole;
  status: Exclude<AccountStatus, 'deleted'>;
  statusReason: string | null;
  suspendedUntil: Date | null;
  isOnboarded: boolean;
  isPremium: boolean;
}

async function recordActivity(
  { db, clock }: Context,
  viewer: Viewer,
): Promise<void> {
  await db.execute(
    sql`UPDATE sessions SET last_used_at = ${clock.now()} WHERE id = ${viewer.sessionId}`,
  );
  await db.execute(
    sql`UPDATE users SET last_active_at = ${clock.now()} WHERE id = ${viewer.id}`,
  );
}

/** Returns the owner of `token`, or throws `unauthorized`. */
export async function authenticateToken(
  context: Context,
  token: string | undefined,
): Promise<Viewer> {
  const sessionId = token && verifySessionToken(context, token);
  if (!sessionId) {
    throw createUnauthorizedError();
  }
  const now = context.clock.now();
  const viewer = await context.db.queryOptional<
    Viewer & { lastUsedAt: Date }
  >(sql`
    SELECT users.id, sessions.id AS session_id, role, status, status_reason, suspended_until, last_used_at,
      onboarded_at IS NOT NULL AS is_onboarded,
      coalesce(premium_until > ${now}, false) AS is_premium
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    WHERE sessions.id = ${sessionId} AND status <> 'deleted'`);
  if (!viewer) {
    throw createUnauthorizedError();
  }
  if (now.getTime() - viewer.lastUsedAt.getTime() > ACTIVITY_INTERVAL_MS) {
    await recordActivity(context, viewer);
  }
  if (
    viewer.status === 'suspended' &&
    viewer.suspendedUntil &&
    viewer.suspendedUntil <= now
  ) {
    await liftExpiredSuspensions(context);
    return {
      ...viewer,
      status: 'active',
      statusReason: null,
      suspendedUntil: null,
    };
  }
  return viewer;
}
