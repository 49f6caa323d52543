import type { Job } from '../db/jobQueue';
import {
  pruneEmptyCellsJob,
  pruneExpiredBoostsJob,
  refreshRecentActivityJob,
} from '../services/discovery/maintenance';

export const discoveryJobs: Job<unknown>[] = [
  pruneEmptyCellsJob,
  pruneExpiredBoostsJob,
  refreshRecentActivityJob,
];
