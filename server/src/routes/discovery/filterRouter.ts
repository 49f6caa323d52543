import { filterRoutes } from '@homefolk/contract';
import { getFilters, updateFilters } from '../../services/discovery/filters';
import { defineResourceRouter } from '../resourceRouter';

export const filterRouter = defineResourceRouter(filterRoutes, {
  'GET /me/filters': ({ context, viewer }) => getFilters(context, viewer.id),
  'PATCH /me/filters': ({ context, viewer, body }) =>
    updateFilters(context, viewer, body),
});
