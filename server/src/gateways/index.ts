import type { Settings } from '../settings';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createReceiptGateways, type ReceiptGateways } from './receipts';
import { createSignInGateways, type SignInGateways } from './signIn';

export interface Gateways extends SignInGateways, ReceiptGateways {
  mediaStore: MediaStore;
}

/** Creates the real gateways. One whose settings are absent is left out, which turns its feature off. */
export function createGateways(settings: Settings): Gateways {
  return {
    ...createSignInGateways(settings),
    ...createReceiptGateways(settings),
    mediaStore: createMediaStore(settings),
  };
}
