import type { Gateways } from '../server/src/gateways';
import type { PushGateway } from '../server/src/gateways/push';
import type { MailInbox } from './mailInbox';
import { createLocalReceiptGateways } from './standIns/localReceiptGateways';
import { createLocalSignInGateways } from './standIns/localSignInGateways';

/** The stand-ins that `npm run dev` hands to the server in place of outside services. */
export function createDevGateways(
  inbox: MailInbox,
  push: PushGateway,
): Partial<Gateways> {
  return {
    ...createLocalSignInGateways(inbox.mails),
    ...createLocalReceiptGateways(),
    push,
  };
}
