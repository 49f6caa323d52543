import type { AreaNavigation } from '../areaNavigation';

export const groupsNavigation: AreaNavigation = { screens: [] };
