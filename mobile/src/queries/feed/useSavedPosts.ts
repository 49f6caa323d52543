import type { Post } from '@homefolk/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getRouteQueryKey, useApi, usePagedRouteQuery } from '..';
import { updateCachedPost } from './postCache';

export function useSavedPosts() {
  return usePagedRouteQuery({
    resource: 'posts',
    route: 'GET /saved-posts',
    input: { query: {} },
    isPersisted: true,
  });
}

/** Saves the post that it is given, or unsaves it if it is saved. */
export function useToggleSaved() {
  const api = useApi();
  const queryClient = useQueryClient();
  const setIsSaved = (postId: string, isSaved: boolean) =>
    updateCachedPost(queryClient, postId, post => ({ ...post, isSaved }));

  return useMutation({
    mutationFn: ({ id, isSaved }: Post) =>
      api.request(
        isSaved ? 'DELETE /saved-posts/:id' : 'PUT /saved-posts/:id',
        { params: { id } },
      ),
    onMutate: post => setIsSaved(post.id, !post.isSaved),
    onError: (_error, post) => setIsSaved(post.id, post.isSaved),
    onSuccess: () => {
      void queryClient.invalidateQueries({
        queryKey: getRouteQueryKey('posts', 'GET /saved-posts'),
      });
    },
  });
}
