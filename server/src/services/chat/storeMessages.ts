import assert from 'node:assert';
import type { MessageAck } from '@homefolk/contract';
import type { MessageType } from '@homefolk/contract/rules/chat';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { loadDeliveries, type Delivery } from './deliveries';
import type { StoredPoll } from './messageRows';

export interface MessageDraft {
  channelId: string;
  senderId: string;
  clientId: string;
  type: MessageType;
  body: string;
  /** `foldForSearch(body)`. The caller computes it, so that a batch does not wait for it. */
  searchText: string;
  mediaKey?: string;
  replyToId?: string;
  poll?: StoredPoll;
  isForwarded?: boolean;
}

export interface StoredMessage {
  draft: MessageDraft;
  ack: MessageAck;
  isDuplicate: boolean;
  deliveries: Delivery[];
}

export type StoreResult =
  StoredMessage | { draft: MessageDraft; error: ApiError };

type Rejection = 'cannot_send' | 'invalid_reply' | 'invalid_media';

interface StoredRow {
  outcome: 'stored';
  id: string;
  seq: number;
  senderName: string;
  excludedIds: string[];
}

type OutcomeRow =
  | StoredRow
  | { outcome: 'duplicate'; id: string; seq: number }
  | { outcome: Rejection; id: null };

interface BatchRow {
  /** In the order of the drafts. */
  outcomes: OutcomeRow[];
  memberIdsByChannelId: Record<string, string[]>;
}

export function createCannotSendError(): ApiError {
  return new ApiError('cannot_send', 'The caller cannot write to this channel');
}

function isPlainText({ type, replyToId, isForwarded }: MessageDraft): boolean {
  return type === 'text' && !replyToId && !isForwarded;
}

/** Everyone who may see a new plain text message sees it alike, so it needs no second query. */
function createPlainDelivery(
  { channelId, clientId, senderId, type, body }: MessageDraft,
  { id, seq, senderName, excludedIds }: StoredRow,
  memberIds: string[],
  sentAt: string,
): Delivery {
  return {
    userIds: memberIds.filter(memberId => !excludedIds.includes(memberId)),
    message: {
      id,
      channelId,
      clientId,
      seq,
      version: seq,
      senderId,
      senderName,
      type,
      body,
      sentAt,
      deleted: false,
    },
  };
}

function toRefusal(outcome: Rejection): ApiError {
  switch (outcome) {
    case 'cannot_send':
      return createCannotSendError();
    case 'invalid_reply':
      return new ApiError(
        'invalid_input',
        'replyToId must name a message that the caller can read in this channel',
        {
          fields: { replyToId: 'not_found' },
        },
      );
    case 'invalid_media':
      return new ApiError(
        'invalid_media',
        "mediaRef.key must name the caller's unused upload of the message's type",
      );
  }
}

/**
 * Checks and stores `drafts` in one statement, and returns a result for each, in order. No two
 * drafts may share a sender and a `clientId`.
 */
export async function storeMessages(
  context: Context,
  drafts: MessageDraft[],
): Promise<StoreResult[]> {
  const sentAt = context.clock.now().toISOString();
  const channelIds = [...new Set(drafts.map(draft => draft.channelId))];
  const { outcomes, memberIdsByChannelId } =
    await context.db.queryOne<BatchRow>(
      sql`SELECT * FROM store_messages(${channelIds}, ${JSON.stringify(drafts)}, ${sentAt})`,
    );

  const unloadedResultsById = new Map<string, StoredMessage>();
  const results = drafts.map((draft, index): StoreResult => {
    const row = outcomes[index];
    assert(row, `store_messages returned no outcome for draft ${index}`);
    if (row.id === null) {
      return { draft, error: toRefusal(row.outcome) };
    }
    const result: StoredMessage = {
      draft,
      ack: { clientId: draft.clientId, id: row.id, seq: row.seq },
      isDuplicate: row.outcome === 'duplicate',
      deliveries: [],
    };
    if (row.outcome === 'stored' && isPlainText(draft)) {
      const memberIds = memberIdsByChannelId[draft.channelId] ?? [];
      result.deliveries.push(
        createPlainDelivery(draft, row, memberIds, sentAt),
      );
    } else {
      unloadedResultsById.set(row.id, result);
    }
    return result;
  });
  for (const delivery of await loadDeliveries(context, [
    ...unloadedResultsById.keys(),
  ])) {
    unloadedResultsById.get(delivery.message.id)?.deliveries.push(delivery);
  }
  return results;
}

/** A duplicate is repeated as an update, since the process that stored it may have died before delivering it. */
export function deliverMessage(
  { realtime }: Context,
  { deliveries, isDuplicate }: StoredMessage,
): void {
  for (const { userIds, message } of deliveries) {
    realtime.emitToUsers(
      userIds,
      isDuplicate ? 'message:updated' : 'message:new',
      message,
    );
  }
}

/** Stores and delivers one message outside the send queue. Throws if it is refused. */
export async function sendMessage(
  context: Context,
  draft: Omit<MessageDraft, 'searchText'>,
): Promise<StoredMessage> {
  const [result] = await storeMessages(context, [
    { ...draft, searchText: foldForSearch(draft.body) },
  ]);
  assert(result, 'storeMessages returned no result');
  if ('error' in result) {
    throw result.error;
  }
  deliverMessage(context, result);
  return result;
}
