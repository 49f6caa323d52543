import type { Job } from '../db/jobQueue';

export const feedJobs: Job<unknown>[] = [];
