import type { SeedStep } from '../seedStep';

export const accountsSeedSteps: SeedStep[] = [];
