import { pushRoutes } from '@homefolk/contract';
import { registerDeviceToken } from '../../services/notifications/deviceTokens';
import { defineResourceRouter } from '../resourceRouter';

export const pushRouter = defineResourceRouter(pushRoutes, {
  'PUT /me/device-token': ({ context, viewer, body }) =>
    registerDeviceToken(context, viewer.sessionId, body),
});
