import type { Job } from '../db/jobQueue';

export const discoveryJobs: Job<unknown>[] = [];
