import type { RateLimit } from '@homefolk/contract';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import type { Redis } from 'ioredis';
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from '../apiError';

export interface RateLimiter {
  /** Counts one `action` by `subject`, and throws `rate_limited` past `limit`. An action has one limit. */
  consume(action: string, subject: string, limit: RateLimit): Promise<void>;
}

function createActionLimiter(
  action: string,
  limit: RateLimit,
  redis?: Redis,
): RateLimiterAbstract {
  const options = {
    keyPrefix: `homefolk:limit:${action}`,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  };
  const memoryLimiter = new RateLimiterMemory(options);
  return redis
    ? new RateLimiterRedis({
        ...options,
        storeClient: redis,
        insuranceLimiter: memoryLimiter,
      })
    : memoryLimiter;
}

/** Counts in `redis` when given, so that processes share their limits, and in memory otherwise. */
export function createRateLimiter(redis?: Redis): RateLimiter {
  const limitersByAction = new Map<string, RateLimiterAbstract>();
  return {
    async consume(action, subject, limit) {
      const limiter =
        limitersByAction.get(action) ??
        createActionLimiter(action, limit, redis);
      limitersByAction.set(action, limiter);
      try {
        await limiter.consume(subject);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new ApiError(
            'rate_limited',
            `${action} is limited to ${limit.maxCount} per ${limit.windowMs / SECOND_MS} s`,
            { retryAfterSec: Math.ceil(rejection.msBeforeNext / SECOND_MS) },
          );
        }
        throw rejection;
      }
    },
  };
}
