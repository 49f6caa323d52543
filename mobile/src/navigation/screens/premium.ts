import type { AreaNavigation } from '../areaNavigation';

export const premiumNavigation: AreaNavigation = { screens: [] };
