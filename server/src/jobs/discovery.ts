import type { Job } from '../db/jobQueue';
import {
  pruneExpiredBoostsJob,
  refreshRecentActivityJob,
} from '../services/discovery/maintenance';

export const discoveryJobs: Job<unknown>[] = [
  pruneExpiredBoostsJob,
  refreshRecentActivityJob,
];
