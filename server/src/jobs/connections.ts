import type { Job } from '../db/jobQueue';
import { expireRequestsJob } from '../services/connections/requestExpiry';

export const connectionsJobs: Job<unknown>[] = [expireRequestsJob];
