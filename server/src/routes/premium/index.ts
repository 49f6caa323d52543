import type { RouterFactory } from '../resourceRouter';

export const premiumRouters: RouterFactory[] = [];
