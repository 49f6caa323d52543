import { RequestsScreen } from '../../screens/connections/RequestsScreen';
import type { AreaNavigation, TabDefinition } from '../areaNavigation';

export const requestsTab: TabDefinition = { component: RequestsScreen };

export const connectionsNavigation: AreaNavigation = { screens: [] };
