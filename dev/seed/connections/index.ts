import type { SeedStep } from '../seedStep';

export const connectionsSeedSteps: SeedStep[] = [];
