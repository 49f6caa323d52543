import { randomInt } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@homefolk/contract/rules/time';
import {
  HAND_POSES,
  HANDS_FREE_POSES,
  type PoseCode,
} from '@homefolk/contract/rules/verification';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';

/** Asking again within this time returns the same pose, so that nobody can draw until one fits a stolen photo. */
const POSE_REUSE_MS = 15 * MINUTE_MS;
/** Longer than the reuse time, so that a reused pose still leaves time for the selfie. */
const POSE_LIFETIME_MS = 2 * POSE_REUSE_MS;

export async function issuePose(
  { db, clock }: Context,
  userId: string,
  isHandsFree: boolean,
) {
  const poses = isHandsFree ? HANDS_FREE_POSES : HAND_POSES;
  const isReused = sql`stored.issued_at > ${addMilliseconds(clock.now(), -POSE_REUSE_MS)}`;
  return db.queryOne<{ poseCode: PoseCode }>(sql`
    INSERT INTO verification_poses AS stored (user_id, is_hands_free, pose_code, issued_at)
    VALUES (${userId}, ${isHandsFree}, ${poses[randomInt(poses.length)]}, ${clock.now()})
    ON CONFLICT (user_id, is_hands_free) DO UPDATE SET
      pose_code = CASE WHEN ${isReused} THEN stored.pose_code ELSE excluded.pose_code END,
      issued_at = CASE WHEN ${isReused} THEN stored.issued_at ELSE excluded.issued_at END
    RETURNING pose_code`);
}

/** Deletes the member's poses, and throws unless `poseCode` was a current one. */
export async function consumePose(
  { db, clock }: Context,
  userId: string,
  poseCode: PoseCode,
): Promise<void> {
  const poses = await db.query<{ isMatch: boolean }>(sql`
    DELETE FROM verification_poses
    WHERE user_id = ${userId}
    RETURNING pose_code = ${poseCode} AND issued_at > ${addMilliseconds(clock.now(), -POSE_LIFETIME_MS)} AS is_match`);
  if (!poses.some(pose => pose.isMatch)) {
    throw new ApiError(
      'invalid_input',
      'poseCode was not issued to this member, or has expired',
      {
        fields: { poseCode: 'expired' },
      },
    );
  }
}
