import { FeedScreen } from '../../screens/feed/FeedScreen';
import type { AreaNavigation, TabDefinition } from '../areaNavigation';

export const feedTab: TabDefinition = { component: FeedScreen };

export const feedNavigation: AreaNavigation = { screens: [] };
