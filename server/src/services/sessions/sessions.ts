import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { signSessionToken } from './sessionTokens';

export function createUnauthorizedError(): ApiError {
  return new ApiError(
    'unauthorized',
    'The session token is missing, invalid or revoked',
  );
}

/** Creates a session and returns its token. */
export async function createSession(
  context: Context,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const now = context.clock.now();
  const session = await context.db.queryOne<{ id: string }>(sql`
    INSERT INTO sessions (user_id, device_name, created_at, last_used_at)
    VALUES (${userId}, ${deviceName}, ${now}, ${now})
    RETURNING id`);
  return signSessionToken(context, session.id);
}

interface SessionFilter {
  onlyId?: string;
  exceptId?: string;
}

/** Revokes the member's sessions, all of them by default, and closes their sockets. Returns the count. */
export async function revokeSessions(
  { db, realtime }: Context,
  userId: string,
  { onlyId, exceptId }: SessionFilter = {},
): Promise<number> {
  const sessions = await db.query<{ id: string }>(sql`
    DELETE FROM sessions
    WHERE user_id = ${userId} AND id = coalesce(${onlyId}, id) AND id IS DISTINCT FROM ${exceptId}
    RETURNING id`);
  for (const session of sessions) {
    realtime.disconnectSession(session.id, createUnauthorizedError().toBody());
  }
  return sessions.length;
}
