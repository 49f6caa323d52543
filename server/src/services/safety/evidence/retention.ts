import { EVIDENCE_RETENTION_MS } from '@homefolk/contract/rules/moderation';
import { addMilliseconds } from '@homefolk/contract/rules/time';
import { runInTransaction, type Context } from '../../../context';
import type { Job } from '../../../db/jobQueue';
import { sql } from '../../../db/sql';
import {
  DELETED_CONTENT_RETENTION_MS,
  restrictMedia,
} from '../../media/attachments';
import { isSanctionInForce } from '../moderation/sanctions';

/** Evidence stays past its retention period while the sanction is in force or an appeal is open. */
async function eraseExpiredEvidence(transaction: Context): Promise<void> {
  const now = transaction.clock.now();
  const rows = await transaction.db.query<{ mediaKeys: string[] }>(sql`
    DELETE FROM report_evidence AS evidence
    USING reports, moderation_decisions AS decision
    WHERE reports.id = evidence.report_id AND decision.id = reports.decision_id
      AND decision.created_at <= ${addMilliseconds(now, -EVIDENCE_RETENTION_MS)}
      AND NOT ${isSanctionInForce(now)}
      AND NOT EXISTS (SELECT FROM appeals WHERE decision_id = decision.id AND status = 'open')
    RETURNING evidence.media_keys`);
  await restrictMedia(
    transaction,
    rows.flatMap(row => row.mediaKeys),
    0,
  );
}

export const eraseExpiredEvidenceJob: Job = {
  name: 'erase_expired_evidence',
  schedule: '47 3 * * *',
  run: context => runInTransaction(context, eraseExpiredEvidence),
};

export const eraseDescriptionRevisionsJob: Job = {
  name: 'erase_description_revisions',
  schedule: '49 * * * *',
  async run({ db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -DELETED_CONTENT_RETENTION_MS);
    await db.execute(
      sql`DELETE FROM description_revisions WHERE replaced_at <= ${cutoff}`,
    );
  },
};
