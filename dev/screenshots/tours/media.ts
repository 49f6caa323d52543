import type { Tour } from '../scene';

export const MEDIA_TOURS: Tour[] = [
  {
    name: 'video',
    login: 'jose',
    scenes: [
      {
        name: 'permission-sheet',
        async open(app) {
          await app.openTab('Chats');
          await app.pressText('Panas en Madrid');
          await app.updateSimulation({ libraryPermission: 'denied' });
          await app.press(
            'media:picker.title.mixed',
            'media:picker.source.library',
          );
          await app.waitForMessage('media:permission.library.title');
        },
      },
      {
        name: 'preview-sheet',
        async open(app) {
          await app.press('common:cancel');
          await app.updateSimulation({ libraryPermission: 'granted' });
          await app.press('media:picker.title.mixed');
          await app.chooseVideo();
          await app.waitForMessage('chat:composer.preview');
        },
      },
      {
        name: 'message',
        async open(app) {
          await app.fillField(
            'chat:composer.caption',
            'Las arepas del domingo',
          );
          await app.pressButton('common:send');
          await app.waitForItemLabel(
            'Las arepas del domingo',
            'chat:delivery.sent',
          );
        },
      },
      {
        name: 'player',
        async open(app) {
          await app.press('media:playVideo');
          await app.waitForPlayback();
        },
      },
      {
        name: 'playback-error',
        async open(app) {
          await app.failVideoDownloads();
          // The player keeps a downloaded video until the app restarts.
          await app.start();
          await app.openTab('Chats');
          await app.pressText('Panas en Madrid');
          await app.press('media:playVideo');
          await app.waitForMessage('media:playbackFailed');
        },
      },
    ],
  },
];
