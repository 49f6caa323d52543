import type { Job } from '../db/jobQueue';
import { revokeAppleGrantsJob } from '../services/accounts/appleGrants';
import {
  deleteExpiredSignInDataJob,
  deleteIdleSessionsJob,
} from '../services/accounts/expiry';

export const accountsJobs: Job<unknown>[] = [
  deleteExpiredSignInDataJob,
  deleteIdleSessionsJob,
  revokeAppleGrantsJob,
];
