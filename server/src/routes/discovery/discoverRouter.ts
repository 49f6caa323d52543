import { discoverRoutes } from '@homefolk/contract';
import {
  findWiderDistance,
  listDiscoverCards,
} from '../../services/discovery/discover';
import { defineResourceRouter } from '../resourceRouter';

export const discoverRouter = defineResourceRouter(discoverRoutes, {
  'GET /discover': ({ context, viewer, query }) =>
    listDiscoverCards(context, viewer, query.cursor),
  'GET /discover/wider-distance': async ({ context, viewer }) => ({
    maxDistanceKm: await findWiderDistance(context, viewer),
  }),
});
