import type { AreaNavigation } from '../areaNavigation';

export const verificationNavigation: AreaNavigation = { screens: [] };
