import type { SeedStep } from '../seedStep';

export const feedSeedSteps: SeedStep[] = [];
