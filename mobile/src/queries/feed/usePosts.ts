import type { FeedQuery } from '@homefolk/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePagedRouteQuery, useRouteMutation, useRouteQuery } from '..';
import { isApiError } from '../../services/apiError';
import {
  findListedPost,
  removeListedPost,
  replaceCachedPost,
} from './postCache';

export type FeedFilters = Omit<FeedQuery, 'cursor'>;

export function useFeed(filters: FeedFilters) {
  return usePagedRouteQuery({
    resource: 'posts',
    route: 'GET /feed',
    input: { query: filters },
    isPersisted: !filters.q,
  });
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
      removeListedPost(queryClient, postId);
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
      removeListedPost(queryClient, params.id),
  });
}
