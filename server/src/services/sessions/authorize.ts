import type { RouteAccess } from '@homefolk/contract';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import type { Viewer } from './authenticate';
import { signSessionToken } from './sessionTokens';

type Sanction = Pick<Viewer, 'status' | 'statusReason' | 'suspendedUntil'>;

/** While the sanction lasts, `token` opens only the routes whose access is `session`. */
export function createSanctionError(
  { status, statusReason, suspendedUntil }: Sanction,
  token?: string,
): ApiError {
  return new ApiError(
    status === 'banned' ? 'account_banned' : 'account_suspended',
    `The account is ${status}`,
    {
      reason: statusReason ?? undefined,
      until: suspendedUntil?.toISOString(),
      token,
    },
  );
}

/** Throws unless `viewer` meets the `access` level. */
export function authorizeViewer(
  context: Context,
  viewer: Viewer,
  access: Exclude<RouteAccess, 'public'>,
): void {
  if (access === 'session') {
    return;
  }
  if (viewer.status !== 'active') {
    throw createSanctionError(
      viewer,
      signSessionToken(context, viewer.sessionId),
    );
  }
  if (access !== 'account' && !viewer.isOnboarded) {
    throw new ApiError(
      'onboarding_required',
      'POST /me/onboarding must succeed first',
    );
  }
  if (access === 'moderator' && viewer.role !== 'moderator') {
    throw new ApiError('forbidden', 'The moderator role is required');
  }
}
