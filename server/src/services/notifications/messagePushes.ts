import { runInTransaction, type Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { unreadMemberships } from './notificationSql';
import { enqueuePushes } from './sendPush';

interface ChannelBatch {
  channelIds: string[];
}

/** Enqueues one push for each member with an unread message above their `pushed_seq`. */
function enqueueMessagePushes(
  context: Context,
  { channelIds }: ChannelBatch,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const rows = await transaction.db.query<{
      userId: string;
      notificationId: string;
    }>(sql`
      UPDATE channel_members AS recipient SET pushed_seq = message.seq
      FROM ${unreadMemberships}
      WHERE membership.channel_id = ANY (${channelIds})
        AND EXISTS (SELECT FROM device_tokens WHERE user_id = membership.user_id)
        AND (recipient.channel_id, recipient.user_id) = (membership.channel_id, membership.user_id)
        AND message.seq > recipient.pushed_seq
      RETURNING recipient.user_id, recipient.channel_id AS notification_id`);
    await enqueuePushes(transaction, 'message', rows);
  });
}

export const enqueueMessagePushesJob: Job<ChannelBatch> = {
  name: 'enqueue_message_pushes',
  run: enqueueMessagePushes,
};

/**
 * Senders wait while a pending row is locked, so a single statement moves the rows to another job.
 * It schedules one more run, for the rows that commit meanwhile.
 */
async function collectPushChannels({ db }: Context): Promise<void> {
  await db.execute(sql`
    WITH collected AS (
      DELETE FROM pending_push_channels
      WHERE channel_id = ANY (ARRAY(SELECT channel_id FROM pending_push_channels ORDER BY channel_id FOR UPDATE))
      RETURNING channel_id
    )
    SELECT graphile_worker.add_job(${enqueueMessagePushesJob.name}, json_build_object('channelIds', array_agg(channel_id))),
      schedule_push_collection()
    FROM collected
    HAVING count(*) > 0`);
}

/** The trigger `mark_channels_for_push` adds this job. The schedule collects a row that committed after the last run. */
export const collectPushChannelsJob: Job = {
  name: 'collect_push_channels',
  schedule: '* * * * *',
  run: collectPushChannels,
};
