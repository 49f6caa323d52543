import assert from 'node:assert';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { ApiError, toApiError } from '../../apiError';
import type { Context } from '../../context';
import {
  isDatabaseUnavailable,
  isDeadlock,
  isUniqueViolation,
} from '../../db/databaseErrors';
import { enforceSendRateLimit } from './sendRateLimit';
import type { SendStream } from './sendStream';
import {
  deliverMessage,
  storeMessages,
  type MessageDraft,
  type StoreResult,
} from './storeMessages';

const MAX_BATCH_SIZE = 500;
const MAX_STORE_ATTEMPTS = 3;
const MAX_PENDING_COUNT_PER_STREAM = 2000;
const MAX_QUEUE_BYTES = 32 * 1024 * 1024;
const SEND_OVERHEAD_BYTES = 1024;

interface Send {
  stream: SendStream;
  draft: MessageDraft;
}

function estimateBytes({ body, poll }: MessageDraft): number {
  return (
    SEND_OVERHEAD_BYTES +
    2 * (body.length + (poll?.options.join('').length ?? 0))
  );
}

function getIdempotencyKey({ senderId, clientId }: MessageDraft): string {
  return senderId + clientId.toLowerCase();
}

/** A send that is repeated within a batch is stored once. */
function getDistinctDrafts(sends: Send[]): MessageDraft[] {
  const draftsByKey = new Map<string, MessageDraft>();
  for (const { draft } of sends) {
    const key = getIdempotencyKey(draft);
    draftsByKey.set(key, draftsByKey.get(key) ?? draft);
  }
  return [...draftsByKey.values()];
}

/** Group commit: one statement runs at a time, and whatever arrives meanwhile forms the next batch. */
export class SendQueue {
  private readonly waitingSends: Send[] = [];
  private waitingBytes = 0;
  private isClosed = false;
  private worker?: Promise<void>;

  constructor(private readonly context: Context) {}

  enqueue(stream: SendStream, draft: MessageDraft): void {
    if (!stream.admitDraft(draft)) {
      return;
    }
    const overloadError = this.getOverloadError(stream);
    if (overloadError) {
      stream.refuseTransiently(draft, overloadError);
      return;
    }
    this.waitingSends.push({ stream, draft });
    this.waitingBytes += estimateBytes(draft);
    this.worker ??= this.processBatches();
  }

  /** Refuses new sends, and resolves once every accepted send is answered. */
  async drain(): Promise<void> {
    this.isClosed = true;
    await this.worker;
    await waitForNextTurn();
  }

  private getOverloadError(stream: SendStream): ApiError | undefined {
    if (stream.pendingCount > MAX_PENDING_COUNT_PER_STREAM) {
      return new ApiError(
        'rate_limited',
        `A socket is limited to ${MAX_PENDING_COUNT_PER_STREAM} unanswered sends`,
        { retryAfterSec: 1 },
      );
    }
    if (this.isClosed || this.waitingBytes > MAX_QUEUE_BYTES) {
      return new ApiError(
        'unavailable',
        'The send queue is full or closed; retry later',
      );
    }
    return undefined;
  }

  private async processBatches(): Promise<void> {
    // Sends that other sockets delivered in the same turn of the event loop join the first batch.
    await waitForNextTurn();
    while (this.waitingSends.length > 0) {
      const batch = this.takeBatch();
      await Promise.all(
        batch.map(send =>
          enforceSendRateLimit(this.context, send.draft.senderId).catch(error =>
            this.failSends([send], error),
          ),
        ),
      );
      await this.commitBatch(batch);
    }
    this.worker = undefined;
  }

  private takeBatch(): Send[] {
    const batch = this.waitingSends.splice(0, MAX_BATCH_SIZE);
    for (const { draft } of batch) {
      this.waitingBytes -= estimateBytes(draft);
    }
    return batch;
  }

  private async commitBatch(batch: Send[]): Promise<void> {
    const sends = batch.filter(({ stream, draft }) => stream.isPending(draft));
    if (sends.length === 0) {
      return;
    }
    try {
      const results = await this.storeWithRetries(getDistinctDrafts(sends));
      // Answering in the next turn lets PostgreSQL start on the next batch first.
      setImmediate(() => this.answerSends(sends, results));
    } catch (error) {
      if (sends.length === 1 || isDatabaseUnavailable(error)) {
        this.failSends(sends, error);
        return;
      }
      // Bisection isolates a message that fails the whole statement.
      const middleIndex = Math.ceil(sends.length / 2);
      await this.commitBatch(sends.slice(0, middleIndex));
      await this.commitBatch(sends.slice(middleIndex));
    }
  }

  private async storeWithRetries(
    drafts: MessageDraft[],
  ): Promise<StoreResult[]> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await storeMessages(this.context, drafts);
      } catch (error) {
        const isConflict = isUniqueViolation(error) || isDeadlock(error);
        if (!isConflict || attempt === MAX_STORE_ATTEMPTS) {
          throw error;
        }
      }
    }
  }

  private answerSends(sends: Send[], results: StoreResult[]): void {
    const resultsByKey = new Map(
      results.map(result => [getIdempotencyKey(result.draft), result]),
    );
    for (const { stream, draft } of sends) {
      const result = resultsByKey.get(getIdempotencyKey(draft));
      assert(result, 'storeMessages returned no result for a draft');
      if ('error' in result) {
        stream.refusePermanently(draft, result.error);
        continue;
      }
      if (result.draft === draft) {
        deliverMessage(this.context, result);
      }
      stream.acknowledgeDraft(draft, result.ack);
    }
  }

  private failSends(sends: Send[], error: unknown): void {
    const apiError = toApiError(error, this.context.logger);
    for (const { stream, draft } of sends) {
      stream.refuseTransiently(draft, apiError);
    }
  }
}
