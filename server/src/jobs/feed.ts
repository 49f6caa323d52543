import type { Job } from '../db/jobQueue';
import { sendMeetupRemindersJob } from '../services/feed/meetupReminders';
import { recountMemberActivityJob } from '../services/feed/recountActivity';
import { eraseExpiredFeedContentJob } from '../services/feed/retention';

export const feedJobs: Job<unknown>[] = [
  sendMeetupRemindersJob,
  eraseExpiredFeedContentJob,
  recountMemberActivityJob,
];
