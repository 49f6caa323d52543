import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { useSocketEvent } from '../../queries';
import { useUnreadNotificationCount } from '../../queries/notifications/notifications';
import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from '../../queries/notifications/permission';
import { useDraft } from '../../state/useDraft';
import { useSheets } from '../ui';

/** Whether the member has just sent or received a request, or has something unread. */
function useHasActivity(): boolean {
  const [hasRequestActivity, setHasRequestActivity] = useState(false);
  useSocketEvent('data:changed', ({ resources }) => {
    if (resources.includes('requests')) {
      setHasRequestActivity(true);
    }
  });
  return useUnreadNotificationCount() > 0 || hasRequestActivity;
}

/**
 * Offers notifications once, when the member has a reason to want them. The offer waits until they
 * arrive at a tab's first screen, so that it never interrupts typing.
 */
export function usePermissionOffer(): void {
  const { t } = useTranslation('notifications');
  const { pushGateway } = useDevice();
  const { confirm } = useSheets();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const hasPermission = useHasNotificationPermission();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const hasActivity = useHasActivity();
  const [hasOffered, setHasOffered] = useDraft(
    'hasOfferedNotifications',
    false,
  );
  const isDue =
    pushGateway !== undefined &&
    hasPermission === false &&
    hasActivity &&
    !hasOffered;

  const handleNavigation = useEffectEvent(async () => {
    if (!isDue || navigationContainer?.getCurrentRoute()?.name !== 'TabRoot') {
      return;
    }
    setHasOffered(true);
    const isAccepted = await confirm({
      title: t('permission.offerTitle'),
      message: t('permission.offerMessage'),
      confirmLabel: t('permission.turnOn'),
      cancelLabel: t('permission.notNow'),
    });
    if (isAccepted) {
      requestPermission();
    }
  });

  useEffect(
    () => navigationContainer?.addListener('state', () => handleNavigation()),
    [navigationContainer],
  );
}
