import { DAY_MS } from './time';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

export const ENTITLEMENT_STATES = [
  'active',
  'grace',
  'expired',
  'refunded',
] as const;
export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];

/** The states that count as premium, until the entitlement's `expiresAt`. */
export const ENTITLED_STATES: readonly EntitlementState[] = ['active', 'grace'];

export const BOOST_DURATION_MS = DAY_MS;
export const BOOST_INTERVAL_MS = 7 * DAY_MS;

/** Returns the epoch milliseconds from which a member may start a boost, given the end of their last. */
export function getNextBoostTime(boostUntil: Date | string | null): number {
  return boostUntil
    ? new Date(boostUntil).getTime() - BOOST_DURATION_MS + BOOST_INTERVAL_MS
    : 0;
}
