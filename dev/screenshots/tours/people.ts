import type { Tour } from '../scene';

export const PEOPLE_TOURS: Tour[] = [
  {
    name: 'discover',
    login: 'amara',
    scenes: [
      { name: 'grid', screen: 'Discover' },
      {
        name: 'distance-sheet',
        open: app => app.press('discovery:distance.within'),
      },
      {
        name: 'filter-sheet',
        async open(app) {
          await app.closeSheet();
          await app.press('discovery:filters.title');
        },
      },
      { name: 'locked-filters', open: app => app.scrollTo('end') },
      {
        name: 'upgrade',
        screen: 'Upgrade',
        open: app => app.press('discovery:advancedFilters.profession'),
      },
      {
        name: 'open-groups',
        screen: 'OpenGroups',
        open: app => app.press('common:back', 'discovery:firstDay.groups'),
      },
      { name: 'join-sheet', open: app => app.press('groups:join.action') },
    ],
  },
  {
    name: 'profile',
    login: 'amara',
    scenes: [
      {
        name: 'stranger',
        screen: 'Profile',
        open: app => app.pressText('Bayo'),
      },
      { name: 'details', open: app => app.scrollTo('end') },
      {
        name: 'menu',
        async open(app) {
          await app.scrollTo('start');
          await app.press('common:more');
        },
      },
      {
        name: 'connect-sheet',
        async open(app) {
          await app.closeSheet();
          await app.press('connections:connect.action');
          await app.fillField(
            'connections:note.label',
            'Hi Bayo! I moved from Enugu two years ago. A few of us have a picnic on Saturday. Will you come?',
          );
        },
      },
    ],
  },
  {
    name: 'requests',
    login: 'amara',
    scenes: [
      {
        name: 'incoming',
        screen: 'Requests',
        open: app => app.openTab('Requests'),
      },
      {
        name: 'sender',
        screen: 'Profile',
        open: app => app.pressText('Chidi'),
      },
      {
        name: 'outgoing',
        open: app => app.press('common:back', 'connections:requests.outgoing'),
      },
      {
        name: 'withdraw-sheet',
        open: app => app.press('connections:withdraw.action'),
      },
      {
        name: 'connections',
        screen: 'Connections',
        async open(app) {
          await app.closeSheet();
          await app.press('connections:list.title');
        },
      },
      {
        name: 'connection',
        screen: 'Profile',
        open: app => app.pressText('Tunde'),
      },
      {
        name: 'removal-sheet',
        open: app => app.press('common:more', 'connections:removal.action'),
      },
    ],
  },
  {
    name: 'notifications',
    login: 'amara',
    scenes: [
      {
        name: 'list',
        screen: 'Notifications',
        open: app => app.pressText(app.getMessage('shell:notifications')),
      },
      {
        name: 'settings',
        screen: 'NotificationSettings',
        open: app => app.press('notifications:settings.title'),
      },
      {
        name: 'permission-sheet',
        async open(app) {
          await app.updateSimulation({ notificationPermission: 'denied' });
          await app.start();
          await app.openTab('Chats');
          await app.waitForMessage('notifications:permission.offerTitle');
        },
      },
      {
        name: 'permission-off',
        async open(app) {
          await app.press('notifications:permission.notNow');
          await app.pressText(app.getMessage('shell:notifications'));
        },
      },
    ],
  },
];
