import type { Job } from '../db/jobQueue';

export const chatJobs: Job<unknown>[] = [];
