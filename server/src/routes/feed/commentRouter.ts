import { commentRoutes } from '@homefolk/contract';
import { createComment } from '../../services/feed/createComment';
import { listComments } from '../../services/feed/listComments';
import {
  deleteComment,
  updateComment,
} from '../../services/feed/updateComment';
import { defineResourceRouter } from '../resourceRouter';

export const commentRouter = defineResourceRouter(commentRoutes, {
  'GET /posts/:id/comments': ({ context, viewer, params, query }) =>
    listComments(context, viewer.id, params.id, query),
  'POST /posts/:id/comments': ({ context, viewer, params, body }) =>
    createComment(context, viewer.id, params.id, body),
  'PATCH /comments/:id': ({ context, viewer, params, body }) =>
    updateComment(context, viewer.id, params.id, body.text),
  'DELETE /comments/:id': ({ context, viewer, params }) =>
    deleteComment(context, viewer.id, params.id),
});
