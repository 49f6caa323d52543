import type { NewPost } from '@homefolk/contract';
import type { OutboxSender } from '../outboxSender';
import { invalidateResources } from '../queryClient';
import { cacheComment } from './commentCache';
import { prependToFeeds, replaceCachedPost } from './postCache';

export const POST_QUEUE_KEY = 'posts';

export type PostPayload = Omit<NewPost, 'clientId' | 'mediaKeys'>;

/** The comment that a reply answers. */
export interface ReplyTarget {
  id: string;
  threadSeq: number;
  /** Absent from what version 1.0.0 stored. */
  authorId?: string;
  authorName: string;
  text: string;
}

export interface CommentPayload {
  postId: string;
  text: string;
  replyTarget: ReplyTarget | null;
}

export const postSender: OutboxSender<PostPayload> = {
  kind: 'post',
  async send(
    { clientId, payload, uploadedMedia },
    { api, queryClient, signal },
  ) {
    const mediaKeys = uploadedMedia.map(media => media.key);
    const post = await api.request('POST /posts', {
      body: { ...payload, clientId, mediaKeys },
      signal,
    });
    prependToFeeds(queryClient, post);
    invalidateResources(queryClient, ['posts']);
  },
};

/** Each post's comments have a queue of their own, keyed by the post's id. */
export const commentSender: OutboxSender<CommentPayload> = {
  kind: 'comment',
  async send({ clientId, payload }, { api, queryClient, signal }) {
    const params = { id: payload.postId };
    const comment = await api.request('POST /posts/:id/comments', {
      params,
      body: { clientId, text: payload.text, parentId: payload.replyTarget?.id },
      signal,
    });
    cacheComment(queryClient, comment);
    // A resend may have been counted already, so the count comes from the server.
    replaceCachedPost(
      queryClient,
      await api.request('GET /posts/:id', { params, signal }),
    );
  },
};

export const feedOutboxSenders: OutboxSender[] = [postSender, commentSender];
