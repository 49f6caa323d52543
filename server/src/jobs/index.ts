import type { Job } from '../db/jobQueue';
import { sweepMediaJob } from '../services/media/sweep';
import { liftExpiredSuspensionsJob } from '../services/members/suspensions';
import { accountsJobs } from './accounts';
import { chatJobs } from './chat';
import { connectionsJobs } from './connections';
import { discoveryJobs } from './discovery';
import { feedJobs } from './feed';
import { groupsJobs } from './groups';
import { notificationsJobs } from './notifications';
import { premiumJobs } from './premium';
import { privacyJobs } from './privacy';
import { safetyJobs } from './safety';

export const allJobs: Job<unknown>[] = [
  liftExpiredSuspensionsJob,
  sweepMediaJob,
  ...accountsJobs,
  ...chatJobs,
  ...connectionsJobs,
  ...discoveryJobs,
  ...feedJobs,
  ...groupsJobs,
  ...notificationsJobs,
  ...premiumJobs,
  ...privacyJobs,
  ...safetyJobs,
];
