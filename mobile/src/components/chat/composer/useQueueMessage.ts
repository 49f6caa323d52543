import { normalizeText } from '@homefolk/contract/rules/text';
import type { LocalMedia } from '../../../device';
import { useOutbox } from '../../../queries';
import { useReplyDraft } from '../../../queries/chat/drafts';
import {
  messageSender,
  type PollInput,
} from '../../../queries/chat/outboxSenders';
import { useToast } from '../../ui';

interface MessageContent {
  body: string;
  poll?: PollInput;
  /** Each item becomes a message. The first one carries `body` and the reply. */
  media?: LocalMedia[];
}

/** Resolves to false, after telling the member, if the phone could not store the message. */
export type QueueMessage = (content: MessageContent) => Promise<boolean>;

export function useQueueMessage(
  channelId: string,
  onQueue: () => void,
): QueueMessage {
  const { enqueue } = useOutbox(messageSender);
  const { showError } = useToast();
  const [replyTo, , clearReplyTo] = useReplyDraft(channelId);

  return async ({ body, poll, media = [] }) => {
    onQueue();
    try {
      await enqueue({
        queueKey: channelId,
        payload: { body: normalizeText(body), poll, replyTo },
        media: media.slice(0, 1),
      });
      clearReplyTo();
      for (const item of media.slice(1)) {
        await enqueue({
          queueKey: channelId,
          payload: { body: '' },
          media: [item],
        });
      }
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
