import { NOTIFICATION_TARGET_TYPES } from '@homefolk/contract/rules/notifications';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDevice,
  type NotificationData,
  type PushNotification,
} from '../../device';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import { useSheets } from '../ui';
import { useOpenNotification } from './useOpenNotification';

/** Displays the pushes that reach the running app, and opens the ones that the member taps. */
export function useIncomingPushes(): void {
  const { t } = useTranslation('shell');
  const { pushGateway, notifications, crashReporter } = useDevice();
  const navigation = useAppNavigation();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  const { closeAllSheets } = useSheets();
  const viewerId = useMe().id;

  /** After an offline sign-out, the server can still push to the phone's previous member. */
  function isForAnotherMember({ recipientId = viewerId }: NotificationData) {
    return recipientId !== viewerId;
  }

  function isForOpenConversation({ targetType, targetId }: NotificationData) {
    const route = navigationContainer?.getCurrentRoute();
    const params: { channelId?: string } = { ...route?.params };
    return (
      focusManager.isFocused() &&
      targetType === 'channel' &&
      route?.name === 'Conversation' &&
      params.channelId === targetId
    );
  }

  const handlePush = useEffectEvent((push: PushNotification) => {
    if (!isForAnotherMember(push.data) && !isForOpenConversation(push.data)) {
      notifications
        .displayNotification(push, t('notifications'))
        .catch(crashReporter.recordError);
    }
  });

  const handleTap = useEffectEvent(async (data: NotificationData) => {
    if (isForAnotherMember(data)) {
      return;
    }
    const { notificationId: id, targetId, parentId = null } = data;
    const targetType = NOTIFICATION_TARGET_TYPES.find(
      type => type === data.targetType,
    );
    if (targetType && targetId) {
      await openNotification({ id, targetType, targetId, parentId });
    } else if (await closeAllSheets()) {
      // A newer server can send a target type that this version lacks.
      navigation.navigate('Notifications');
    }
  });

  useEffect(
    () => pushGateway?.onNotification(push => handlePush(push)),
    [pushGateway],
  );
  useEffect(
    () => notifications.onTap(data => handleTap(data)),
    [notifications],
  );
}
