import type { AppStore } from '../../state/store';
import { clearDrafts, useDraft } from '../../state/useDraft';
import type { ReplyTarget } from './outboxSenders';

export function useCommentReplyDraft(postId: string) {
  return useDraft<ReplyTarget | null>(`comment:${postId}:reply`, null);
}

/** A draft that has no `authorId` could quote anyone, so it is cleared too. */
export function clearCommentReplyDrafts(
  store: AppStore,
  authorId: string,
): void {
  clearDrafts<ReplyTarget>(
    store,
    /^comment:.+:reply$/,
    target => target.authorId === undefined || target.authorId === authorId,
  );
}
