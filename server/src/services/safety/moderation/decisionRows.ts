import type { ModerationDecision } from '@homefolk/contract';
import type { Context } from '../../../context';
import { sql, type Sql } from '../../../db/sql';

interface DecisionRow extends Omit<
  ModerationDecision,
  'createdAt' | 'suspendedUntil' | 'liftedAt'
> {
  createdAt: Date;
  suspendedUntil: Date | null;
  liftedAt: Date | null;
}

/** `clauses` starts at WHERE, and may use the aliases `decision`, `report` and `appeal`. */
export async function queryDecisions(
  { db }: Context,
  clauses: Sql,
): Promise<ModerationDecision[]> {
  const rows = await db.query<DecisionRow>(sql`
    SELECT decision.id, decision.report_id, report.target_type, decision.action, decision.reason,
      decision.is_content_removed, decision.suspended_until, decision.created_at, decision.lifted_at,
      decision.lift_reason, decision.preset_reason,
      (SELECT first_name FROM users WHERE id = decision.subject_id) AS member_name,
      (SELECT first_name FROM users WHERE id = decision.moderator_id) AS moderator_name,
      CASE WHEN appeal.decision_id IS NOT NULL THEN json_build_object(
        'text', appeal.text, 'status', appeal.status, 'response', appeal.response, 'createdAt', appeal.created_at
      ) END AS appeal
    FROM moderation_decisions AS decision
    JOIN reports AS report ON report.id = decision.report_id
    LEFT JOIN appeals AS appeal ON appeal.decision_id = decision.id
    ${clauses}`);
  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    suspendedUntil: row.suspendedUntil?.toISOString() ?? null,
    liftedAt: row.liftedAt?.toISOString() ?? null,
  }));
}
