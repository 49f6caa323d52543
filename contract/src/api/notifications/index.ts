import { notificationListRoutes } from './notifications';
import { pushRoutes } from './push';
import { notificationSettingsRoutes } from './settings';

export * from './notifications';
export * from './push';
export * from './settings';

export const notificationsRoutes = {
  ...notificationListRoutes,
  ...notificationSettingsRoutes,
  ...pushRoutes,
};
