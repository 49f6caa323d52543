import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { enqueueJob, type Job } from '../../db/jobQueue';
import { hideLimit, sql, type Sql } from '../../db/sql';
import { joinViewerChannels } from './channelAccess';

/** Scanning this many messages takes less than a millisecond, so most conversations are never indexed. */
export const DIRECT_SCAN_LENGTH = 1000;
const INDEX_BATCH_SIZE = 200;

interface IndexCoverage {
  counter: number;
  /** Every message up to this seq is in the index. */
  indexedSeq: number;
}

function selectIndexedSeq(channelId: string): Sql {
  return sql`(SELECT coalesce(max(seq), 0) FROM message_search_index WHERE channel_id = ${channelId})`;
}

function enqueueIndexing(context: Context, channelId: string): Promise<void> {
  return enqueueJob(
    context,
    indexMessagesJob,
    { channelId },
    { deduplicationKey: channelId },
  );
}

export const indexMessagesJob: Job<{ channelId: string }> = {
  name: 'index_messages',
  async run(context, { channelId }) {
    // The lock makes a concurrent edit wait, so that its trigger finds the new index row.
    const indexedCount = await context.db.execute(sql`
      INSERT INTO message_search_index (channel_id, seq, bigrams)
      SELECT channel_id, seq, search_bigrams(channel_id, search_text)
      FROM messages
      WHERE channel_id = ${channelId} AND seq > ${selectIndexedSeq(channelId)}
      ORDER BY seq
      ${hideLimit(INDEX_BATCH_SIZE)}
      FOR SHARE
      ON CONFLICT DO NOTHING`);
    if (indexedCount === INDEX_BATCH_SIZE) {
      await enqueueIndexing(context, channelId);
    }
  },
};

/**
 * Returns how much of the channel is indexed, and extends the index in the background if it is
 * far behind. Throws `not_found` unless the channel is one of the viewer's.
 */
export async function prepareSearchIndex(
  context: Context,
  viewerId: string,
  channelId: string,
): Promise<IndexCoverage> {
  const row = await context.db.queryOptional<IndexCoverage>(sql`
    SELECT channel.counter, ${selectIndexedSeq(channelId)} AS indexed_seq
    FROM ${joinViewerChannels(viewerId)}
    WHERE channel.id = ${channelId}`);
  const coverage = requireFound(row, 'Channel');
  if (coverage.counter - coverage.indexedSeq > DIRECT_SCAN_LENGTH) {
    await enqueueIndexing(context, channelId);
  }
  return coverage;
}
