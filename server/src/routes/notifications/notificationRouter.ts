import { notificationListRoutes } from '@homefolk/contract';
import { listNotifications } from '../../services/notifications/listNotifications';
import {
  countUnreadNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../../services/notifications/readState';
import { defineResourceRouter } from '../resourceRouter';

export const notificationRouter = defineResourceRouter(notificationListRoutes, {
  'GET /notifications': ({ context, viewer, query }) =>
    listNotifications(context, viewer.id, query.cursor),
  'GET /notifications/unread': ({ context, viewer }) =>
    countUnreadNotifications(context, viewer.id),
  'PUT /notifications/read': ({ context, viewer }) =>
    markAllNotificationsRead(context, viewer.id),
  'PUT /notifications/:id/read': ({ context, viewer, params }) =>
    markNotificationRead(context, viewer.id, params.id),
});
