import { LocaleSync } from '../../components/accounts/LocaleSync';
import { AboutScreen } from '../../screens/accounts/AboutScreen';
import { CodeAddressScreen } from '../../screens/accounts/CodeAddressScreen';
import { CodeScreen } from '../../screens/accounts/CodeScreen';
import { DevicesScreen } from '../../screens/accounts/DevicesScreen';
import { EditProfileScreen } from '../../screens/accounts/EditProfileScreen';
import { MeScreen } from '../../screens/accounts/MeScreen';
import { OnboardingScreen } from '../../screens/accounts/OnboardingScreen';
import { SettingsScreen } from '../../screens/accounts/SettingsScreen';
import { SignInMethodsScreen } from '../../screens/accounts/SignInMethodsScreen';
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
    defineScreen('CodeAddress', CodeAddressScreen, {
      gates: ['signedOut', 'member'],
      hasTabBar: false,
    }),
    defineScreen('Code', CodeScreen, {
      gates: ['signedOut', 'member'],
      hasTabBar: false,
    }),
    defineScreen('Onboarding', OnboardingScreen, {
      gates: ['onboarding'],
      getId: ({ params }) => String(params?.stepIndex),
    }),
    defineScreen('EditProfile', EditProfileScreen, { hasTabBar: false }),
    defineScreen('Settings', SettingsScreen),
    defineScreen('SignInMethods', SignInMethodsScreen),
    defineScreen('Devices', DevicesScreen),
    defineScreen('About', AboutScreen),
  ],
  backgroundComponents: [LocaleSync],
};
