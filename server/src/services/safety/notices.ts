import type { ModerationNotice, PenaltyNotice } from '@homefolk/contract';
import { truncateText } from '@homefolk/contract/rules/text';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { lockMembers } from '../members/memberLock';
import { queryDecisions } from './moderation/decisionRows';
import { findStrongestSanction } from './moderation/sanctions';
import { findOwnReport } from './reports';

const MAX_EXCERPT_CHARACTERS = 200;

async function findExcerpt(
  { db }: Context,
  reportId: string,
): Promise<string | null> {
  const content = await db.queryOptional<{ text: string }>(sql`
    SELECT evidence.text
    FROM reports
    JOIN report_evidence AS evidence ON evidence.report_id = reports.id AND evidence.role = 'content'
    WHERE reports.id = ${reportId} AND reports.target_type IN ('post', 'comment')`);
  return content?.text
    ? truncateText(content.text, MAX_EXCERPT_CHARACTERS)
    : null;
}

async function findPenaltyNotice(
  context: Context,
  memberId: string,
  decisionId: string,
): Promise<PenaltyNotice | undefined> {
  const [decision] = await queryDecisions(
    context,
    sql`WHERE decision.id = ${decisionId} AND decision.subject_id = ${memberId}`,
  );
  if (!decision || decision.action === 'dismiss') {
    return undefined;
  }
  const excerpt = await findExcerpt(context, decision.reportId);
  return { ...decision, kind: 'penalty', action: decision.action, excerpt };
}

/** `noticeId` is the id of a decision against the member, or of a report that they sent. */
export async function getNotice(
  context: Context,
  memberId: string,
  noticeId: string,
): Promise<ModerationNotice> {
  const report = await findOwnReport(context, memberId, sql`id = ${noticeId}`);
  return report
    ? { ...report, kind: 'report_outcome' }
    : requireFound(
        await findPenaltyNotice(context, memberId, noticeId),
        'Notice',
      );
}

export async function findSanctionNotice(
  context: Context,
  memberId: string,
): Promise<PenaltyNotice | undefined> {
  const sanction = await findStrongestSanction(context, memberId);
  return sanction && findPenaltyNotice(context, memberId, sanction.id);
}

/** Repeating the same `text` succeeds, so that a lost response can be retried. */
export function createAppeal(
  context: Context,
  memberId: string,
  decisionId: string,
  text: string,
): Promise<PenaltyNotice> {
  return runInTransaction(context, async transaction => {
    const loadNotice = async () =>
      requireFound(
        await findPenaltyNotice(transaction, memberId, decisionId),
        'Notice',
      );

    await lockMembers(transaction, [memberId]);
    const notice = await loadNotice();
    if (notice.appeal?.text === text) {
      return notice;
    }
    if (notice.appeal || notice.liftedAt) {
      throw new ApiError(
        'conflict',
        'The decision was already appealed or lifted',
      );
    }
    await transaction.db.execute(sql`
      INSERT INTO appeals (decision_id, text, created_at) VALUES (${decisionId}, ${text}, ${transaction.clock.now()})`);
    return loadNotice();
  });
}
