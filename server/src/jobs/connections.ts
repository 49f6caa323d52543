import type { Job } from '../db/jobQueue';

export const connectionsJobs: Job<unknown>[] = [];
