import type { RouterFactory } from '../resourceRouter';

export const privacyRouters: RouterFactory[] = [];
