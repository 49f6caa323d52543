import type { AreaNavigation } from '../areaNavigation';

export const notificationsNavigation: AreaNavigation = { screens: [] };
