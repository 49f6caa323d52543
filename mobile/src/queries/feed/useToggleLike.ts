import type { LikeState, Post } from '@homefolk/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '..';
import { updateCachedPost } from './postCache';

/** The member's latest choice for each post whose like is being sent. */
const pendingLikesByPostId = new Map<string, boolean>();

function applyLike(post: Post, isLiked: boolean): Post {
  const likeCount = post.likeCount - Number(post.isLiked) + Number(isLiked);
  return { ...post, isLiked, likeCount };
}

/**
 * Returns a function that toggles a like in the cache at once. One request per post is in flight,
 * and taps made meanwhile are merged into the next. A failure restores the confirmed state and rejects.
 */
export function useToggleLike() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function sendPendingLike({ id, isLiked, likeCount }: Post) {
    let confirmed: LikeState = { isLiked, likeCount };
    try {
      while (confirmed.isLiked !== pendingLikesByPostId.get(id)) {
        confirmed = await api.request(
          confirmed.isLiked ? 'DELETE /posts/:id/like' : 'PUT /posts/:id/like',
          { params: { id } },
        );
      }
    } finally {
      pendingLikesByPostId.delete(id);
      updateCachedPost(queryClient, id, post => ({ ...post, ...confirmed }));
    }
  }

  return async function toggleLike(post: Post): Promise<void> {
    const isSending = pendingLikesByPostId.has(post.id);
    const isLiked = !(pendingLikesByPostId.get(post.id) ?? post.isLiked);
    pendingLikesByPostId.set(post.id, isLiked);
    updateCachedPost(queryClient, post.id, cached =>
      applyLike(cached, isLiked),
    );
    if (!isSending) {
      await sendPendingLike(post);
    }
  };
}
