import type { Message } from '@homefolk/contract';
import {
  mergeAdjacentPage,
  mergeMessages,
} from '@homefolk/contract/rules/messageMerge';
import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  getTimelineOptions,
  subscribeToMessages,
  type Timeline,
  type TimelineAnchor,
} from './timeline';

type Direction = 'older' | 'newer';

function getEdgeSeq(timeline: Timeline | undefined, direction: Direction) {
  return timeline?.items.at(direction === 'older' ? 0 : -1)?.seq;
}

/** Extends a timeline by one page at a time in `direction`. */
export function useTimelinePaging(
  channelId: string,
  anchor: TimelineAnchor,
  direction: Direction,
) {
  const { api, socket, queryClient } = useRuntime();
  const { queryKey } = getTimelineOptions(api, channelId, anchor);

  async function extendTimeline() {
    const edgeSeq = getEdgeSeq(queryClient.getQueryData(queryKey), direction);
    const liveMessages: Message[] = [];
    const unsubscribe = subscribeToMessages(socket, message =>
      liveMessages.push(message),
    );
    const page = await api
      .request('GET /channels/:id/messages', {
        params: { id: channelId },
        query:
          direction === 'older'
            ? { beforeSeq: edgeSeq }
            : { afterSeq: edgeSeq },
      })
      .finally(unsubscribe);

    queryClient.setQueryData(queryKey, timeline => {
      // If a refetch replaced the timeline, `page` is no longer adjacent to it.
      if (!timeline || getEdgeSeq(timeline, direction) !== edgeSeq) {
        return timeline;
      }
      const extended = mergeAdjacentPage(timeline, page, direction);
      return { ...timeline, ...mergeMessages(extended, liveMessages) };
    });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: extendTimeline,
  });
  return {
    error,
    loadPage() {
      if (!isPending) {
        mutate();
      }
    },
  };
}

export type TimelinePaging = ReturnType<typeof useTimelinePaging>;
