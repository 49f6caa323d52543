import type {
  Channel,
  ConnectionRequest,
  DiscoverCard,
  PostComment,
} from '@homefolk/contract';
import { VISIBILITY_RESOURCES } from '@homefolk/contract/rules/safety';
import type { QueryClient } from '@tanstack/react-query';
import { getRouteQueryKey } from '..';
import type { Runtime } from '../../runtime/createRuntime';
import { CHANNEL_LIST_KEY } from '../chat/channelCache';
import { clearMessageReplyDrafts } from '../chat/drafts';
import { removeSenderMessages } from '../chat/timeline';
import { clearCommentReplyDrafts } from '../feed/drafts';
import { removeListedPosts } from '../feed/postCache';
import { removeCachedItems } from '../updateCachedQueries';

/** A query that is not in use is not refetched, so it would show the member again, also offline. */
function removeInactiveQueries(
  queryClient: QueryClient,
  memberId: string,
): void {
  for (const resource of VISIBILITY_RESOURCES) {
    queryClient.removeQueries({
      queryKey: [resource],
      type: 'inactive',
      predicate: ({ state }) =>
        JSON.stringify(state.data ?? null).includes(memberId),
    });
  }
}

/** Removes a blocked or reported member's content from the cache and the drafts, without waiting for a refetch. */
export function evictMember(
  { queryClient, store }: Runtime,
  memberId: string,
): void {
  clearMessageReplyDrafts(store, memberId);
  clearCommentReplyDrafts(store, memberId);
  removeSenderMessages(queryClient, memberId);
  removeListedPosts(queryClient, post => post.authorId === memberId);
  removeCachedItems<PostComment>(
    queryClient,
    getRouteQueryKey('posts', 'GET /posts/:id/comments'),
    comment => comment.authorId === memberId,
  );
  removeCachedItems<DiscoverCard>(
    queryClient,
    getRouteQueryKey('discover', 'GET /discover'),
    card => card.id === memberId,
  );
  removeCachedItems<ConnectionRequest>(
    queryClient,
    getRouteQueryKey('requests', 'GET /requests/incoming'),
    request => request.member?.id === memberId,
  );
  removeCachedItems<Channel>(
    queryClient,
    CHANNEL_LIST_KEY,
    channel => channel.peer?.id === memberId,
  );
  removeInactiveQueries(queryClient, memberId);
}
