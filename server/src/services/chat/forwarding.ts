import type { Message } from '@homefolk/contract';
import { runInTransaction, type Context } from '../../context';
import { copyMedia, restrictMedia } from '../media/attachments';
import {
  findViewerCopy,
  getTargetMessage,
  rejectDeleted,
} from './messageChanges';
import { enforceSendRateLimit } from './sendRateLimit';
import { sendMessage } from './storeMessages';

/** The copy holds only the content, so it outlives the original and cannot be traced to it. */
export async function forwardMessage(
  context: Context,
  viewerId: string,
  messageId: string,
  destination: { channelId: string; clientId: string },
): Promise<Message> {
  await enforceSendRateLimit(context, viewerId);
  return runInTransaction(context, async transaction => {
    const original = await getTargetMessage(transaction, viewerId, messageId);
    rejectDeleted(original);
    const copyKeys = original.mediaKey
      ? await copyMedia(transaction, [original.mediaKey], viewerId)
      : [];
    const stored = await sendMessage(transaction, {
      ...destination,
      senderId: viewerId,
      type: original.type,
      body: original.body,
      mediaKey: copyKeys[0],
      poll: original.poll ? { ...original.poll, isClosed: false } : undefined,
      isForwarded: true,
    });
    if (stored.isDuplicate) {
      await restrictMedia(transaction, copyKeys, 0);
    }
    return findViewerCopy(stored.deliveries, viewerId);
  });
}
