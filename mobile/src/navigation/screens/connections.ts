import { useUnansweredCount } from '../../queries/connections/requests';
import { ConnectionsScreen } from '../../screens/connections/ConnectionsScreen';
import { ProfileScreen } from '../../screens/connections/ProfileScreen';
import { RequestsScreen } from '../../screens/connections/RequestsScreen';
import {
  defineScreen,
  type AreaNavigation,
  type TabDefinition,
} from '../areaNavigation';

export const requestsTab: TabDefinition = {
  component: RequestsScreen,
  useBadgeCount: useUnansweredCount,
};

export const connectionsNavigation: AreaNavigation = {
  screens: [
    defineScreen('Profile', ProfileScreen, { hasTabBar: false }),
    defineScreen('Connections', ConnectionsScreen),
  ],
};
