import type { RouterFactory } from '../resourceRouter';

export const connectionsRouters: RouterFactory[] = [];
