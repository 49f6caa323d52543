import type { Message, MessageQuote, Poll, Reaction } from '@homefolk/contract';
import {
  MAX_QUOTE_CHARACTERS,
  REACTION_EMOJIS,
  type ReactionEmoji,
  type SystemEvent,
} from '@homefolk/contract/rules/chat';
import { truncateText } from '@homefolk/contract/rules/text';
import type { Context } from '../../context';
import { toMediaRef, type MediaRow } from '../media/mediaRefs';

/** The `poll` column. */
export interface StoredPoll {
  options: string[];
  allowsMultiple: boolean;
  isAnonymous: boolean;
  isClosed: boolean;
}

interface VoteRow {
  userId: string;
  optionIndexes: number[];
}

interface ReactionRow {
  userId: string;
  emoji: ReactionEmoji;
}

/** `messageColumn` omits null fields at every depth. */
export interface MessageRow extends Omit<
  Message,
  'mediaRef' | 'reactions' | 'poll' | 'system'
> {
  media?: Omit<MediaRow, 'durationSec'> & { durationSec?: number };
  reactions?: ReactionRow[];
  poll?: StoredPoll;
  votes?: VoteRow[];
  systemEvent?: SystemEvent;
  subject?: { id: string; firstName: string };
}

export function toQuote(row: MessageQuote): MessageQuote {
  return { ...row, body: truncateText(row.body, MAX_QUOTE_CHARACTERS) };
}

function toReactions(rows: ReactionRow[]): Reaction[] {
  return REACTION_EMOJIS.map(emoji => ({
    emoji,
    memberIds: rows.filter(row => row.emoji === emoji).map(row => row.userId),
  })).filter(reaction => reaction.memberIds.length > 0);
}

function toPoll(poll: StoredPoll, votes: VoteRow[], viewerId: string): Poll {
  const options = poll.options.map((text, index) => {
    const voterIds = votes
      .filter(vote => vote.optionIndexes.includes(index))
      .map(vote => vote.userId);
    return {
      text,
      voteCount: voterIds.length,
      isChosen: voterIds.includes(viewerId),
      voterIds: poll.isAnonymous ? [] : voterIds,
    };
  });
  return { ...poll, options, voterCount: votes.length };
}

/** Names each field, because a rest pattern and a spread are several times slower on these sparse rows. */
export function toMessage(
  context: Context,
  row: MessageRow,
  viewerId: string,
): Message {
  const { media, votes = [], systemEvent, subject = null } = row;
  return {
    id: row.id,
    channelId: row.channelId,
    clientId: row.clientId,
    seq: row.seq,
    version: row.version,
    senderId: row.senderId,
    senderName: row.senderName,
    type: row.type,
    body: row.body,
    deleted: row.deleted,
    isForwarded: row.isForwarded,
    sentAt: new Date(row.sentAt).toISOString(),
    editedAt: row.editedAt && new Date(row.editedAt).toISOString(),
    mediaRef:
      media &&
      toMediaRef(context, { durationSec: null, ...media }, { viewerId }),
    replyToId: row.replyToId,
    replyTo: row.replyTo && toQuote(row.replyTo),
    reactions: row.reactions && toReactions(row.reactions),
    poll: row.poll && toPoll(row.poll, votes, viewerId),
    system: systemEvent && { event: systemEvent, subject },
  };
}
