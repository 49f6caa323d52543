import { CountryUpdater } from '../../components/discovery/CountryUpdater';
import { DiscoverScreen } from '../../screens/discovery/DiscoverScreen';
import { LocationScreen } from '../../screens/discovery/LocationScreen';
import {
  defineScreen,
  type AreaNavigation,
  type TabDefinition,
} from '../areaNavigation';

export const discoverTab: TabDefinition = { component: DiscoverScreen };

export const discoveryNavigation: AreaNavigation = {
  screens: [defineScreen('Location', LocationScreen)],
  backgroundComponents: [CountryUpdater],
};
