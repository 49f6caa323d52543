import type { Message } from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { restrictMedia } from '../media/attachments';
import {
  changeMessage,
  getTargetMessage,
  lockChannelOfMessage,
  publishChange,
} from './messageChanges';
import { enforceEditLimit, saveRevision } from './revisions';

export function editMessage(
  context: Context,
  viewerId: string,
  messageId: string,
  body: string,
): Promise<Message> {
  return changeMessage(context, {
    viewerId,
    messageId,
    includesQuotes: true,
    async applyChange(transaction, message) {
      if (message.senderId !== viewerId || message.type === 'poll') {
        throw new ApiError(
          'forbidden',
          'Only the sender may edit a message, and a poll cannot be edited',
        );
      }
      if (message.type === 'text' && body === '') {
        throw new ApiError(
          'invalid_input',
          'body of a text message must not be empty',
          { fields: { body: 'too_short' } },
        );
      }
      if (body !== message.body) {
        await enforceEditLimit(transaction, messageId);
        await saveRevision(transaction, messageId);
        await transaction.db.execute(sql`
          UPDATE messages SET body = ${body}, search_text = ${foldForSearch(body)}, edited_at = ${transaction.clock.now()}
          WHERE id = ${messageId}`);
      }
    },
  });
}

/** Deletes a message for everyone, without a permission check. Does nothing if it is already gone. */
export function removeMessage(
  context: Context,
  messageId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockChannelOfMessage(transaction, messageId);
    const revision = await saveRevision(transaction, messageId);
    if (!revision) {
      return;
    }
    await transaction.db.execute(sql`
      WITH removed_reactions AS (DELETE FROM message_reactions WHERE message_id = ${messageId}),
        removed_votes AS (DELETE FROM poll_votes WHERE message_id = ${messageId})
      UPDATE messages
      SET deleted = true, body = '', search_text = '', media_key = NULL, reply_to_id = NULL, poll = NULL,
        is_forwarded = false, edited_at = NULL
      WHERE id = ${messageId}`);
    if (revision.mediaKey) {
      await restrictMedia(transaction, [revision.mediaKey]);
    }
    await publishChange(transaction, messageId, { includesQuotes: true });
  });
}

export async function deleteMessage(
  context: Context,
  viewerId: string,
  messageId: string,
): Promise<void> {
  const message = await getTargetMessage(context, viewerId, messageId);
  if (message.senderId !== viewerId && !message.isAdmin) {
    throw new ApiError(
      'forbidden',
      "Only the sender or the group's admin may delete a message",
    );
  }
  await removeMessage(context, messageId);
}
