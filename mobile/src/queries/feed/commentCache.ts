import type { PostComment } from '@homefolk/contract';
import type { QueryClient } from '@tanstack/react-query';
import { getRouteQueryKey } from '../routeQuery';
import { prependCachedItem, updateCachedPages } from '../updateCachedQueries';

/** Without `anchorId`, the key also matches every loaded range of the post's comments. */
export function getCommentsQueryKey(postId: string, anchorId?: string) {
  return getRouteQueryKey('posts', 'GET /posts/:id/comments', {
    params: { id: postId },
    query: anchorId ? { around: anchorId } : {},
  });
}

/** Adds or replaces `comment`. `useComments` sorts, so the page that holds it does not matter. */
export function cacheComment(
  queryClient: QueryClient,
  comment: PostComment,
): void {
  prependCachedItem(queryClient, getCommentsQueryKey(comment.postId), comment);
}

export function removeCachedComment(
  queryClient: QueryClient,
  postId: string,
  commentId: string,
): void {
  updateCachedPages<PostComment>(
    queryClient,
    getCommentsQueryKey(postId),
    comments => comments.filter(comment => comment.id !== commentId),
  );
}
