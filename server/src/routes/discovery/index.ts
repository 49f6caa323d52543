import { discoverRouter } from './discoverRouter';
import { filterRouter } from './filterRouter';
import { locationRouter } from './locationRouter';

export const discoveryRouters = [discoverRouter, filterRouter, locationRouter];
