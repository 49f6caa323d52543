import type { MemberRecord } from '@homefolk/contract';
import { calculateAge } from '@homefolk/contract/rules/age';
import type { Context } from '../../../context';
import { inlineLimit, sql } from '../../../db/sql';
import { queryDecisions } from './decisionRows';
import type { ReportRow } from './reportRows';

const MAX_LISTED_PENALTY_COUNT = 20;

interface MemberRecordRow extends Omit<
  MemberRecord,
  'age' | 'joinedAt' | 'penalties'
> {
  birthDate: string | null;
  createdAt: Date;
}

/** Returns the record of the member whom a report is about. */
export async function getMemberRecord(
  context: Context,
  { subjectId, targetId }: ReportRow,
): Promise<MemberRecord> {
  const { birthDate, createdAt, ...fields } = await context.db
    .queryOne<MemberRecordRow>(sql`
    SELECT id, first_name, birth_date, status, verification = 'approved' AS is_verified, created_at,
      (
        SELECT count(DISTINCT target_id) FROM reports
        WHERE subject_id = users.id AND status = 'open' AND target_id <> ${targetId}
      ) AS other_open_case_count,
      (SELECT count(*) FROM moderation_decisions WHERE subject_id = users.id AND action = 'dismiss') AS dismissed_case_count
    FROM users
    WHERE id = ${subjectId}`);
  const penalties = await queryDecisions(
    context,
    sql`
      WHERE decision.subject_id = ${subjectId} AND decision.action <> 'dismiss'
      ORDER BY decision.created_at DESC
      ${inlineLimit(MAX_LISTED_PENALTY_COUNT)}`,
  );
  return {
    ...fields,
    age: birthDate ? calculateAge(birthDate, context.clock.now()) : null,
    joinedAt: createdAt.toISOString(),
    penalties,
  };
}
