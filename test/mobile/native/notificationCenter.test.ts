import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createNotificationCenter } from '../../../mobile/src/native/notificationCenter';
import { nativeModules } from './support/nativeModules';
import { describeOnPlatform } from './support/platform';

const { NotifeeApiModule } = nativeModules;
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';

const notification = {
  id: 'channel-1',
  title: 'Amara',
  body: 'New message',
  data: { targetType: 'channel', targetId: 'channel-1' },
};

function emitEvent(type, eventName = FOREGROUND_EVENT) {
  DeviceEventEmitter.emit(eventName, { type, detail: { notification } });
}

function recordTaps(center) {
  const taps = [];
  center.onTap(data => taps.push(data));
  return taps;
}

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['DENIED', 'denied'],
])(
  'the authorization status %s is reported as %s',
  async (statusName, expectedResult) => {
    NotifeeApiModule.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[statusName],
    });

    expect(await createNotificationCenter().requestPermission()).toBe(
      expectedResult,
    );
  },
);

test('there is no permission before the member is asked', async () => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
  });

  expect(await createNotificationCenter().hasPermission()).toBe(false);
});

test("a member's text is not rendered as HTML", async () => {
  const body = '<b>Tea</b> & cake';

  await createNotificationCenter().displayNotification(
    { ...notification, body },
    'Activity',
  );

  const [displayedNotification] =
    NotifeeApiModule.displayNotification.mock.lastCall;
  expect(displayedNotification.body).toBe(
    Platform.select({ ios: body, android: '&lt;b>Tea&lt;/b> &amp; cake' }),
  );
});

test('a tap that launched the app waits for the first handler', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification });
  const center = createNotificationCenter();
  await flushPromises();

  expect(recordTaps(center)).toEqual([notification.data]);
  expect(recordTaps(center)).toEqual([]);
});

test('a launch tap that also arrives as an event is delivered once', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification });
  const taps = recordTaps(createNotificationCenter());

  emitEvent(EventType.PRESS);
  await flushPromises();

  expect(taps).toEqual([notification.data]);
});

test('a later notification with the same id can be tapped again', async () => {
  const center = createNotificationCenter();
  const taps = recordTaps(center);
  emitEvent(EventType.PRESS);

  await center.displayNotification(notification, 'Activity');
  emitEvent(EventType.PRESS);

  expect(taps).toHaveLength(2);
});

test('a dismissal is not a tap', () => {
  const taps = recordTaps(createNotificationCenter());

  emitEvent(EventType.DISMISSED);

  expect(taps).toEqual([]);
});

test('clearAll discards the displayed notifications and an undelivered tap', async () => {
  const center = createNotificationCenter();
  emitEvent(EventType.PRESS);

  await center.clearAll();

  expect(NotifeeApiModule.cancelAllNotifications).toHaveBeenCalled();
  expect(recordTaps(center)).toEqual([]);
});

describeOnPlatform('ios', () => {
  test('a tap that arrives as a background event is delivered', () => {
    const taps = recordTaps(createNotificationCenter());

    emitEvent(EventType.PRESS, IOS_BACKGROUND_EVENT);

    expect(taps).toEqual([notification.data]);
  });
});

describeOnPlatform('android', () => {
  test('a notification has a translated channel, our icon and a press action', async () => {
    await createNotificationCenter().displayNotification(
      notification,
      'النشاط',
    );

    const [channel] = NotifeeApiModule.createChannel.mock.lastCall;
    const [{ android }] = NotifeeApiModule.displayNotification.mock.lastCall;
    expect(channel.name).toBe('النشاط');
    expect(android).toMatchObject({
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });
});
