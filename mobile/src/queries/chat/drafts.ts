import type { Message, MessageQuote } from '@homefolk/contract';
import type { AppStore } from '../../state/store';
import { clearDrafts, useDraft } from '../../state/useDraft';

export function useTextDraft(channelId: string) {
  return useDraft(`conversation:${channelId}`, '');
}

/** Stored apart from the text, so that its subscribers do not re-render on each keystroke. */
export function useReplyDraft(channelId: string) {
  return useDraft<MessageQuote | undefined>(
    `conversation:${channelId}:reply`,
    undefined,
  );
}

export function clearMessageReplyDrafts(
  store: AppStore,
  senderId: string,
): void {
  clearDrafts<MessageQuote>(
    store,
    /^conversation:.+:reply$/,
    quote => quote.senderId === senderId,
  );
}

export function useEditDraft({ id, body }: Message) {
  return useDraft(`message:${id}:edit`, body);
}
