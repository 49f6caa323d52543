import type { NotificationItem } from '@homefolk/contract';
import type { AppLocale } from '@homefolk/contract/rules/locales';
import { getNotificationSentence } from '@homefolk/contract/rules/notifications';
import { isolateDirection } from '@homefolk/contract/rules/text';
import type { Push } from '../../gateways/push';
import { translateText } from '../../i18n';

const APP_NAME = 'Homefolk';

export interface PushRecipient {
  userId: string;
  appLocale: AppLocale;
  showsPreviews: boolean;
}

function translateSentence(
  notification: NotificationItem,
  locale: AppLocale,
): string {
  const { key, values } = getNotificationSentence(
    notification,
    translateText(locale, 'notificationText:unnamedGroup'),
  );
  return translateText(locale, `notificationText:events.${key}`, {
    name: isolateDirection(values.name),
    group: isolateDirection(values.group),
    count: values.count,
  });
}

/** Without previews, no text that a member wrote leaves the server, other than names. */
export function createPushContent(
  notification: NotificationItem,
  { userId, appLocale, showsPreviews }: PushRecipient,
  badgeCount: number,
): Push['notification'] {
  const { id, type, targetType, targetId, parentId, excerpt } = notification;
  const sentence = translateSentence(notification, appLocale);
  return {
    // Each like has its own row, and all of a post's likes share one push.
    id: type === 'like' ? targetId : id,
    ...(showsPreviews && excerpt
      ? { title: sentence, body: excerpt }
      : { title: APP_NAME, body: sentence }),
    badgeCount,
    data: {
      notificationId: id,
      recipientId: userId,
      targetType,
      targetId,
      ...(parentId && { parentId }),
    },
  };
}
