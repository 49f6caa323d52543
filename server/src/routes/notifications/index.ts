import type { RouterFactory } from '../resourceRouter';
import { notificationRouter } from './notificationRouter';
import { pushRouter } from './pushRouter';
import { settingsRouter } from './settingsRouter';

export const notificationsRouters: RouterFactory[] = [
  notificationRouter,
  pushRouter,
  settingsRouter,
];
