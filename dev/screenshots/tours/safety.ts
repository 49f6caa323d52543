import type { Tour } from '../scene';

export const SAFETY_TOURS: Tour[] = [
  {
    name: 'report',
    login: 'mei',
    scenes: [
      {
        name: 'sheet',
        async open(app) {
          await app.openTab('Requests');
          await app.press(
            'common:more',
            'safety:report.action',
            'safety:reasons.spam',
          );
        },
      },
      {
        name: 'hidden-members',
        screen: 'HiddenMembers',
        async open(app) {
          await app.press('safety:report.send');
          await app.openTab('Me');
          await app.press(
            'accounts:settings.title',
            'accounts:settings.hidden',
          );
        },
      },
    ],
  },
  {
    name: 'block',
    login: 'nusrat',
    scenes: [
      {
        name: 'sheet',
        async open(app) {
          await app.openTab('Requests');
          await app.press('common:more', 'safety:block.action');
        },
      },
      {
        name: 'blocked-members',
        screen: 'BlockedMembers',
        async open(app) {
          await app.press('safety:block.action');
          await app.openTab('Me');
          await app.press(
            'accounts:settings.title',
            'accounts:settings.blocked',
          );
        },
      },
      { name: 'unblock-sheet', open: app => app.press('safety:blocked.undo') },
    ],
  },
  {
    name: 'restricted',
    login: 'sola',
    scenes: [{ name: 'account', screen: 'RestrictedAccount' }],
  },
  {
    name: 'notice',
    login: 'emeka',
    scenes: [
      {
        name: 'outcome',
        screen: 'ModerationNotice',
        async open(app) {
          await app.pressText(app.getMessage('shell:notifications'));
          await app.press('notificationText:events.moderation_notice');
        },
      },
    ],
  },
  {
    name: 'penalty',
    login: 'victor',
    scenes: [
      {
        name: 'notice',
        screen: 'ModerationNotice',
        async open(app) {
          await app.pressText(app.getMessage('shell:notifications'));
          await app.press('notificationText:events.moderation_notice');
        },
      },
      { name: 'appeal-sheet', open: app => app.press('safety:appeal.action') },
    ],
  },
  {
    name: 'moderation',
    login: 'grace',
    scenes: [
      {
        name: 'queue',
        screen: 'ModerationQueue',
        async open(app) {
          await app.openTab('Me');
          await app.press('accounts:me.moderation');
        },
      },
      {
        name: 'filter-sheet',
        open: app => app.press('safety:queue.allReasons'),
      },
      {
        name: 'message-report',
        screen: 'ReportReview',
        async open(app) {
          await app.closeSheet();
          await app.pressText('Dapo');
        },
      },
      { name: 'member-record', open: app => app.scrollTo('end') },
      {
        name: 'dismiss-sheet',
        open: app => app.press('safety:actions.dismiss'),
      },
      {
        name: 'penalty-sheet',
        async open(app) {
          await app.closeSheet();
          await app.press('safety:review.takeAction', 'safety:actions.suspend');
        },
      },
    ],
  },
  {
    name: 'moderation-records',
    login: 'grace',
    scenes: [
      {
        name: 'profile-report',
        screen: 'ReportReview',
        async open(app) {
          await app.openTab('Me');
          await app.press('accounts:me.moderation');
          await app.pressText('Barrister Collins');
        },
      },
      {
        name: 'appeals',
        open: app => app.press('common:back', 'safety:appeals.title'),
      },
      {
        name: 'appeal',
        screen: 'ReportReview',
        open: app => app.pressText('Sola'),
      },
      {
        name: 'appeal-sheet',
        open: app => app.press('safety:review.outcomes.granted'),
      },
      {
        name: 'menu',
        async open(app) {
          await app.closeSheet();
          await app.press('common:back', 'common:more');
        },
      },
      {
        name: 'sanctions',
        screen: 'Sanctions',
        open: app => app.press('safety:sanctions.title'),
      },
      {
        name: 'log',
        screen: 'ModerationLog',
        open: app =>
          app.press('common:back', 'common:more', 'safety:log.title'),
      },
    ],
  },
  {
    name: 'moderation-selfies',
    login: 'grace',
    scenes: [
      {
        name: 'queue',
        screen: 'VerificationQueue',
        async open(app) {
          await app.openTab('Me');
          await app.press(
            'accounts:me.moderation',
            'safety:queue.verification',
          );
        },
      },
      {
        name: 'review',
        screen: 'VerificationReview',
        open: app => app.pressText('Yonas'),
      },
      {
        name: 'rejection-sheet',
        open: app => app.press('verification:review.reject'),
      },
    ],
  },
];
