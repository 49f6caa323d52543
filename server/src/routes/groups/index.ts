import type { RouterFactory } from '../resourceRouter';

export const groupsRouters: RouterFactory[] = [];
