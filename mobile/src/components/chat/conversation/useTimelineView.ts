import { SECOND_MS } from '@homefolk/contract/rules/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import {
  getTimelineOptions,
  trimTimeline,
  type TimelineAnchor,
} from '../../../queries/chat/timeline';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ApiError } from '../../../services/apiError';
import { useToast } from '../../ui';

const HIGHLIGHT_DURATION_MS = 3 * SECOND_MS;

export type JumpTarget =
  | { kind: 'newest' }
  | { kind: 'unread'; readSeq: number }
  | { kind: 'message'; messageId: string };

export interface TimelineView {
  anchor: TimelineAnchor;
  /** Null until the first jump. */
  target: JumpTarget | null;
  jumpCount: number;
}

/** Chooses which range of a channel's messages is shown, and loads another range for a jump. */
export function useTimelineView(channelId: string) {
  const { api, queryClient } = useRuntime();
  const { showError } = useToast();
  const [view, setView] = useState<TimelineView>({
    anchor: null,
    target: null,
    jumpCount: 0,
  });
  const [highlightedId, setHighlightedId] = useState<string>();
  const getOptions = (anchor: TimelineAnchor) =>
    getTimelineOptions(api, channelId, anchor);
  const query = useQuery(getOptions(view.anchor));

  function findMessage(anchor: TimelineAnchor, messageId: string) {
    const timeline = queryClient.getQueryData(getOptions(anchor).queryKey);
    return timeline?.items.find(({ id }) => id === messageId);
  }

  async function loadTimeline(anchor: TimelineAnchor) {
    // Offline, a jump fails at once rather than happening after a later reconnect.
    await queryClient.fetchQuery({
      ...getOptions(anchor),
      networkMode: 'always',
    });
    return anchor;
  }

  async function resolveAnchor(target: JumpTarget): Promise<TimelineAnchor> {
    if (target.kind === 'newest') {
      return null;
    }
    if (target.kind === 'unread') {
      return loadTimeline({ afterSeq: target.readSeq });
    }
    const { messageId } = target;
    const anchor = findMessage(view.anchor, messageId)
      ? view.anchor
      : await loadTimeline({ around: messageId });
    if (findMessage(anchor, messageId)?.deleted) {
      throw new ApiError({
        code: 'not_found',
        message: `Message ${messageId} is deleted`,
      });
    }
    return anchor;
  }

  const { mutate, isPending: isJumping } = useMutation({
    mutationFn: resolveAnchor,
  });

  // Callbacks passed to `mutate` run only for the latest call, so a slow jump cannot undo a later one.
  const jumpTo = useCallback(
    (target: JumpTarget) =>
      mutate(target, {
        onSuccess(anchor) {
          setView(({ jumpCount }) => ({
            anchor,
            target,
            jumpCount: jumpCount + 1,
          }));
          setHighlightedId(
            target.kind === 'message' ? target.messageId : undefined,
          );
        },
        onError: showError,
      }),
    [mutate, showError],
  );

  useEffect(() => {
    if (!highlightedId) {
      return;
    }
    const timer = setTimeout(
      () => setHighlightedId(undefined),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [highlightedId, view]);

  // The newest timeline stays cached, so its older pages are released when the conversation closes.
  useEffect(
    () => () => {
      const { queryKey } = getTimelineOptions(api, channelId, null);
      queryClient.setQueryData(
        queryKey,
        timeline => timeline && trimTimeline(timeline),
      );
    },
    [api, queryClient, channelId],
  );

  return { query, view, highlightedId, isJumping, jumpTo };
}
