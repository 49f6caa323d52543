import type { Tour } from '../scene';

export const SIGN_UP_TOURS: Tour[] = [
  {
    name: 'signed-out',
    scenes: [
      { name: 'welcome', screen: 'Welcome' },
      {
        name: 'language-sheet',
        open: app => app.press('accounts:welcome.currentLanguage'),
      },
      {
        name: 'terms',
        screen: 'Legal',
        async open(app) {
          await app.closeSheet();
          await app.press('accounts:welcome.terms');
        },
      },
      {
        name: 'phone',
        screen: 'CodeAddress',
        open: app =>
          app.press('common:back', 'accounts:welcome.continueWith.phone'),
      },
    ],
  },
  {
    name: 'sign-up',
    scenes: [
      {
        name: 'email',
        screen: 'CodeAddress',
        async open(app) {
          await app.press('accounts:welcome.continueWith.email');
          await app.fillField('accounts:methods.email', 'ada@homefolk.example');
        },
      },
      {
        name: 'code',
        screen: 'Code',
        open: app => app.press('accounts:address.sendCode'),
      },
      {
        name: 'person',
        screen: 'Onboarding',
        open: app => app.fillSignInCode('ada@homefolk.example'),
      },
      { name: 'person-errors', open: app => app.press('common:continue') },
      {
        name: 'country-sheet',
        async open(app) {
          await app.fillField('accounts:form.firstName', 'Ada');
          await app.fillField('accounts:form.dateParts.day', '14');
          await app.fillField('accounts:form.dateParts.month', '3');
          await app.fillField('accounts:form.dateParts.year', '1995');
          await app.press(
            'accounts:onboarding.acceptTerms',
            'common:continue',
            'discovery:pickers.chooseCountry',
          );
        },
      },
      {
        name: 'home',
        screen: 'Onboarding',
        async open(app) {
          await app.fillField('discovery:pickers.searchCountries', 'Nigeria');
          await app.pressText('🇳🇬');
          await app.press('accounts:onboarding.consentToShowHome');
        },
      },
      {
        name: 'interests',
        screen: 'Onboarding',
        async open(app) {
          await app.press('common:continue', 'discovery:lookingFor.friends');
          await app.page.getByRole('checkbox').first().check();
        },
      },
      {
        name: 'photo-sheet',
        open: app => app.press('common:continue', 'accounts:photos.add'),
      },
      {
        name: 'photos',
        screen: 'Onboarding',
        async open(app) {
          await app.choosePhoto();
          await app.waitForMessage('accounts:photos.main');
        },
      },
      {
        name: 'location',
        screen: 'Onboarding',
        open: app => app.press('common:continue'),
      },
      {
        name: 'city-sheet',
        async open(app) {
          await app.press('discovery:location.chooseCity');
          await app.fillField('discovery:cityPicker.search', 'Manch');
        },
      },
      {
        name: 'map-sheet',
        open: app => app.press('discovery:cityPicker.showMap'),
      },
    ],
  },
  {
    name: 'first-day',
    login: 'sione',
    scenes: [
      { name: 'discover', screen: 'Discover' },
      {
        name: 'open-groups',
        screen: 'OpenGroups',
        open: app => app.press('discovery:firstDay.groups'),
      },
      { name: 'feed', screen: 'Feed', open: app => app.openTab('Feed') },
      {
        name: 'meetups',
        screen: 'Meetups',
        open: app => app.press('feed:meetups.title'),
      },
      {
        name: 'saved-posts',
        screen: 'SavedPosts',
        open: app => app.press('common:back', 'feed:saved.title'),
      },
      {
        name: 'requests',
        screen: 'Requests',
        open: app => app.openTab('Requests'),
      },
      {
        name: 'connections',
        screen: 'Connections',
        open: app => app.press('connections:list.title'),
      },
      { name: 'chats', screen: 'Chats', open: app => app.openTab('Chats') },
      {
        name: 'notifications',
        screen: 'Notifications',
        open: app => app.press('shell:notifications'),
      },
      {
        name: 'blocked-members',
        screen: 'BlockedMembers',
        async open(app) {
          await app.openTab('Me');
          await app.press(
            'accounts:settings.title',
            'accounts:settings.blocked',
          );
        },
      },
      {
        name: 'hidden-members',
        screen: 'HiddenMembers',
        open: app => app.press('common:back', 'accounts:settings.hidden'),
      },
      {
        name: 'load-error',
        screen: 'Devices',
        async open(app) {
          await app.refuseRequests('/me/sessions');
          await app.press('common:back', 'accounts:devices.title');
        },
      },
      {
        name: 'offline',
        screen: 'SignInMethods',
        async open(app) {
          await app.goOffline();
          await app.press('common:back', 'accounts:identities.title');
        },
      },
    ],
  },
];
