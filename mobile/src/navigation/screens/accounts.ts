import { MeScreen } from '../../screens/accounts/MeScreen';
import { OnboardingScreen } from '../../screens/accounts/OnboardingScreen';
import { WelcomeScreen } from '../../screens/accounts/WelcomeScreen';
import {
  defineScreen,
  type AreaNavigation,
  type TabDefinition,
} from '../areaNavigation';

export const meTab: TabDefinition = { component: MeScreen };

export const accountsNavigation: AreaNavigation = {
  screens: [
    defineScreen('Welcome', WelcomeScreen, { gates: ['signedOut'] }),
    defineScreen('Onboarding', OnboardingScreen, { gates: ['onboarding'] }),
  ],
};
