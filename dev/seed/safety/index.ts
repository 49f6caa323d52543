import type { SeedStep } from '../seedStep';

export const safetySeedSteps: SeedStep[] = [];
