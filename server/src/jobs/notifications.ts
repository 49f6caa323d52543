import type { Job } from '../db/jobQueue';

export const notificationsJobs: Job<unknown>[] = [];
