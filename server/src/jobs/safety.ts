import type { Job } from '../db/jobQueue';

export const safetyJobs: Job<unknown>[] = [];
