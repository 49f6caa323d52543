import type { Job } from '../db/jobQueue';

export const premiumJobs: Job<unknown>[] = [];
