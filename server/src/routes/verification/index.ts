import type { RouterFactory } from '../resourceRouter';

export const verificationRouters: RouterFactory[] = [];
