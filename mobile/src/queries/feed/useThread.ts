import type { Post } from '@homefolk/contract';
import { useMemo, useState } from 'react';
import { useOutboxEntries } from '..';
import { isApiError } from '../../services/apiError';
import { commentSender } from './outboxSenders';
import { createThreadRows } from './threadRows';
import { useComments } from './useComments';

export interface ThreadFocus {
  /** The comment that the post was opened at. */
  targetCommentId?: string;
  /** The comment that the member sent last. It takes the focus from the target. */
  sentClientId?: string;
}

/** Returns the rows of a post's thread, loaded around the comment that has the focus. */
export function useThread(
  post: Post,
  { targetCommentId, sentClientId }: ThreadFocus,
) {
  const [anchorId, setAnchorId] = useState(targetCommentId);
  const [isTargetMissing, setIsTargetMissing] = useState(false);
  const query = useComments(post.id, anchorId);
  const entries = useOutboxEntries(commentSender, post.id);

  if (anchorId && isApiError(query.error, 'not_found')) {
    setIsTargetMissing(anchorId === targetCommentId);
    setAnchorId(undefined);
  }

  const lastComment = query.data?.at(-1);
  const isSentPastLoadedPages =
    query.hasNextPage && lastComment && lastComment.clientId === sentClientId;
  if (isSentPastLoadedPages && anchorId !== lastComment.id) {
    setAnchorId(lastComment.id);
  }

  const rows = useMemo(
    () => createThreadRows(query.data ?? [], entries, post.helpfulComment),
    [query.data, entries, post.helpfulComment],
  );
  const focusIndex = rows.findIndex(row =>
    sentClientId
      ? row.key === sentClientId
      : row.type === 'sent' && row.comment.id === targetCommentId,
  );

  return {
    query,
    rows,
    isTargetMissing,
    /** -1 until the focused row is loaded. */
    focusIndex: query.isPlaceholderData ? -1 : focusIndex,
    /** Changes whenever the list must scroll to `focusIndex` again. */
    focusKey: [anchorId, sentClientId].join(),
  };
}
