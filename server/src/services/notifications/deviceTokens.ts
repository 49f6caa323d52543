import type { DeviceToken } from '@homefolk/contract';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';

/** Replaces the session's token, and takes `token` from any session that used the phone before. */
export function registerDeviceToken(
  context: Context,
  sessionId: string,
  { token, platform, endpointId }: DeviceToken,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await db.execute(
      sql`SELECT FROM sessions WHERE id = ${sessionId} FOR NO KEY UPDATE`,
    );
    await db.execute(
      sql`DELETE FROM device_tokens WHERE session_id = ${sessionId} AND token <> ${token}`,
    );
    await db.execute(sql`
      INSERT INTO device_tokens (session_id, user_id, token, platform, endpoint_id)
      SELECT id, user_id, ${token}, ${platform}, ${endpointId} FROM sessions WHERE id = ${sessionId}
      ON CONFLICT (token) DO UPDATE SET
        session_id = excluded.session_id, user_id = excluded.user_id,
        platform = excluded.platform, endpoint_id = excluded.endpoint_id`);
  });
}

export async function removeDeviceToken(
  { db }: Context,
  token: string,
): Promise<void> {
  await db.execute(sql`DELETE FROM device_tokens WHERE token = ${token}`);
}
