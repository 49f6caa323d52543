// A sanction is a suspension or a ban.
import type { Context } from '../../../context';
import { sql, type Sql } from '../../../db/sql';
import { banReleasedIdentifiers } from '../../accounts/releasedIdentifiers';
import { notifyChannelPeers } from '../../chat/channelMembership';
import { abandonMeetups } from '../../feed/abandonMeetups';
import { createSanctionError } from '../../sessions/authorize';

interface Sanction {
  /** The id of the decision. */
  id: string;
  status: 'suspended' | 'banned';
  statusReason: string;
  suspendedUntil: Date | null;
}

/** A condition on a row of moderation_decisions that has the alias `decision`. */
export function isSanctionInForce(now: Date): Sql {
  return sql`(
    decision.action IN ('suspend', 'ban') AND decision.lifted_at IS NULL
    AND coalesce(decision.suspended_until > ${now}, true)
  )`;
}

/** Returns the member's ban, or else the suspension that ends last. */
export function findStrongestSanction(
  { db, clock }: Context,
  memberId: string,
): Promise<Sanction | undefined> {
  return db.queryOptional(sql`
    SELECT id, CASE action WHEN 'ban' THEN 'banned' ELSE 'suspended' END AS status,
      reason AS status_reason, suspended_until
    FROM moderation_decisions AS decision
    WHERE subject_id = ${memberId} AND ${isSanctionInForce(clock.now())}
    ORDER BY suspended_until DESC NULLS FIRST, created_at
    LIMIT 1`);
}

/** A deleted account stays deleted. Its ban applies to the identifiers with which it signed in. */
async function syncIdentifierBan(
  transaction: Context,
  memberId: string,
  isBanned: boolean,
): Promise<void> {
  if (isBanned) {
    await banReleasedIdentifiers(transaction, memberId);
  } else {
    await transaction.db.execute(sql`
      DELETE FROM banned_identifiers AS banned
      WHERE identifier_hash IN (SELECT identifier_hash FROM released_identifiers WHERE user_id = ${memberId})
        -- Another deleted account with the same identifier may be banned.
        AND NOT EXISTS (
          SELECT FROM released_identifiers AS released
          JOIN moderation_decisions AS decision ON decision.subject_id = released.user_id
          WHERE released.identifier_hash = banned.identifier_hash AND action = 'ban' AND lifted_at IS NULL
        )`);
  }
}

/**
 * Derives the account's status from its decisions, so that a new or lifted sanction never
 * shortens another. The caller holds the member's lock.
 */
export async function syncAccountStatus(
  transaction: Context,
  memberId: string,
): Promise<void> {
  const sanction = await findStrongestSanction(transaction, memberId);
  const { isDeleted } = await transaction.db.queryOne<{
    isDeleted: boolean;
  }>(sql`
    UPDATE users
    SET status = CASE status WHEN 'deleted' THEN status ELSE ${sanction?.status ?? 'active'} END,
      status_reason = ${sanction?.statusReason}, suspended_until = ${sanction?.suspendedUntil}
    WHERE id = ${memberId}
    RETURNING status = 'deleted' AS is_deleted`);
  if (isDeleted) {
    await syncIdentifierBan(
      transaction,
      memberId,
      sanction?.status === 'banned',
    );
    return;
  }
  if (sanction) {
    await abandonMeetups(
      transaction,
      sql`author_id = ${memberId} AND starts_at < ${sanction.suspendedUntil ?? 'infinity'}`,
    );
    transaction.realtime.disconnectUser(
      memberId,
      createSanctionError(sanction).toBody(),
    );
  }
  await notifyChannelPeers(transaction, memberId);
}
