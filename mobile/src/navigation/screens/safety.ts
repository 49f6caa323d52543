import { RestrictedAccountScreen } from '../../screens/safety/RestrictedAccountScreen';
import { defineScreen, type AreaNavigation } from '../areaNavigation';

export const safetyNavigation: AreaNavigation = {
  screens: [
    defineScreen('RestrictedAccount', RestrictedAccountScreen, {
      gates: ['restricted'],
    }),
  ],
};
