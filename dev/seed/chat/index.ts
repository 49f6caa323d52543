import type { SeedStep } from '../seedStep';

export const chatSeedSteps: SeedStep[] = [];
