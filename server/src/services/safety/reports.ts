import type { ModerationReport, Report, ReportInput } from '@homefolk/contract';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { lockMembers } from '../members/memberLock';
import { blockMember } from './blocks';
import { storeSnapshot, type Snapshot } from './evidence/snapshot';
import { takeSnapshot } from './evidence/takeSnapshot';
import { hideMember } from './hiddenMembers';
import { resolveReportTarget } from './reportTarget';

type NewReport = Pick<
  ModerationReport,
  'targetType' | 'targetId' | 'reason' | 'comment'
>;

/** Stores a report with its copy of the content. `reporterId` is null for a match of the term list. */
export async function insertReport(
  transaction: Context,
  reporterId: string | null,
  { targetType, targetId, reason, comment }: NewReport,
  snapshot: Snapshot,
): Promise<void> {
  const { id } = await transaction.db.queryOne<{ id: string }>(sql`
    INSERT INTO reports (reporter_id, subject_id, target_type, target_id, reason, comment, created_at)
    VALUES (
      ${reporterId}, ${snapshot.content.authorId}, ${targetType}, ${targetId}, ${reason}, ${comment},
      ${transaction.clock.now()}
    )
    RETURNING id`);
  await storeSnapshot(transaction, id, snapshot);
}

export async function findOwnReport(
  { db }: Context,
  reporterId: string,
  condition: Sql,
): Promise<Report | undefined> {
  const row = await db.queryOptional<
    Omit<Report, 'createdAt'> & { createdAt: Date }
  >(sql`
    SELECT id, target_type, target_id, reason, comment, status, created_at
    FROM reports
    WHERE reporter_id = ${reporterId} AND ${condition}`);
  return row && { ...row, createdAt: row.createdAt.toISOString() };
}

/** A group's owner is neither hidden nor blocked: the lists in Settings would name them to an outsider. */
async function hideTarget(
  transaction: Context,
  reporterId: string,
  subjectId: string,
  { targetType, alsoBlock }: ReportInput,
): Promise<void> {
  if (targetType === 'group') {
    transaction.realtime.notifyDataChanged([reporterId], ['groups']);
    return;
  }
  await hideMember(transaction, reporterId, subjectId);
  if (alsoBlock) {
    await blockMember(transaction, reporterId, subjectId);
  }
}

/** Repeating a report that is still open returns the first one. */
export async function createReport(
  context: Context,
  reporterId: string,
  body: ReportInput,
): Promise<Report> {
  const target = await resolveReportTarget(context, reporterId, body);
  const input = { ...body, ...target };
  const isSameReport = sql`
    target_id = ${input.targetId} AND status = 'open' AND reason = ${input.reason} AND comment = ${input.comment}`;

  return runInTransaction(context, async transaction => {
    const snapshot = requireFound(
      await takeSnapshot(transaction, reporterId, input),
      'Target',
    );
    const subjectId = snapshot.content.authorId;
    // An owner may report their group, whose content any of its admins can change.
    if (subjectId === reporterId && input.targetType !== 'group') {
      throw new ApiError(
        'invalid_input',
        'targetId must not name the caller or their own content',
        {
          fields: { targetId: 'self' },
        },
      );
    }
    await lockMembers(transaction, [reporterId, subjectId]);
    if (!(await findOwnReport(transaction, reporterId, isSameReport))) {
      await insertReport(transaction, reporterId, input, snapshot);
    }
    await hideTarget(transaction, reporterId, subjectId, input);
    return requireFound(
      await findOwnReport(transaction, reporterId, isSameReport),
      'Report',
    );
  });
}
