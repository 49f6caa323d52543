import { meRoutes } from '@homefolk/contract';
import { getMe } from '../../services/accounts/me';
import { completeOnboarding } from '../../services/accounts/onboarding';
import { updateProfile } from '../../services/accounts/updateProfile';
import { defineResourceRouter } from '../resourceRouter';

export const meRouter = defineResourceRouter(meRoutes, {
  'GET /me': ({ context, viewer }) => getMe(context, viewer.id),
  'POST /me/onboarding': ({ context, viewer, body }) =>
    completeOnboarding(context, viewer.id, body),
  'PATCH /me': ({ context, viewer, body }) =>
    updateProfile(context, viewer.id, body),
});
