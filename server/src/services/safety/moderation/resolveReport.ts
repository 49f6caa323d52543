import type { ModerationReport, Resolution } from '@homefolk/contract';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { ApiError } from '../../../apiError';
import { runInTransaction, type Context } from '../../../context';
import { sql } from '../../../db/sql';
import { lockMembers } from '../../members/memberLock';
import { logModerationEvent } from './moderationLog';
import { removeReportedContent } from './removeContent';
import {
  getReportForModerator,
  toModerationReport,
  type ReportRow,
} from './reportRows';
import { syncAccountStatus } from './sanctions';
import { sendNotice } from './sendNotice';

function isContentRemoval(resolution: Resolution): boolean {
  return (
    resolution.action === 'remove_content' ||
    (resolution.action !== 'dismiss' && resolution.alsoRemoveContent === true)
  );
}

async function insertDecision(
  { db, clock }: Context,
  moderatorId: string,
  report: ReportRow,
  resolution: Resolution,
): Promise<string> {
  const now = clock.now();
  const presetReason =
    resolution.action === 'dismiss' ? null : resolution.presetReason;
  const suspendedUntil =
    resolution.action === 'suspend'
      ? addMilliseconds(now, resolution.days * DAY_MS)
      : null;
  const { id } = await db.queryOne<{ id: string }>(sql`
    INSERT INTO moderation_decisions (
      report_id, subject_id, moderator_id, action, reason, preset_reason, is_content_removed, suspended_until, created_at
    )
    VALUES (
      ${report.id}, ${report.subjectId}, ${moderatorId}, ${resolution.action}, ${resolution.reason},
      ${presetReason}, ${isContentRemoval(resolution)}, ${suspendedUntil}, ${now}
    )
    RETURNING id`);
  return id;
}

/** Closes the open reports on the target, and tells each reporter once. Throws if `report` is not among them. */
async function closeCase(
  transaction: Context,
  report: ReportRow,
  decisionId: string,
  { action, lastReportedAt = 'infinity' }: Resolution,
): Promise<void> {
  const closedReports = await transaction.db.query<{
    id: string;
    reporterId: string | null;
  }>(sql`
    UPDATE reports SET decision_id = ${decisionId}, status = ${action === 'dismiss' ? 'dismissed' : 'actioned'}
    WHERE target_id = ${report.targetId} AND decision_id IS NULL AND (id = ${report.id} OR created_at <= ${lastReportedAt})
    RETURNING id, reporter_id`);
  if (!closedReports.some(({ id }) => id === report.id)) {
    throw new ApiError('already_resolved', 'The report is no longer open');
  }
  const reportIdsByReporter = new Map(
    closedReports.map(({ id, reporterId }) => [reporterId, id]),
  );
  for (const [reporterId, reportId] of reportIdsByReporter) {
    if (reporterId) {
      await sendNotice(transaction, reporterId, reportId);
    }
  }
}

async function applyDecision(
  transaction: Context,
  report: ReportRow,
  decisionId: string,
  resolution: Resolution,
): Promise<void> {
  if (resolution.action === 'dismiss') {
    return;
  }
  if (resolution.action === 'suspend' || resolution.action === 'ban') {
    await syncAccountStatus(transaction, report.subjectId);
  }
  if (isContentRemoval(resolution)) {
    await removeReportedContent(transaction, report, resolution.profileParts);
  }
  await sendNotice(transaction, report.subjectId, decisionId);
}

export function resolveReport(
  context: Context,
  moderatorId: string,
  reportId: string,
  resolution: Resolution,
): Promise<ModerationReport> {
  return runInTransaction(context, async transaction => {
    const loadReport = () =>
      getReportForModerator(transaction, moderatorId, reportId);

    const report = await loadReport();
    const { subjectId } = report;
    await lockMembers(transaction, [subjectId]);
    const decisionId = await insertDecision(
      transaction,
      moderatorId,
      report,
      resolution,
    );
    await closeCase(transaction, report, decisionId, resolution);
    await applyDecision(transaction, report, decisionId, resolution);
    await logModerationEvent(transaction, {
      event: resolution.action,
      moderatorId,
      subjectId,
      reportId,
    });
    return toModerationReport(await loadReport());
  });
}
