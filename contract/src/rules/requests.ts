import { DAY_MS } from './time';

export const REQUEST_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const REQUEST_NOTE_LIMITS = { min: 20, max: 300 };

export const FREE_DAILY_REQUEST_LIMIT = 10;
export const PREMIUM_DAILY_REQUEST_LIMIT = 100;
export const FREE_PENDING_REQUEST_LIMIT = 20;

export const REQUEST_LIFETIME_MS = 30 * DAY_MS;

/** The wait after a decline, and the window of `MAX_REQUESTS_PER_RECIPIENT`. */
export const REQUEST_COOLDOWN_MS = 30 * DAY_MS;
export const MAX_REQUESTS_PER_RECIPIENT = 2;
