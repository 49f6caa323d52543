import type { QueueFilter, ReportDetail } from '@homefolk/contract';
import type { Context } from '../../../context';
import { inlineLimit, sql } from '../../../db/sql';
import { loadEvidence } from '../evidence/loadEvidence';
import { queryDecisions } from './decisionRows';
import { getMemberRecord } from './memberRecord';
import { logModeratorView } from './moderationLog';
import { findNextReportId } from './reportQueue';
import {
  getReportForModerator,
  reportColumns,
  toModerationReport,
  type ReportRow,
} from './reportRows';

const MAX_LISTED_REPORT_COUNT = 100;

/** Returns the newest reports that are decided together with `report`, each with their total number. */
function listCaseReports({ db }: Context, { targetId, decisionId }: ReportRow) {
  return db.query<ReportRow & { totalCount: number }>(sql`
    SELECT ${reportColumns}, count(*) OVER () AS total_count
    FROM reports AS report
    WHERE target_id = ${targetId} AND decision_id IS NOT DISTINCT FROM ${decisionId}
    ORDER BY created_at DESC, id DESC
    ${inlineLimit(MAX_LISTED_REPORT_COUNT)}`);
}

export async function getReportDetail(
  context: Context,
  moderatorId: string,
  reportId: string,
  filter: QueueFilter,
): Promise<ReportDetail> {
  const report = await getReportForModerator(context, moderatorId, reportId);
  const { subjectId, decisionId } = report;
  await logModeratorView(context, {
    event: 'report_viewed',
    moderatorId,
    subjectId,
    reportId,
  });

  const caseReports = await listCaseReports(context, report);
  const reportIds = [...caseReports.map(({ id }) => id), reportId];
  const [decision = null] = await queryDecisions(
    context,
    sql`WHERE decision.id = ${decisionId}`,
  );
  return {
    ...toModerationReport(report),
    ...(await loadEvidence(context, reportIds, subjectId)),
    reportCount: caseReports[0]?.totalCount ?? 0,
    reports: caseReports.map(toModerationReport),
    member: await getMemberRecord(context, report),
    decision,
    nextReportId: await findNextReportId(context, moderatorId, filter, report),
  };
}
