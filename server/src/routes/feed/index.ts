import type { RouterFactory } from '../resourceRouter';

export const feedRouters: RouterFactory[] = [];
