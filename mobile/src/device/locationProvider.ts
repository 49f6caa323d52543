import type { Coordinates } from './common';

export type LocationResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'timeout' }
  /** Location services are off, or the phone has no location provider. */
  | { status: 'unavailable' };

/** Coarse location only. Neither method rejects. */
export interface LocationProvider {
  /** Shows the permission prompt if necessary, then gets a position. */
  requestPosition(): Promise<LocationResult>;
  /** Gets a position without a prompt. The status is `denied` until the permission is granted. */
  getPositionIfPermitted(): Promise<LocationResult>;
}
