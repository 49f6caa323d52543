import type { Settings } from '../settings';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createReceiptGateways, type ReceiptGateways } from './receipts';
import { createPushGateway, type PushGateway } from './push';
import { createSignInGateways, type SignInGateways } from './signIn';
import { loadTermList, type TermList } from './termList';

export interface Gateways extends SignInGateways, ReceiptGateways {
  termList?: TermList;
  mediaStore: MediaStore;
  push?: PushGateway;
}

/** Creates the real gateways. One whose settings are absent is left out, which turns its feature off. */
export function createGateways(settings: Settings): Gateways {
  return {
    ...createSignInGateways(settings),
    termList: loadTermList(settings),
    ...createReceiptGateways(settings),
    mediaStore: createMediaStore(settings),
    push: createPushGateway(settings),
  };
}
