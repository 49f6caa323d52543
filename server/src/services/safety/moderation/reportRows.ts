// SQL fragments on a row of reports that has the alias `report`.
import type { ModerationReport } from '@homefolk/contract';
import { ApiError, requireFound } from '../../../apiError';
import type { Context } from '../../../context';
import { sql, type Sql } from '../../../db/sql';

export interface ReportRow extends Omit<ModerationReport, 'createdAt'> {
  subjectId: string;
  decisionId: string | null;
  createdAt: Date;
}

export const reportColumns = sql`
  report.id, report.subject_id, report.target_type, report.target_id, report.reason, report.comment,
  report.status, report.decision_id, report.created_at,
  (SELECT action FROM moderation_decisions WHERE id = report.decision_id) AS action`;

export function toModerationReport<Row extends ReportRow>({
  createdAt,
  ...fields
}: Row) {
  return { ...fields, createdAt: createdAt.toISOString() };
}

/** The report is about `moderatorId`, or about a group of which they are an admin. */
export function isOwnCase(moderatorId: string): Sql {
  return sql`(
    report.subject_id = ${moderatorId}
    OR report.target_id = ANY (ARRAY(SELECT channel_id FROM channel_members WHERE user_id = ${moderatorId} AND is_admin))
  )`;
}

/** Throws `own_case` if `moderatorId` may not read or judge the report. */
export async function getReportForModerator(
  { db }: Context,
  moderatorId: string,
  reportId: string | Sql,
): Promise<ReportRow> {
  const row = await db.queryOptional<ReportRow & { isOwnCase: boolean }>(sql`
    SELECT ${reportColumns}, ${isOwnCase(moderatorId)} AS is_own_case
    FROM reports AS report
    WHERE report.id = ${reportId}`);
  if (row?.isOwnCase) {
    throw new ApiError('own_case', 'The report is about the caller');
  }
  return requireFound(row, 'Report');
}
