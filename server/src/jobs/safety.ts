import type { Job } from '../db/jobQueue';
import {
  eraseDescriptionRevisionsJob,
  eraseExpiredEvidenceJob,
} from '../services/safety/evidence/retention';

export const safetyJobs: Job<unknown>[] = [
  eraseExpiredEvidenceJob,
  eraseDescriptionRevisionsJob,
];
