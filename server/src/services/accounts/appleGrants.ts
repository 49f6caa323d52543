import type { Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import type { AppleGrant } from '../../gateways/signIn/apple';
import { requireSignInGateway } from './methods';

export async function storeAppleGrant(
  { db }: Context,
  subject: string,
  { clientId, refreshToken }: AppleGrant,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO apple_grants (identity_id, client_id, refresh_token)
    SELECT id, ${clientId}, ${refreshToken} FROM identities WHERE method = 'apple' AND identifier = ${subject}
    ON CONFLICT (identity_id, client_id) DO UPDATE SET refresh_token = excluded.refresh_token`);
}

/** Revokes each grant whose identity was deleted. A grant that fails stays for the next run. */
async function revokeOrphanedGrants(context: Context): Promise<void> {
  const { db, clock, logger } = context;
  const grants = await db.query<AppleGrant & { id: string }>(
    sql`SELECT id, client_id, refresh_token FROM apple_grants WHERE identity_id IS NULL`,
  );
  for (const grant of grants) {
    try {
      const gateway = requireSignInGateway(context, 'apple');
      await gateway.revokeGrant(grant, clock.now());
      await db.execute(sql`DELETE FROM apple_grants WHERE id = ${grant.id}`);
    } catch (error) {
      logger.warn({ error }, 'Apple token revocation failed');
    }
  }
}

export const revokeAppleGrantsJob: Job = {
  name: 'revoke_apple_grants',
  schedule: '17 * * * *',
  run: revokeOrphanedGrants,
};
