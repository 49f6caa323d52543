import { runInTransaction, type Context } from '../../context';
import { emptySql, sql } from '../../db/sql';
import { createNotification } from '../notifications/createNotification';

/** Private browsing without premium becomes a paused profile, because nobody is unhidden automatically. */
export function pauseLapsedPrivateProfiles(
  context: Context,
  onlyUserIds?: string[],
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const members = await transaction.db.query<{ id: string }>(sql`
      UPDATE users SET private_browsing = false, paused = true
      WHERE private_browsing AND (premium_until IS NULL OR premium_until <= ${context.clock.now()})
        ${onlyUserIds ? sql`AND id = ANY (${onlyUserIds})` : emptySql}
      RETURNING id`);
    for (const { id } of members) {
      await createNotification(transaction, {
        recipientIds: [id],
        event: 'private_browsing_ended',
        targetId: id,
      });
      transaction.realtime.notifyDataChanged([id], ['me', 'discover']);
    }
  });
}
