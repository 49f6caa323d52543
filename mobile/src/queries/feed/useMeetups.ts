import type { Post } from '@homefolk/contract';
import type { GuestStatus, MeetupScope } from '@homefolk/contract/rules/feed';
import { useQueryClient } from '@tanstack/react-query';
import { usePagedRouteQuery, useRouteMutation } from '..';
import { replaceCachedPost, updateCachedPost } from './postCache';

export function useMeetups(scope: MeetupScope) {
  return usePagedRouteQuery({
    resource: 'posts',
    route: 'GET /meetups',
    input: { query: { scope } },
    isPersisted: true,
  });
}

export function useGuests(postId: string, status: GuestStatus) {
  return usePagedRouteQuery(
    {
      resource: 'posts',
      route: 'GET /posts/:id/guests',
      input: { params: { id: postId }, query: { status } },
    },
    { staleTime: 0 },
  );
}

/** A change to a meetup also moves it between lists, and its guests between statuses. */
function useMeetupMutationOptions() {
  const queryClient = useQueryClient();
  return {
    onSuccess: (post: Post) => replaceCachedPost(queryClient, post),
    invalidates: ['posts'],
  } as const;
}

export function useJoinMeetup() {
  return useRouteMutation('PUT /posts/:id/going', useMeetupMutationOptions());
}

export function useCancelMeetup() {
  return useRouteMutation('POST /posts/:id/cancel', useMeetupMutationOptions());
}

export function useSetGuestStatus() {
  return useRouteMutation(
    'PUT /posts/:id/guests/:userId',
    useMeetupMutationOptions(),
  );
}

export function useLeaveMeetup() {
  const queryClient = useQueryClient();
  return useRouteMutation('DELETE /posts/:id/going', {
    onSuccess: (_response, { params }) =>
      updateCachedPost(queryClient, params.id, post => ({
        ...post,
        meetup: post.meetup && {
          ...post.meetup,
          viewerStatus: null,
          place: null,
        },
      })),
    invalidates: ['posts'],
  });
}
