import { savedPostRoutes } from '@homefolk/contract';
import {
  listSavedPosts,
  savePost,
  unsavePost,
} from '../../services/feed/savedPosts';
import { defineResourceRouter } from '../resourceRouter';

export const savedPostRouter = defineResourceRouter(savedPostRoutes, {
  'GET /saved-posts': ({ context, viewer, query }) =>
    listSavedPosts(context, viewer.id, query),
  'PUT /saved-posts/:id': ({ context, viewer, params }) =>
    savePost(context, viewer.id, params.id),
  'DELETE /saved-posts/:id': ({ context, viewer, params }) =>
    unsavePost(context, viewer.id, params.id),
});
