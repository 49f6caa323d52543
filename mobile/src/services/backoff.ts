import { SECOND_MS } from '@homefolk/contract/rules/time';

const MAX_BACKOFF_MS = 30 * SECOND_MS;

/** Exponential backoff, with jitter so that phones do not all retry at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    SECOND_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}
