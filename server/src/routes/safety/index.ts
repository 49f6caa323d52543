import type { RouterFactory } from '../resourceRouter';

export const safetyRouters: RouterFactory[] = [];
