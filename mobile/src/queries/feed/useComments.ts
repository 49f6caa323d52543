import type {
  CommentPage,
  CommentQuery,
  PostComment,
} from '@homefolk/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useApi, useRouteMutation } from '..';
import {
  cacheComment,
  getCommentsQueryKey,
  removeCachedComment,
} from './commentCache';
import { replaceCachedPost } from './postCache';

/** A comment that the member has just sent can also arrive in a later page. */
function selectSortedComments({
  pages,
}: InfiniteData<CommentPage, CommentQuery>): PostComment[] {
  const comments = pages.flatMap(page => page.items);
  const commentsById = new Map(comments.map(comment => [comment.id, comment]));
  return [...commentsById.values()].sort(
    (first, second) =>
      first.threadSeq - second.threadSeq || first.seq - second.seq,
  );
}

/** Loads a post's comments from the first, or in both directions from `anchorId`. */
export function useComments(postId: string, anchorId: string | undefined) {
  const api = useApi();
  const initialPageParam: CommentQuery = { around: anchorId };
  return useInfiniteQuery({
    queryKey: getCommentsQueryKey(postId, anchorId),
    queryFn: ({ pageParam, signal }) =>
      api.request('GET /posts/:id/comments', {
        params: { id: postId },
        query: pageParam,
        signal,
      }),
    initialPageParam,
    getNextPageParam: ({ nextCursor }) =>
      nextCursor ? { cursor: nextCursor } : null,
    getPreviousPageParam: ({ previousCursor }) =>
      previousCursor ? { cursor: previousCursor } : null,
    select: selectSortedComments,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useUpdateComment() {
  const queryClient = useQueryClient();
  return useRouteMutation('PATCH /comments/:id', {
    onSuccess: comment => cacheComment(queryClient, comment),
    invalidates: ['posts'],
  });
}

export function useDeleteComment(postId: string) {
  const queryClient = useQueryClient();
  return useRouteMutation('DELETE /comments/:id', {
    onSuccess: (_response, { params }) =>
      removeCachedComment(queryClient, postId, params.id),
    invalidates: ['posts'],
  });
}

export function useSetHelpfulComment() {
  const queryClient = useQueryClient();
  return useRouteMutation('PUT /posts/:id/helpful-comment', {
    onSuccess: post => replaceCachedPost(queryClient, post),
  });
}
