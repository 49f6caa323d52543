import type { SeedStep } from '../seedStep';

export const discoverySeedSteps: SeedStep[] = [];
