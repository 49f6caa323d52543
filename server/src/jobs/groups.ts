import type { Job } from '../db/jobQueue';

export const groupsJobs: Job<unknown>[] = [];
