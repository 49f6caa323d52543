import { BoostScreen } from '../../screens/premium/BoostScreen';
import { UpgradeScreen } from '../../screens/premium/UpgradeScreen';
import { defineScreen, type AreaNavigation } from '../areaNavigation';

export const premiumNavigation: AreaNavigation = {
  screens: [
    defineScreen('Upgrade', UpgradeScreen, { hasTabBar: false }),
    defineScreen('Boost', BoostScreen),
  ],
};
