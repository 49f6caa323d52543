import type { Job } from '../db/jobQueue';
import { eraseMessageRevisionsJob } from '../services/chat/revisions';

export const chatJobs: Job<unknown>[] = [eraseMessageRevisionsJob];
