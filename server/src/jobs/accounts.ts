import type { Job } from '../db/jobQueue';

export const accountsJobs: Job<unknown>[] = [];
