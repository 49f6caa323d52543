import { defineRoutes } from '../../routeDefinition';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../schemas/common';
import { postSchema } from './postSchema';

export const savedPostRoutes = defineRoutes({
  'GET /saved-posts': {
    summary: "The caller's saved posts, most recently saved first",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(postSchema),
  },
  'PUT /saved-posts/:id': {
    summary: 'Save a post',
    access: 'member',
    params: idParamsSchema,
  },
  'DELETE /saved-posts/:id': {
    summary: 'Remove a post from the saved list',
    access: 'member',
    params: idParamsSchema,
  },
});
