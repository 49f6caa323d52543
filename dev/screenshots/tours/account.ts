import type { Tour } from '../scene';

export const ACCOUNT_TOURS: Tour[] = [
  {
    name: 'me',
    login: 'amara',
    scenes: [
      { name: 'overview', screen: 'Me', open: app => app.openTab('Me') },
      {
        name: 'edit-profile',
        screen: 'EditProfile',
        open: app =>
          app.pressText(app.getMessage('accounts:editProfile.title')),
      },
      {
        name: 'photo-menu',
        open: app => app.press('accounts:photos.numbered'),
      },
      {
        name: 'edit-profile-end',
        async open(app) {
          await app.closeSheet();
          await app.fillField('accounts:form.profession', 'Senior nurse');
          await app.scrollTo('end');
        },
      },
      { name: 'discard-sheet', open: app => app.press('common:back') },
      {
        name: 'location',
        screen: 'Location',
        open: app => app.press('common:discard', 'accounts:me.location'),
      },
      {
        name: 'appearance-sheet',
        open: app => app.press('common:back', 'accounts:appearance.title'),
      },
      {
        name: 'sign-out-sheet',
        async open(app) {
          await app.closeSheet();
          await app.press('accounts:signOut.action');
        },
      },
    ],
  },
  {
    name: 'settings',
    login: 'amara',
    scenes: [
      {
        name: 'overview',
        screen: 'Settings',
        async open(app) {
          await app.openTab('Me');
          await app.press('accounts:settings.title');
        },
      },
      {
        name: 'sign-in-methods',
        screen: 'SignInMethods',
        open: app => app.press('accounts:identities.title'),
      },
      {
        name: 'privacy-controls',
        screen: 'PrivacyControls',
        open: app =>
          app.press('common:back', 'accounts:settings.privacyControls'),
      },
      {
        name: 'export',
        screen: 'ExportData',
        open: app => app.press('common:back', 'accounts:settings.export'),
      },
      {
        name: 'privacy-notice',
        screen: 'Legal',
        open: app => app.press('common:back', 'legal:titles.privacy'),
      },
      {
        name: 'child-safety',
        screen: 'Legal',
        open: app => app.press('common:back', 'legal:titles.child_safety'),
      },
      {
        name: 'contact',
        screen: 'Legal',
        open: app => app.press('common:back', 'legal:titles.contact'),
      },
      {
        name: 'about',
        screen: 'About',
        open: app => app.press('common:back', 'accounts:about.title'),
      },
      {
        name: 'delete-account',
        screen: 'DeleteAccount',
        open: app =>
          app.press('common:back', 'accounts:settings.deleteAccount'),
      },
    ],
  },
  {
    name: 'security',
    login: 'taras',
    scenes: [
      {
        name: 'devices',
        screen: 'Devices',
        async open(app) {
          await app.signInOnAnotherPhone('taras@homefolk.example');
          await app.openTab('Me');
          await app.press('accounts:settings.title', 'accounts:devices.title');
        },
      },
      {
        name: 'sign-out-sheet',
        open: app => app.press('accounts:devices.signOutOthers'),
      },
      {
        name: 'two-methods',
        async open(app) {
          await app.closeSheet();
          await app.press(
            'common:back',
            'accounts:identities.title',
            'accounts:methods.email',
          );
          await app.fillField(
            'accounts:methods.email',
            'work@homefolk.example',
          );
          await app.press('accounts:address.sendCode');
          await app.waitForMessage('accounts:code.title');
          await app.fillSignInCode('work@homefolk.example');
          await app.waitForMessage('accounts:identities.addSection');
        },
      },
      {
        name: 'removal-sheet',
        open: app => app.press('accounts:identities.remove'),
      },
    ],
  },
  {
    name: 'new-photo',
    login: 'kemi',
    scenes: [
      {
        name: 'badge-loss-sheet',
        async open(app) {
          await app.openTab('Me');
          await app.pressText(app.getMessage('accounts:editProfile.title'));
          await app.press(
            'accounts:photos.numbered',
            'common:remove',
            'accounts:photos.add',
          );
          await app.choosePhoto();
          await app.waitForMessage('accounts:photos.main');
          await app.press('common:save');
          await app.waitForMessage('accounts:editProfile.badgeLossTitle');
        },
      },
    ],
  },
  {
    name: 'premium',
    login: 'olena',
    scenes: [
      {
        name: 'filters',
        async open(app) {
          await app.press('discovery:filters.title');
          await app.scrollTo('end');
        },
      },
      {
        name: 'me',
        screen: 'Me',
        async open(app) {
          await app.closeSheet();
          await app.openTab('Me');
        },
      },
      {
        name: 'boost',
        screen: 'Boost',
        open: app => app.press('accounts:me.boost'),
      },
      {
        name: 'subscription',
        screen: 'Upgrade',
        open: app =>
          app.press(
            'common:back',
            'accounts:settings.title',
            'accounts:settings.subscription',
          ),
      },
    ],
  },
  {
    name: 'paused',
    login: 'camila',
    scenes: [
      {
        name: 'controls',
        screen: 'PrivacyControls',
        async open(app) {
          await app.openTab('Me');
          await app.press(
            'accounts:settings.title',
            'accounts:settings.privacyControls',
            'privacy:controls.pause',
          );
        },
      },
      {
        name: 'discover',
        screen: 'Discover',
        open: app => app.openTab('Discover'),
      },
    ],
  },
  {
    name: 'verification',
    login: 'ngozi',
    scenes: [
      {
        name: 'start',
        screen: 'Verification',
        async open(app) {
          await app.openTab('Me');
          await app.press('accounts:me.verify');
        },
      },
      {
        name: 'permission-sheet',
        async open(app) {
          await app.updateSimulation({ cameraPermission: 'denied' });
          await app.press('verification:start');
        },
      },
      {
        name: 'camera',
        screen: 'Selfie',
        async open(app) {
          await app.closeSheet();
          await app.updateSimulation({ cameraPermission: 'granted' });
          await app.press('verification:start');
        },
      },
      {
        name: 'confirmation',
        async open(app) {
          await app.press('verification:selfie.capture');
          await app.waitForMessage('verification:selfie.send');
        },
      },
      {
        name: 'pending',
        screen: 'Verification',
        async open(app) {
          await app.press('verification:selfie.send');
          await app.waitForMessage('verification:statusTitles.pending');
        },
      },
    ],
  },
];
