import type { Message } from '@homefolk/contract';
import type { ReactionEmoji } from '@homefolk/contract/rules/chat';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { changeMessage } from './messageChanges';

/** A member has at most one reaction to a message. Null removes it. */
export function setReaction(
  context: Context,
  viewerId: string,
  messageId: string,
  emoji: ReactionEmoji | null,
): Promise<Message> {
  const statement = emoji
    ? sql`
      INSERT INTO message_reactions (message_id, user_id, emoji) VALUES (${messageId}, ${viewerId}, ${emoji})
      ON CONFLICT (message_id, user_id) DO UPDATE SET emoji = excluded.emoji`
    : sql`DELETE FROM message_reactions WHERE message_id = ${messageId} AND user_id = ${viewerId}`;
  return changeMessage(context, {
    viewerId,
    messageId,
    applyChange: ({ db }) => db.execute(statement),
  });
}
