import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { commitBatch, failSends, type Send } from './sendBatch';
import { enforceSendRateLimit } from './sendRateLimit';
import type { SendStream } from './sendStream';
import type { MessageDraft } from './storeMessages';

const MAX_BATCH_SIZE = 500;
const MAX_PENDING_COUNT_PER_STREAM = 2000;
const MAX_QUEUE_BYTES = 32 * 1024 * 1024;
const SEND_OVERHEAD_BYTES = 1024;

interface WaitingSend extends Send {
  /** Runs while the send waits, and refuses it if it is past the limit. */
  rateLimitCheck: Promise<void>;
}

function estimateBytes({ body, searchText, poll }: MessageDraft): number {
  return (
    SEND_OVERHEAD_BYTES +
    2 * (body.length + searchText.length + (poll?.options.join('').length ?? 0))
  );
}

/** Group commit: one statement runs at a time, and whatever arrives meanwhile forms the next batch. */
export class SendQueue {
  private readonly waitingSends: WaitingSend[] = [];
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
    const { context } = this;
    const rateLimitCheck = enforceSendRateLimit(context, draft.senderId).catch(
      error => failSends(context, [{ stream, draft }], error),
    );
    this.waitingSends.push({ stream, draft, rateLimitCheck });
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
      await Promise.all(batch.map(send => send.rateLimitCheck));
      await commitBatch(this.context, batch);
    }
    this.worker = undefined;
  }

  private takeBatch(): WaitingSend[] {
    const batch = this.waitingSends.splice(0, MAX_BATCH_SIZE);
    for (const { draft } of batch) {
      this.waitingBytes -= estimateBytes(draft);
    }
    return batch;
  }
}
