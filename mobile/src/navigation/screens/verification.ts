import { SelfieScreen } from '../../screens/verification/SelfieScreen';
import { VerificationQueueScreen } from '../../screens/verification/VerificationQueueScreen';
import { VerificationReviewScreen } from '../../screens/verification/VerificationReviewScreen';
import { VerificationScreen } from '../../screens/verification/VerificationScreen';
import { defineScreen, type AreaNavigation } from '../areaNavigation';

export const verificationNavigation: AreaNavigation = {
  screens: [
    defineScreen('Verification', VerificationScreen),
    defineScreen('Selfie', SelfieScreen, { hasTabBar: false }),
    defineScreen('VerificationQueue', VerificationQueueScreen),
    defineScreen('VerificationReview', VerificationReviewScreen, {
      hasTabBar: false,
    }),
  ],
};
