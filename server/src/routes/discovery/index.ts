import type { RouterFactory } from '../resourceRouter';

export const discoveryRouters: RouterFactory[] = [];
