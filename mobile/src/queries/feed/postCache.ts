import type { Page, Post } from '@homefolk/contract';
import { FEED_SCOPES } from '@homefolk/contract/rules/feed';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getRouteQueryKey } from '../routeQuery';
import {
  prependCachedItem,
  removeCachedItems,
  updateCachedPages,
  updateCachedQueries,
} from '../updateCachedQueries';

const POST_LIST_ROUTES = [
  'GET /feed',
  'GET /meetups',
  'GET /saved-posts',
] as const;
const POST_LIST_KEYS = POST_LIST_ROUTES.map(route =>
  getRouteQueryKey('posts', route),
);

export function findListedPost(
  queryClient: QueryClient,
  postId: string,
): Post | undefined {
  return POST_LIST_KEYS.flatMap(queryKey =>
    queryClient.getQueriesData<InfiniteData<Page<Post>>>({ queryKey }),
  )
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(post => post.id === postId);
}

/** Applies `update`, which must be idempotent, to every cached copy of a post. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
): void {
  updateCachedQueries(
    queryClient,
    getRouteQueryKey('posts', 'GET /posts/:id', { params: { id: postId } }),
    update,
  );
  for (const queryKey of POST_LIST_KEYS) {
    updateCachedPages<Post>(queryClient, queryKey, posts =>
      posts.map(post => (post.id === postId ? update(post) : post)),
    );
  }
}

export function replaceCachedPost(queryClient: QueryClient, post: Post): void {
  updateCachedPost(queryClient, post.id, () => post);
}

export function removeListedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): void {
  for (const queryKey of POST_LIST_KEYS) {
    removeCachedItems(queryClient, queryKey, isRemoved);
  }
}

/** Shows a new post at the top of the feeds that have no topic, kind or search. */
export function prependToFeeds(queryClient: QueryClient, post: Post): void {
  for (const scope of FEED_SCOPES) {
    // A key matches partially, so each absent filter is named.
    const query = { scope, topic: undefined, kind: undefined, q: undefined };
    prependCachedItem(
      queryClient,
      getRouteQueryKey('posts', 'GET /feed', { query }),
      post,
    );
  }
}
