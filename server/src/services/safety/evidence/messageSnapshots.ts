import type { Context } from '../../../context';
import {
  getReportedMessage,
  type MessageContent,
  type MessageEvidence,
} from '../../chat/evidence';
import type { Snapshot, SnapshotItem } from './snapshot';

function toTextAndMedia({ body, pollOptions, mediaKey }: MessageContent) {
  const optionLines = (pollOptions ?? []).map(option => `• ${option}`);
  return {
    text: [body, ...optionLines].join('\n'),
    mediaKeys: mediaKey ? [mediaKey] : [],
  };
}

/** A deleted message is empty, and its last revision holds what it said. */
function toSnapshotItem(message: MessageEvidence): SnapshotItem {
  const deletedContent = message.deleted ? message.revisions.at(-1) : undefined;
  return {
    ...toTextAndMedia(deletedContent ?? message),
    authorId: message.senderId,
    isDeleted: message.deleted,
    createdAt: message.sentAt,
  };
}

/** Returns undefined if `reporterId` could never read the message. */
export async function takeMessageSnapshot(
  context: Context,
  reporterId: string,
  messageId: string,
): Promise<Snapshot | undefined> {
  const reported = await getReportedMessage(context, reporterId, messageId);
  if (!reported) {
    return undefined;
  }
  const { message, before, after } = reported;
  const edits = message.deleted
    ? message.revisions.slice(0, -1)
    : message.revisions;
  return {
    content: toSnapshotItem(message),
    revisions: edits.map(revision => ({
      ...toTextAndMedia(revision),
      authorId: message.senderId,
      createdAt: new Date(revision.replacedAt),
    })),
    before: before.map(toSnapshotItem),
    after: after.map(toSnapshotItem),
  };
}
