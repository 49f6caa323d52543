import type { RouterFactory } from '../resourceRouter';

export const notificationsRouters: RouterFactory[] = [];
