import type { Message } from '@homefolk/contract';
import { ApiError, requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { changeMessage } from './messageChanges';
import type { StoredPoll } from './messageRows';

function validateVote(poll: StoredPoll, optionIndexes: number[]): void {
  if (poll.isClosed) {
    throw new ApiError('poll_closed', 'The poll is closed');
  }
  const maxChoiceCount = poll.allowsMultiple ? poll.options.length : 1;
  if (
    optionIndexes.length > maxChoiceCount ||
    optionIndexes.some(index => index >= poll.options.length)
  ) {
    throw new ApiError(
      'invalid_input',
      `optionIndexes must hold at most ${maxChoiceCount} indexes below ${poll.options.length}`,
      { fields: { optionIndexes: 'invalid' } },
    );
  }
}

export function setVote(
  context: Context,
  viewerId: string,
  messageId: string,
  optionIndexes: number[],
): Promise<Message> {
  const statement =
    optionIndexes.length > 0
      ? sql`
        INSERT INTO poll_votes (message_id, user_id, option_indexes) VALUES (${messageId}, ${viewerId}, ${optionIndexes})
        ON CONFLICT (message_id, user_id) DO UPDATE SET option_indexes = excluded.option_indexes`
      : sql`DELETE FROM poll_votes WHERE message_id = ${messageId} AND user_id = ${viewerId}`;
  return changeMessage(context, {
    viewerId,
    messageId,
    async applyChange({ db }, message) {
      validateVote(requireFound(message.poll, 'Poll'), optionIndexes);
      await db.execute(statement);
    },
  });
}

export function closePoll(
  context: Context,
  viewerId: string,
  messageId: string,
): Promise<Message> {
  return changeMessage(context, {
    viewerId,
    messageId,
    async applyChange({ db }, message) {
      const poll = requireFound(message.poll, 'Poll');
      if (message.senderId !== viewerId) {
        throw new ApiError('forbidden', 'Only the sender may close a poll');
      }
      await db.execute(
        sql`UPDATE messages SET poll = ${{ ...poll, isClosed: true }} WHERE id = ${messageId}`,
      );
    },
  });
}
