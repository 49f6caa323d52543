import assert from 'node:assert';
import { toApiError } from '../../apiError';
import type { Context } from '../../context';
import {
  isDatabaseUnavailable,
  isDeadlock,
  isLockTimeout,
  isUniqueViolation,
} from '../../db/databaseErrors';
import { sql } from '../../db/sql';
import type { SendStream } from './sendStream';
import {
  deliverMessage,
  storeMessages,
  type MessageDraft,
  type StoreResult,
} from './storeMessages';

const MAX_STORE_ATTEMPTS = 3;

export interface Send {
  stream: SendStream;
  draft: MessageDraft;
}

/** A send that is repeated within a batch is stored once. `draftIndexes` maps each send into `drafts`. */
function deduplicateSends(sends: Send[]) {
  const drafts: MessageDraft[] = [];
  const indexesByKey = new Map<string, number>();
  const draftIndexes = sends.map(({ draft }) => {
    const idempotencyKey = draft.senderId + draft.clientId.toLowerCase();
    const index = indexesByKey.get(idempotencyKey) ?? drafts.length;
    indexesByKey.set(idempotencyKey, index);
    drafts[index] ??= draft;
    return index;
  });
  return { drafts, draftIndexes };
}

async function storeWithRetries(
  context: Context,
  drafts: MessageDraft[],
): Promise<StoreResult[]> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await storeMessages(context, drafts);
    } catch (error) {
      const isConflict = isUniqueViolation(error) || isDeadlock(error);
      if (!isConflict || attempt === MAX_STORE_ATTEMPTS) {
        throw error;
      }
    }
  }
}

function answerSend(
  context: Context,
  { stream, draft }: Send,
  result: StoreResult | undefined,
): void {
  assert(result, 'storeMessages returned no result for a draft');
  if ('error' in result) {
    stream.refusePermanently(draft, result.error);
    return;
  }
  if (result.draft === draft) {
    deliverMessage(context, result);
  }
  stream.acknowledgeDraft(draft, result.ack);
}

async function storeAndAnswer(context: Context, sends: Send[]): Promise<void> {
  const { drafts, draftIndexes } = deduplicateSends(sends);
  const draftResults = await storeWithRetries(context, drafts);
  const results = draftIndexes.map(index => draftResults[index]);
  // Answering in the next turn lets PostgreSQL start on the next batch first.
  setImmediate(() =>
    sends.forEach((send, index) => answerSend(context, send, results[index])),
  );
}

/** Returns the sends to locked channels, or all of `sends` if the lock is on something else. */
async function findBlockedSends(
  { db }: Context,
  sends: Send[],
): Promise<Send[]> {
  const channelIds = sends.map(({ draft }) => draft.channelId);
  const unlockedChannels = await db.query<{ id: string }>(
    sql`SELECT id FROM channels WHERE id = ANY (${channelIds}) FOR NO KEY UPDATE SKIP LOCKED`,
  );
  const unlockedIds = new Set(unlockedChannels.map(({ id }) => id));
  const blockedSends = sends.filter(
    ({ draft }) => !unlockedIds.has(draft.channelId),
  );
  return blockedSends.length > 0 ? blockedSends : sends;
}

export function failSends(
  { logger }: Context,
  sends: Send[],
  error: unknown,
): void {
  const apiError = toApiError(error, logger);
  for (const { stream, draft } of sends) {
    stream.refuseTransiently(draft, apiError);
  }
}

/** Stores the unanswered sends of `batch` and answers each. Never rejects. */
export async function commitBatch(
  context: Context,
  batch: Send[],
): Promise<void> {
  const sends = batch.filter(({ stream, draft }) => stream.isPending(draft));
  if (sends.length === 0) {
    return;
  }
  try {
    await storeAndAnswer(context, sends);
  } catch (error) {
    if (sends.length === 1 || isDatabaseUnavailable(error)) {
      failSends(context, sends, error);
      return;
    }
    if (isLockTimeout(error)) {
      // Bisection alone would wait for the timeout again for each of these.
      const blockedSends = await findBlockedSends(context, sends).catch(
        () => sends,
      );
      failSends(context, blockedSends, error);
    }
    // Bisection isolates a message that fails the whole statement.
    const middleIndex = Math.ceil(sends.length / 2);
    await commitBatch(context, sends.slice(0, middleIndex));
    await commitBatch(context, sends.slice(middleIndex));
  }
}
