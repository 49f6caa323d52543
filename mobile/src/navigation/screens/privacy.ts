import type { AreaNavigation } from '../areaNavigation';

export const privacyNavigation: AreaNavigation = { screens: [] };
