import { notificationSettingsRoutes } from '@homefolk/contract';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../../services/notifications/settings';
import { defineResourceRouter } from '../resourceRouter';

export const settingsRouter = defineResourceRouter(notificationSettingsRoutes, {
  'GET /me/notification-settings': ({ context, viewer }) =>
    getNotificationSettings(context, viewer.id),
  'PATCH /me/notification-settings': ({ context, viewer, body }) =>
    updateNotificationSettings(context, viewer.id, body),
});
