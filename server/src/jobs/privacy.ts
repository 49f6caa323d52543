import type { Job } from '../db/jobQueue';

export const privacyJobs: Job<unknown>[] = [];
