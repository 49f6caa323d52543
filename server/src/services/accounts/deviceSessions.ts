import type { DeviceSession } from '@homefolk/contract';
import type { Context } from '../../context';
import { inlineLimit, sql } from '../../db/sql';
import type { Viewer } from '../sessions/authenticate';

const MAX_LISTED_SESSION_COUNT = 50;

interface SessionRow extends Omit<DeviceSession, 'createdAt' | 'lastUsedAt'> {
  createdAt: Date;
  lastUsedAt: Date;
}

export async function listDeviceSessions(
  { db }: Context,
  viewer: Pick<Viewer, 'id' | 'sessionId'>,
): Promise<DeviceSession[]> {
  const rows = await db.query<SessionRow>(sql`
    SELECT id, device_name, id = ${viewer.sessionId} AS is_current, created_at, last_used_at
    FROM sessions
    WHERE user_id = ${viewer.id}
    ORDER BY is_current DESC, last_used_at DESC
    ${inlineLimit(MAX_LISTED_SESSION_COUNT)}`);
  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt.toISOString(),
  }));
}
