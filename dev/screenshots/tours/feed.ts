import type { Tour } from '../scene';

export const FEED_TOURS: Tour[] = [
  {
    name: 'feed',
    login: 'amara',
    scenes: [
      { name: 'posts', screen: 'Feed', open: app => app.openTab('Feed') },
      {
        name: 'post-menu',
        open: app => app.pressInItem('jollof for thirty', 'common:more'),
      },
      { name: 'delete-sheet', open: app => app.press('common:delete') },
      {
        name: 'edit-post',
        screen: 'EditPost',
        async open(app) {
          await app.closeSheet();
          await app.pressInItem('jollof for thirty', 'common:more');
          await app.press('common:edit');
        },
      },
      {
        name: 'saved-posts',
        screen: 'SavedPosts',
        open: app =>
          app.press('common:close', 'feed:post.save', 'feed:saved.title'),
      },
      {
        name: 'search',
        open: app =>
          app.press('common:back', 'common:search', 'feed:questions'),
      },
    ],
  },
  {
    name: 'post',
    login: 'amara',
    scenes: [
      {
        name: 'question',
        screen: 'Post',
        async open(app) {
          await app.openTab('Feed');
          await app.pressText('My landlord');
        },
      },
      {
        name: 'comment-menu',
        async open(app) {
          await app.fillField(
            'feed:comment.write',
            'Thank you both. I will try.',
          );
          await app.press('common:send');
          await app.pressInItem('Thank you both', 'common:more');
        },
      },
      { name: 'edit-comment-sheet', open: app => app.press('common:edit') },
      {
        name: 'delete-comment-sheet',
        async open(app) {
          await app.closeSheet();
          await app.pressInItem('Thank you both', 'common:more');
          await app.press('common:delete');
        },
      },
    ],
  },
  {
    name: 'composer',
    login: 'amara',
    scenes: [
      {
        name: 'post',
        screen: 'PostComposer',
        async open(app) {
          await app.openTab('Feed');
          await app.press('feed:writePost');
        },
      },
      { name: 'meetup', open: app => app.press('feed:kinds.meetup') },
      { name: 'date-sheet', open: app => app.press('feed:meetupForm.date') },
      {
        name: 'time-sheet',
        async open(app) {
          await app.closeSheet();
          await app.press('feed:meetupForm.time');
        },
      },
    ],
  },
  {
    name: 'unsent-post',
    login: 'amara',
    scenes: [
      {
        name: 'card',
        async open(app) {
          await app.refuseRequests('/posts');
          await app.openTab('Feed');
          await app.press('feed:writePost');
          await app.fillField(
            'feed:composer.textLabels.post',
            'Who is watching the match tonight?',
          );
          await app.pressButton('feed:composer.publish');
          await app.waitForMessage('feed:unsent.failed');
        },
      },
      { name: 'discard-sheet', open: app => app.press('common:discard') },
      {
        name: 'editor',
        screen: 'EditUnsentPost',
        async open(app) {
          await app.closeSheet();
          await app.press('common:edit');
        },
      },
    ],
  },
  {
    name: 'meetups',
    login: 'amara',
    scenes: [
      {
        name: 'list',
        screen: 'Meetups',
        async open(app) {
          await app.openTab('Feed');
          await app.press('feed:meetups.title');
        },
      },
      { name: 'own', open: app => app.press('feed:scopes.mine') },
      {
        name: 'cancel-sheet',
        open: app => app.press('common:more', 'feed:meetup.cancel'),
      },
      {
        name: 'requests',
        screen: 'MeetupGuests',
        async open(app) {
          await app.closeSheet();
          await app.press('feed:meetup.reviewRequests');
        },
      },
      { name: 'guests', open: app => app.press('feed:guests.statuses.going') },
      { name: 'removal-sheet', open: app => app.press('common:remove') },
    ],
  },
  {
    name: 'meetup-guest',
    login: 'chidi',
    scenes: [
      {
        name: 'leave-sheet',
        async open(app) {
          await app.openTab('Feed');
          await app.press('feed:meetups.title', 'feed:meetup.attendance.going');
        },
      },
    ],
  },
];
