import type { Page, QueueFilter, QueueItem } from '@homefolk/contract';
import type { Context } from '../../../context';
import { emptySql, inlineLimit, sql, type Sql } from '../../../db/sql';
import {
  getCreationPosition,
  isAfterPosition,
  type Position,
} from '../../keyset';
import { createPaginator } from '../../pagination';
import { countQueueRows } from './queueSql';
import {
  isOwnCase,
  reportColumns,
  toModerationReport,
  type ReportRow,
} from './reportRows';

const PAGE_SIZE = 30;

const paginator = createPaginator<Position>('moderationQueue');

type QueueRow = ReportRow & Omit<QueueItem, 'createdAt'>;

/** An ordered query of each target's oldest open report that matches the filter. */
function selectQueue(
  moderatorId: string,
  { targetType, reason }: QueueFilter,
  position?: Position,
): Sql {
  return sql`
    SELECT * FROM reports AS report
    WHERE status = 'open' AND NOT ${isOwnCase(moderatorId)}
      AND ${isAfterPosition(sql`created_at, id`, position)}
      ${targetType ? sql`AND target_type = ${targetType}` : emptySql}
      ${reason ? sql`AND reason = ${reason}` : emptySql}
      AND NOT EXISTS (
        SELECT FROM reports AS earlier
        WHERE earlier.target_id = report.target_id AND earlier.decision_id IS NULL
          AND (earlier.created_at, earlier.id) < (report.created_at, report.id)
          ${reason ? sql`AND earlier.reason = report.reason` : emptySql}
        -- OFFSET keeps this a lookup for each report, not an anti-join over the whole queue.
        OFFSET 0
      )
    ORDER BY created_at, id`;
}

export async function listReportQueue(
  context: Context,
  moderatorId: string,
  { cursor, ...filter }: QueueFilter & { cursor?: string },
): Promise<Page<QueueItem>> {
  const position = paginator.decodeCursor(context, cursor);
  const rows = await context.db.query<QueueRow>(sql`
    SELECT ${reportColumns}, totals.*, (SELECT first_name FROM users WHERE id = report.subject_id) AS member_name
    FROM (${selectQueue(moderatorId, filter, position)} ${inlineLimit(PAGE_SIZE + 1)}) AS report,
      LATERAL (
        SELECT count(*) AS report_count, array_agg(DISTINCT reason) AS reasons
        FROM reports
        WHERE target_id = report.target_id AND decision_id IS NULL
      ) AS totals
    ORDER BY report.created_at, report.id`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => getCreationPosition(row),
    toItem: row => toModerationReport(row),
  });
}

export function countOpenCases(
  context: Context,
  moderatorId: string,
  filter: QueueFilter,
): Promise<number> {
  return countQueueRows(context, selectQueue(moderatorId, filter));
}

export async function findNextReportId(
  { db }: Context,
  moderatorId: string,
  filter: QueueFilter,
  report: ReportRow,
): Promise<string | null> {
  const nextReport = await db.queryOptional<{ id: string }>(
    sql`${selectQueue(moderatorId, filter, getCreationPosition(report))} LIMIT 1`,
  );
  return nextReport?.id ?? null;
}
