import type { MessageAck } from '@homefolk/contract';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import type { ApiError } from '../../apiError';
import type { Clock } from '../../runtime/clock';
import type { MessageDraft } from './storeMessages';

/** By then, every send that was in transit during a refusal has arrived. */
const PAUSE_DURATION_MS = 15 * SECOND_MS;

export interface SendResponder {
  acknowledge(ack: MessageAck): void;
  refuse(clientId: string, error: ApiError): void;
}

/**
 * The unanswered sends of one connection. After a transient failure it refuses every later send
 * until the failed one is repeated, so that none overtakes it.
 */
export class SendStream {
  private readonly pendingDrafts = new Set<MessageDraft>();
  private pause?: { clientId: string; error: ApiError; endTime: number };

  constructor(
    private readonly clock: Clock,
    private readonly responder: SendResponder,
  ) {}

  get pendingCount(): number {
    return this.pendingDrafts.size;
  }

  isPending(draft: MessageDraft): boolean {
    return this.pendingDrafts.has(draft);
  }

  /** Returns false, after refusing `draft`, if an earlier send must be repeated first. */
  admitDraft(draft: MessageDraft): boolean {
    const { pause } = this;
    if (
      pause &&
      pause.clientId !== draft.clientId &&
      this.clock.now().getTime() < pause.endTime
    ) {
      this.responder.refuse(draft.clientId, pause.error);
      return false;
    }
    this.pause = undefined;
    this.pendingDrafts.add(draft);
    return true;
  }

  acknowledgeDraft(draft: MessageDraft, ack: MessageAck): void {
    this.pendingDrafts.delete(draft);
    this.responder.acknowledge(ack);
  }

  refusePermanently(draft: MessageDraft, error: ApiError): void {
    this.pendingDrafts.delete(draft);
    this.responder.refuse(draft.clientId, error);
  }

  /** Refuses `draft` and every pending draft after it. Does nothing if `draft` was already answered. */
  refuseTransiently(draft: MessageDraft, error: ApiError): void {
    if (!this.isPending(draft)) {
      return;
    }
    this.pause = {
      clientId: draft.clientId,
      error,
      endTime: this.clock.now().getTime() + PAUSE_DURATION_MS,
    };
    const drafts = [...this.pendingDrafts];
    for (const laterDraft of drafts.slice(drafts.indexOf(draft))) {
      this.pendingDrafts.delete(laterDraft);
      this.responder.refuse(laterDraft.clientId, error);
    }
  }
}
