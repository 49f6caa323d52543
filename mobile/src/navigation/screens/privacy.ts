import { DeleteAccountScreen } from '../../screens/privacy/DeleteAccountScreen';
import { ExportDataScreen } from '../../screens/privacy/ExportDataScreen';
import { LegalScreen } from '../../screens/privacy/LegalScreen';
import { PrivacyControlsScreen } from '../../screens/privacy/PrivacyControlsScreen';
import { defineScreen, type AreaNavigation } from '../areaNavigation';

export const privacyNavigation: AreaNavigation = {
  screens: [
    defineScreen('PrivacyControls', PrivacyControlsScreen),
    defineScreen('ExportData', ExportDataScreen, {
      gates: ['onboarding', 'restricted', 'member'],
      hasTabBar: false,
    }),
    defineScreen('DeleteAccount', DeleteAccountScreen, {
      gates: ['onboarding', 'restricted', 'member'],
      hasTabBar: false,
    }),
    defineScreen('Legal', LegalScreen, {
      gates: ['signedOut', 'onboarding', 'restricted', 'member'],
    }),
  ],
};
