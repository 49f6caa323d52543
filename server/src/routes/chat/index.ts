import type { RouterFactory } from '../resourceRouter';

export const chatRouters: RouterFactory[] = [];
