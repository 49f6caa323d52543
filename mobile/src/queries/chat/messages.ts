import type { Message } from '@homefolk/contract';
import { useQueryClient, type MutationKey } from '@tanstack/react-query';
import { usePagedRouteQuery, useRouteMutation } from '..';
import { cacheMessage } from './timeline';

type MessageRoute =
  | 'PATCH /messages/:id'
  | 'PUT /messages/:id/reaction'
  | 'PUT /messages/:id/vote'
  | 'POST /messages/:id/close-poll';

/** Calls a route that responds with the changed message, and caches that message. */
export function useMessageMutation<Route extends MessageRoute>(
  route: Route,
  onError: (error: Error) => void,
  mutationKey?: MutationKey,
) {
  const queryClient = useQueryClient();
  return useRouteMutation(route, {
    mutationKey,
    // Quick successive reactions or votes must reach the server in order.
    scope: { id: route },
    onSuccess: (message: Message) => cacheMessage(queryClient, message),
    onError,
  });
}

export function useMessageSearch(channelId: string, q: string) {
  return usePagedRouteQuery(
    {
      resource: 'messages',
      route: 'GET /channels/:id/search',
      input: { params: { id: channelId }, query: { q } },
    },
    { enabled: q !== '', staleTime: 0 },
  );
}

export function useSharedMedia(channelId: string) {
  return usePagedRouteQuery(
    {
      resource: 'messages',
      route: 'GET /channels/:id/media',
      input: { params: { id: channelId } },
    },
    { staleTime: 0 },
  );
}

export function getMessageId(message: Message): string {
  return message.id;
}
