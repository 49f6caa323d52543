import { NotificationSync } from '../../components/notifications/NotificationSync';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { defineScreen, type AreaNavigation } from '../areaNavigation';

export const notificationsNavigation: AreaNavigation = {
  screens: [
    defineScreen('Notifications', NotificationsScreen),
    defineScreen('NotificationSettings', NotificationSettingsScreen),
  ],
  backgroundComponents: [NotificationSync],
};
