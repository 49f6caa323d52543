import type { Job } from '../db/jobQueue';
import { refreshGoogleEntitlements } from '../services/premium/googleRefresh';
import { pauseLapsedPrivateProfiles } from '../services/premium/lapse';

export const refreshPremiumJob: Job = {
  name: 'refresh_premium',
  schedule: '*/5 * * * *',
  async run(context) {
    // Renewals are read first, so that a member who has just renewed is not paused.
    try {
      await refreshGoogleEntitlements(context);
    } finally {
      await pauseLapsedPrivateProfiles(context);
    }
  },
};

export const premiumJobs = [refreshPremiumJob];
