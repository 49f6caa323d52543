import { discoverRoutes } from './discover';
import { filterRoutes } from './filters';
import { locationRoutes } from './location';

export * from './curatedTags';
export * from './discover';
export * from './filters';
export * from './location';
export * from './locationInput';
export * from './referenceData';

export const discoveryRoutes = {
  ...discoverRoutes,
  ...filterRoutes,
  ...locationRoutes,
};
