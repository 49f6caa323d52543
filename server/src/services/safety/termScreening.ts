import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { takeFeedSnapshot, type FeedTarget } from './evidence/feedSnapshots';
import { insertReport } from './reports';

/**
 * Queues a post or comment whose `text` holds a listed term, unless that text was queued before.
 * The content stays visible. Call it in the transaction that stores the text, after the write.
 */
export async function reportListedTerms(
  transaction: Context,
  targetType: FeedTarget['targetType'],
  targetId: string,
  text: string,
): Promise<void> {
  const terms = transaction.gateways.termList?.findMatches(text) ?? [];
  if (terms.length === 0) {
    return;
  }
  const previousReport = await transaction.db.queryOptional(sql`
    SELECT FROM reports
    JOIN report_evidence AS evidence ON evidence.report_id = reports.id AND evidence.role = 'content'
    WHERE reports.target_id = ${targetId} AND reports.reason = 'listed_term' AND evidence.text = ${text}`);
  if (!previousReport) {
    const target = { targetType, targetId };
    await insertReport(
      transaction,
      null,
      { ...target, reason: 'listed_term', comment: terms.join(', ') },
      requireFound(await takeFeedSnapshot(transaction, target), 'Target'),
    );
  }
}
