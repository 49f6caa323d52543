import { premiumRoutes } from '@homefolk/contract';
import { getMe } from '../../services/accounts/me';
import { startBoost } from '../../services/premium/boost';
import { getPremiumStatus } from '../../services/premium/entitlements';
import {
  receiveAppleNotification,
  redeemReceipt,
} from '../../services/premium/receipts';
import { defineResourceRouter } from '../resourceRouter';

const premiumRouter = defineResourceRouter(premiumRoutes, {
  'GET /premium': ({ context, viewer }) => getPremiumStatus(context, viewer.id),
  'POST /premium/receipts': async ({ context, viewer, body }) => {
    await redeemReceipt(context, viewer.id, body.store, body.receipt);
    return getMe(context, viewer.id);
  },
  'POST /premium/boost': async ({ context, viewer }) => {
    await startBoost(context, viewer);
    return getMe(context, viewer.id);
  },
  'POST /premium/apple-notifications': ({ context, body }) =>
    receiveAppleNotification(context, body.signedPayload),
});

export const premiumRouters = [premiumRouter];
