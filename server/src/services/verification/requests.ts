import type { VerificationState } from '@homefolk/contract';
import type { PoseCode } from '@homefolk/contract/rules/verification';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { attachMedia, restrictMedia } from '../media/attachments';
import { consumePose } from './poses';

export function getVerificationState(
  { db }: Context,
  userId: string,
): Promise<VerificationState> {
  return db.queryOne(sql`
    SELECT users.verification AS status, request.reason
    FROM users
    LEFT JOIN verification_requests AS request ON request.user_id = users.id
    WHERE users.id = ${userId}`);
}

export function submitSelfie(
  context: Context,
  userId: string,
  { selfieKey, poseCode }: { selfieKey: string; poseCode: PoseCode },
): Promise<VerificationState> {
  return runInTransaction(context, async transaction => {
    const { db, clock, realtime } = transaction;
    const member = await db.queryOptional<{ photoKeys: string[] }>(sql`
      UPDATE users SET verification = 'pending'
      WHERE id = ${userId} AND verification IN ('none', 'rejected')
      RETURNING photo_keys`);
    if (!member) {
      throw new ApiError(
        'conflict',
        'verification is already pending or approved',
      );
    }
    await consumePose(transaction, userId, poseCode);
    await attachMedia(transaction, userId, [selfieKey], ['image']);
    await restrictMedia(transaction, [selfieKey], null);
    await db.execute(
      sql`DELETE FROM verification_requests WHERE user_id = ${userId}`,
    );
    await db.execute(sql`
      INSERT INTO verification_requests (user_id, selfie_key, pose_code, photo_keys, created_at)
      VALUES (${userId}, ${selfieKey}, ${poseCode}, ${member.photoKeys}, ${clock.now()})`);
    realtime.notifyDataChanged([userId], ['me']);
    return { status: 'pending', reason: null };
  });
}
