import type { Tour } from '../scene';

export const STATE_TOURS: Tour[] = [
  {
    name: 'loading',
    login: 'amara',
    scenes: [
      {
        name: 'profile',
        async open(app) {
          await app.stallRequests('/users/');
          await app.pressText('Tunde');
          await app.waitForSkeleton();
        },
      },
      {
        name: 'feed',
        async open(app) {
          await app.stallRequests('/feed');
          await app.press('common:back');
          await app.openTab('Feed');
          await app.waitForSkeleton();
        },
      },
      {
        name: 'list',
        async open(app) {
          await app.stallRequests('/requests/incoming');
          await app.openTab('Requests');
          await app.waitForSkeleton();
        },
      },
      {
        name: 'conversation',
        async open(app) {
          await app.stallRequests('/channels/*/messages');
          await app.openTab('Chats');
          await app.pressText('Naija in Manchester');
          await app.waitForSkeleton();
        },
      },
      {
        name: 'discover',
        async open(app) {
          await app.stallRequests('/discover');
          await app.startWithoutCache();
          await app.waitForSkeleton();
        },
      },
      {
        name: 'account',
        async open(app) {
          await app.stallRequests('/me');
          await app.startWithoutCache();
          await app.waitForSkeleton();
        },
      },
    ],
  },
  {
    name: 'crash',
    login: 'amara',
    scenes: [
      {
        name: 'screen',
        async open(app) {
          // The app cannot render a post that has no author.
          await app.answerRequests('/feed', 200, {
            items: [{ id: 'malformed' }],
            nextCursor: null,
          });
          await app.openTab('Feed');
          await app.waitForMessage('shell:crash.title');
        },
      },
    ],
  },
];
