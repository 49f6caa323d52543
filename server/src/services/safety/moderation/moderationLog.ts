import type { ModerationLogEntry, Page } from '@homefolk/contract';
import {
  MODERATION_ACTIONS,
  type ModerationLogEvent,
} from '@homefolk/contract/rules/moderation';
import { addMilliseconds, MINUTE_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../../context';
import { inlineLimit, sql } from '../../../db/sql';
import { createPaginator } from '../../pagination';
import { isOwnCase } from './reportRows';

const PAGE_SIZE = 50;
const VIEW_MERGE_WINDOW_MS = 10 * MINUTE_MS;

const paginator = createPaginator<number>('moderationLog');

interface NewLogEntry {
  event: ModerationLogEvent;
  /** Null for the operator's command. */
  moderatorId: string | null;
  /** The member whom the event concerns. */
  subjectId: string;
  reportId?: string;
}

type LogRow = Omit<ModerationLogEntry, 'createdAt'> & { createdAt: Date };

export async function logModerationEvent(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { event, moderatorId, subjectId, reportId }: NewLogEntry,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO moderation_log (event, moderator_id, subject_id, report_id, created_at)
    VALUES (${event}, ${moderatorId}, ${subjectId}, ${reportId}, ${clock.now()})`);
}

/** Logs a view unless it repeats a recent one, because the app refetches an open screen. */
export async function logModeratorView(
  context: Context,
  entry: NewLogEntry,
): Promise<void> {
  const recentView = await context.db.queryOptional(sql`
    SELECT FROM moderation_log
    WHERE subject_id = ${entry.subjectId} AND created_at > ${addMilliseconds(context.clock.now(), -VIEW_MERGE_WINDOW_MS)}
      AND (event, moderator_id, report_id) IS NOT DISTINCT FROM (${entry.event}, ${entry.moderatorId}, ${entry.reportId})`);
  if (!recentView) {
    await logModerationEvent(context, entry);
  }
}

/** Omits the entries of reports about `moderatorId`. */
export async function listModerationLog(
  context: Context,
  moderatorId: string,
  cursor?: string,
): Promise<Page<ModerationLogEntry>> {
  const beforeId =
    paginator.decodeCursor(context, cursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await context.db.query<LogRow>(sql`
    SELECT id, event, report_id, created_at,
      (SELECT first_name FROM users WHERE id = entry.moderator_id) AS moderator_name,
      (SELECT first_name FROM users WHERE id = entry.subject_id) AS member_name,
      (
        SELECT CASE
          WHEN entry.event = ANY (${MODERATION_ACTIONS}) THEN nullif(decision.reason, '')
          WHEN entry.event = 'decision_lifted' THEN decision.lift_reason
          WHEN entry.event IN ('appeal_granted', 'appeal_denied') THEN appeal.response
        END
        FROM reports
        JOIN moderation_decisions AS decision ON decision.id = reports.decision_id
        LEFT JOIN appeals AS appeal ON appeal.decision_id = decision.id
        WHERE reports.id = entry.report_id
      ) AS reason
    FROM moderation_log AS entry
    WHERE id < ${beforeId}
      AND (SELECT ${isOwnCase(moderatorId)} FROM reports AS report WHERE report.id = entry.report_id) IS NOT TRUE
    ORDER BY id DESC
    ${inlineLimit(PAGE_SIZE + 1)}`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => row.id,
    toItem: row => ({ ...row, createdAt: row.createdAt.toISOString() }),
  });
}
