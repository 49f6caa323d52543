import type { Job } from '../db/jobQueue';
import { eraseMessageRevisionsJob } from '../services/chat/revisions';
import { indexMessagesJob } from '../services/chat/searchIndex';

export const chatJobs: Job<unknown>[] = [
  eraseMessageRevisionsJob,
  indexMessagesJob,
];
