import { MINUTE_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../context';

/** Counts one message by `senderId`, and throws `rate_limited` past MESSAGES_PER_MINUTE. */
export function enforceSendRateLimit(
  { rateLimiter, settings }: Context,
  senderId: string,
): Promise<void> {
  return rateLimiter.consume('message:send', senderId, {
    maxCount: settings.MESSAGES_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
}
