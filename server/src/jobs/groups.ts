import type { Job } from '../db/jobQueue';
import { expireInvitationsJob } from '../services/groups/invitations';
import { replaceBannedOwnersJob } from '../services/groups/roles';

export const groupsJobs: Job<unknown>[] = [
  expireInvitationsJob,
  replaceBannedOwnersJob,
];
