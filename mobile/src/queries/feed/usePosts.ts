import type { FeedQuery } from '@homefolk/contract';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePagedRouteQuery, useRouteMutation, useRouteQuery } from '..';
import { isApiError } from '../../services/apiError';
import {
  findListedPost,
  removeListedPosts,
  replaceCachedPost,
} from './postCache';

const FEED_STALE_TIME_MS = 5 * MINUTE_MS;

export type FeedFilters = Omit<FeedQuery, 'cursor'>;

/** A refetch loads every cached page, so it is deferred until `isFocused` is true. */
export function useFeed(filters: FeedFilters, isFocused: boolean) {
  return usePagedRouteQuery(
    {
      resource: 'posts',
      route: 'GET /feed',
      input: { query: filters },
      isPersisted: !filters.q,
    },
    { enabled: isFocused, staleTime: FEED_STALE_TIME_MS },
  );
}

/** Starts from the copy in a cached list, so a post opens at once and offline. */
export function usePost(postId: string) {
  const queryClient = useQueryClient();
  const query = useRouteQuery(
    {
      resource: 'posts',
      route: 'GET /posts/:id',
      input: { params: { id: postId } },
    },
    { initialData: () => findListedPost(queryClient, postId), staleTime: 0 },
  );
  const isMissing = isApiError(query.error, 'not_found');

  useEffect(() => {
    if (isMissing) {
      removeListedPosts(queryClient, post => post.id === postId);
    }
  }, [isMissing, postId, queryClient]);

  return query;
}

export function useUpdatePost() {
  const queryClient = useQueryClient();
  return useRouteMutation('PATCH /posts/:id', {
    onSuccess: post => replaceCachedPost(queryClient, post),
    invalidates: ['posts'],
  });
}

export function useDeletePost() {
  const queryClient = useQueryClient();
  return useRouteMutation('DELETE /posts/:id', {
    onSuccess: (_response, { params }) =>
      removeListedPosts(queryClient, post => post.id === params.id),
  });
}
