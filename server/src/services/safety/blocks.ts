import type { ExcludedMember, Page } from '@homefolk/contract';
import { VISIBILITY_RESOURCES } from '@homefolk/contract/rules/safety';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { disconnectPair } from '../connections/disconnectPair';
import { lockMembers } from '../members/memberLock';
import { listExcludedMembers } from './exclusionLists';
import { selectSharedChannels } from './sharedChannels';

/** The blocked member gets only the event that the blocker's suspension or deletion would also cause. */
async function notifyBlockChanged(
  { db, realtime }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  realtime.notifyDataChanged([blockerId], VISIBILITY_RESOURCES);
  const sharedChannel = await db.queryOptional(
    sql`${selectSharedChannels(blockerId, blockedId)} LIMIT 1`,
  );
  if (sharedChannel) {
    realtime.notifyDataChanged([blockedId], ['channels', 'messages']);
  }
}

export function blockMember(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError('invalid_input', 'userId must not be the caller', {
      fields: { userId: 'self' },
    });
  }
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    await lockMembers(transaction, [blockerId, blockedId]);
    requireFound(
      await db.queryOptional(
        sql`SELECT FROM users WHERE id = ${blockedId} AND onboarded_at IS NOT NULL`,
      ),
      'Member',
    );
    const insertedCount = await db.execute(sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at)
      VALUES (${blockerId}, ${blockedId}, ${clock.now()})
      ON CONFLICT DO NOTHING`);
    if (insertedCount === 0) {
      return;
    }
    await disconnectPair(transaction, blockerId, blockedId);
    await db.execute(sql`
      DELETE FROM notifications
      WHERE (user_id, actor_id) IN ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`);
    await notifyBlockChanged(transaction, blockerId, blockedId);
  });
}

export async function unblockMember(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const deletedCount = await context.db.execute(
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
  if (deletedCount > 0) {
    await notifyBlockChanged(context, blockerId, blockedId);
  }
}

export function listBlockedMembers(
  context: Context,
  viewerId: string,
  cursor?: string,
): Promise<Page<ExcludedMember>> {
  const blocks = sql`SELECT blocked_id, created_at FROM blocks WHERE blocker_id = ${viewerId}`;
  return listExcludedMembers(context, viewerId, blocks, cursor);
}
