import type { Job } from '../db/jobQueue';
import { sendMeetupRemindersJob } from '../services/feed/meetupReminders';
import { eraseExpiredFeedContentJob } from '../services/feed/retention';

export const feedJobs: Job<unknown>[] = [
  sendMeetupRemindersJob,
  eraseExpiredFeedContentJob,
];
