import { ExcludedMembersScreen } from '../../screens/safety/ExcludedMembersScreen';
import { ModerationLogScreen } from '../../screens/safety/ModerationLogScreen';
import { ModerationNoticeScreen } from '../../screens/safety/ModerationNoticeScreen';
import { ModerationQueueScreen } from '../../screens/safety/ModerationQueueScreen';
import { ReportReviewScreen } from '../../screens/safety/ReportReviewScreen';
import { RestrictedAccountScreen } from '../../screens/safety/RestrictedAccountScreen';
import { SanctionsScreen } from '../../screens/safety/SanctionsScreen';
import { defineScreen, type AreaNavigation } from '../areaNavigation';

export const safetyNavigation: AreaNavigation = {
  screens: [
    defineScreen('RestrictedAccount', RestrictedAccountScreen, {
      gates: ['restricted'],
    }),
    defineScreen('BlockedMembers', ExcludedMembersScreen),
    defineScreen('HiddenMembers', ExcludedMembersScreen),
    defineScreen('ModerationNotice', ModerationNoticeScreen, {
      getId: ({ params }) => params.noticeId,
    }),
    defineScreen('ModerationQueue', ModerationQueueScreen),
    defineScreen('ReportReview', ReportReviewScreen, { hasTabBar: false }),
    defineScreen('Sanctions', SanctionsScreen),
    defineScreen('ModerationLog', ModerationLogScreen),
  ],
};
