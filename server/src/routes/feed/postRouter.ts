import { postRoutes } from '@homefolk/contract';
import { createPost } from '../../services/feed/createPost';
import { deletePost } from '../../services/feed/deletePost';
import { setHelpfulComment } from '../../services/feed/helpfulComment';
import { likePost, unlikePost } from '../../services/feed/likes';
import { listFeed } from '../../services/feed/listFeed';
import { getPost } from '../../services/feed/postRows';
import { updatePost } from '../../services/feed/updatePost';
import { defineResourceRouter } from '../resourceRouter';

export const postRouter = defineResourceRouter(postRoutes, {
  'GET /feed': ({ context, viewer, query }) =>
    listFeed(context, viewer.id, query),
  'POST /posts': ({ context, viewer, body }) =>
    createPost(context, viewer.id, body),
  'GET /posts/:id': ({ context, viewer, params }) =>
    getPost(context, viewer.id, params.id),
  'PATCH /posts/:id': ({ context, viewer, params, body }) =>
    updatePost(context, viewer.id, params.id, body),
  'DELETE /posts/:id': ({ context, viewer, params }) =>
    deletePost(context, viewer.id, params.id),
  'PUT /posts/:id/helpful-comment': ({ context, viewer, params, body }) =>
    setHelpfulComment(context, viewer.id, params.id, body.commentId),
  'PUT /posts/:id/like': ({ context, viewer, params }) =>
    likePost(context, viewer.id, params.id),
  'DELETE /posts/:id/like': ({ context, viewer, params }) =>
    unlikePost(context, viewer.id, params.id),
});
