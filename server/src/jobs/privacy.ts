import type { Job } from '../db/jobQueue';
import { enqueuePurgesJob, purgeMemberJob } from '../services/privacy/purge';

export const privacyJobs: Job<unknown>[] = [enqueuePurgesJob, purgeMemberJob];
