import type { SeedStep } from '../seedStep';

export const groupsSeedSteps: SeedStep[] = [];
