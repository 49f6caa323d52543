import type {
  AppealOutcome,
  ModerationLogEvent,
} from '@homefolk/contract/rules/moderation';
import { ApiError } from '../../../apiError';
import { runInTransaction, type Context } from '../../../context';
import { sql } from '../../../db/sql';
import { lockMembers } from '../../members/memberLock';
import { logModerationEvent } from './moderationLog';
import { getReportForModerator } from './reportRows';
import { syncAccountStatus } from './sanctions';
import { sendNotice } from './sendNotice';

interface Review {
  moderatorId: string;
  decisionId: string;
  reason: string;
}

/** Runs `applyChange` under the member's lock, then logs the event that it returns and tells the member. */
function reviewDecision(
  context: Context,
  { moderatorId, decisionId }: Review,
  applyChange: (transaction: Context) => Promise<ModerationLogEvent>,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { id: reportId, subjectId } = await getReportForModerator(
      transaction,
      moderatorId,
      sql`(SELECT report_id FROM moderation_decisions WHERE id = ${decisionId})`,
    );
    await lockMembers(transaction, [subjectId]);
    const event = await applyChange(transaction);
    await logModerationEvent(transaction, {
      event,
      moderatorId,
      subjectId,
      reportId,
    });
    await sendNotice(transaction, subjectId, decisionId);
  });
}

/** Returns false if the decision has no open appeal. */
async function closeAppeal(
  { db }: Context,
  { decisionId, reason }: Review,
  outcome: AppealOutcome,
): Promise<boolean> {
  const closedCount = await db.execute(sql`
    UPDATE appeals SET status = ${outcome}, response = ${reason} WHERE decision_id = ${decisionId} AND status = 'open'`);
  return closedCount > 0;
}

async function liftPenalty(
  transaction: Context,
  { decisionId, reason }: Review,
): Promise<void> {
  const penalty = await transaction.db.queryOptional<{
    subjectId: string;
    isSanction: boolean;
  }>(sql`
    UPDATE moderation_decisions SET lifted_at = ${transaction.clock.now()}, lift_reason = ${reason}
    WHERE id = ${decisionId} AND action <> 'dismiss' AND lifted_at IS NULL
    RETURNING subject_id, action IN ('suspend', 'ban') AS is_sanction`);
  if (!penalty) {
    throw new ApiError(
      'already_resolved',
      'The decision is a dismissal or is already lifted',
    );
  }
  if (penalty.isSanction) {
    await syncAccountStatus(transaction, penalty.subjectId);
  }
}

export function liftDecision(context: Context, review: Review): Promise<void> {
  return reviewDecision(context, review, async transaction => {
    await liftPenalty(transaction, review);
    await closeAppeal(transaction, review, 'granted');
    return 'decision_lifted';
  });
}

export function resolveAppeal(
  context: Context,
  review: Review & { outcome: AppealOutcome },
): Promise<void> {
  return reviewDecision(context, review, async transaction => {
    if (!(await closeAppeal(transaction, review, review.outcome))) {
      throw new ApiError('already_resolved', 'The decision has no open appeal');
    }
    if (review.outcome === 'granted') {
      await liftPenalty(transaction, review);
    }
    return `appeal_${review.outcome}`;
  });
}
