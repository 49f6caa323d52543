import { DiscoverScreen } from '../../screens/discovery/DiscoverScreen';
import type { AreaNavigation, TabDefinition } from '../areaNavigation';

export const discoverTab: TabDefinition = { component: DiscoverScreen };

export const discoveryNavigation: AreaNavigation = { screens: [] };
