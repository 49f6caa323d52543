import type { Settings } from '../settings';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createSignInGateways, type SignInGateways } from './signIn';

export interface Gateways extends SignInGateways {
  mediaStore: MediaStore;
}

/** Creates the real gateways. One whose settings are absent is left out, which turns its feature off. */
export function createGateways(settings: Settings): Gateways {
  return {
    ...createSignInGateways(settings),
    mediaStore: createMediaStore(settings),
  };
}
