import { randomUUID } from 'node:crypto';
import type { ChannelDetail, MemberSummary, Message } from '@homefolk/contract';
import type { Timeline } from '../../../mobile/src/queries/chat/timeline';

export const CHANNEL_ID = randomUUID();

export const PEER: MemberSummary = {
  id: randomUUID(),
  firstName: 'Tunde',
  avatarUrl: null,
  isVerified: false,
  canOpenProfile: true,
};

export function buildMessage(
  seq: number,
  overrides: Partial<Message> = {},
): Message {
  return {
    id: randomUUID(),
    channelId: CHANNEL_ID,
    clientId: randomUUID(),
    seq,
    version: seq,
    senderId: PEER.id,
    senderName: PEER.firstName,
    type: 'text',
    body: `Message ${seq}`,
    sentAt: '2026-03-14T12:00:00.000Z',
    deleted: false,
    ...overrides,
  };
}

export function buildTimeline(
  items: Message[],
  overrides: Partial<Timeline> = {},
): Timeline {
  return {
    items,
    hasOlder: false,
    hasNewer: false,
    checkpoint: { counter: items.length, viewKey: 'view' },
    fetchedAt: 0,
    ...overrides,
  };
}

/** A direct channel in which everything up to `lastMessage` is read. */
export function buildChannel(lastMessage: Message): ChannelDetail {
  return {
    id: CHANNEL_ID,
    kind: 'direct',
    peer: PEER,
    group: null,
    lastMessage,
    updatedAt: lastMessage.sentAt,
    unreadCount: 0,
    readSeq: lastMessage.seq,
    peerReadSeq: 0,
    isMuted: false,
    members: [PEER],
    pinnedMessage: null,
    isAdmin: false,
    canPin: true,
  };
}
