import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { runInTransaction, type Context } from '../../context';
import { enqueueJob, type Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { selectNearbyRecipientBatch } from '../discovery/nearbyRecipients';
import { MIN_UUID } from '../keyset';
import { createNotification } from './createNotification';

export const NEARBY_BATCH_SIZE = 1000;
const MAX_ALERTS_PER_DAY = 3;

interface AlertBatch {
  newcomerId: string;
  /** The last member of the previous batch. */
  afterId?: string;
}

interface Candidate {
  id: string;
  dueAlert: 'individual' | 'summary' | null;
}

/** A day is any 24 hours, so the limit holds in every time zone. */
function listCandidates(
  { db, clock }: Context,
  batch: AlertBatch,
): Promise<Candidate[]> {
  return db.query(sql`
    SELECT id, CASE WHEN is_recipient THEN (
      SELECT CASE
        -- The job may run twice.
        WHEN bool_or(actor_id = ${batch.newcomerId}) THEN NULL
        WHEN count(*) FILTER (WHERE event = 'member_joined_nearby') < ${MAX_ALERTS_PER_DAY} THEN 'individual'
        WHEN count(*) FILTER (WHERE event = 'more_joined_nearby') = 0 THEN 'summary'
      END
      FROM notifications
      WHERE user_id = batch.id AND event IN ('member_joined_nearby', 'more_joined_nearby')
        AND created_at > ${addMilliseconds(clock.now(), -DAY_MS)}
    ) END AS due_alert
    FROM (${selectNearbyRecipientBatch({ ...batch, batchSize: NEARBY_BATCH_SIZE })}) AS batch
    ORDER BY id`);
}

/**
 * Serializes the batches of the newcomer's home country, whose members are the recipients, so that
 * two batches cannot both use a recipient's last alert. Returns false if the newcomer is not announced.
 */
async function lockHomeCountry(
  { db }: Context,
  newcomerId: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT pg_advisory_xact_lock(hashtextextended('nearby_alerts:' || home_country, 0))
    FROM users
    WHERE id = ${newcomerId} AND announces_join`);
  return rowCount > 0;
}

function sendNearbyAlerts(context: Context, batch: AlertBatch): Promise<void> {
  const { newcomerId } = batch;
  return runInTransaction(context, async transaction => {
    if (!(await lockHomeCountry(transaction, newcomerId))) {
      return;
    }
    const candidates = await listCandidates(transaction, batch);
    const getRecipientIds = (alert: Candidate['dueAlert']) =>
      candidates
        .filter(({ dueAlert }) => dueAlert === alert)
        .map(({ id }) => id);

    await createNotification(transaction, {
      event: 'member_joined_nearby',
      recipientIds: getRecipientIds('individual'),
      actorId: newcomerId,
      targetId: newcomerId,
    });
    await createNotification(transaction, {
      event: 'more_joined_nearby',
      recipientIds: getRecipientIds('summary'),
      // The summary opens Discover, which has no id.
      targetId: MIN_UUID,
    });
    if (candidates.length === NEARBY_BATCH_SIZE) {
      await enqueueJob(transaction, sendNearbyAlertsJob, {
        newcomerId,
        afterId: candidates.at(-1)?.id,
      });
    }
  });
}

export const sendNearbyAlertsJob: Job<AlertBatch> = {
  name: 'send_nearby_alerts',
  run: sendNearbyAlerts,
};

/** Tells nearby members from the newcomer's home country, in the background, if the newcomer agreed. */
export function announceNewcomer(
  context: Context,
  newcomerId: string,
): Promise<void> {
  return enqueueJob(context, sendNearbyAlertsJob, { newcomerId });
}
