import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { refreshPremiumJob } from '../../../server/src/jobs/premium';
import { setUpServer } from '../setUpServer';
import { setUpGooglePlay } from './localGooglePlay';

const { store, gateway } = await setUpGooglePlay();
const server = await setUpServer({
  gateways: { receiptCheckers: { google: gateway }, googleRefunds: gateway },
});

function storePurchase({
  token = randomUUID(),
  state = 'ACTIVE',
  ...fields
} = {}) {
  store.purchases.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [
      {
        productId: 'premium_monthly',
        expiryTime: addMilliseconds(server.clock.now(), 30 * DAY_MS),
      },
    ],
    ...fields,
  });
  return token;
}

function redeemToken({ api }, receipt) {
  return api.request('POST /premium/receipts', {
    body: { store: 'google', receipt },
  });
}

async function createSubscriber() {
  const member = await server.createMember();
  const token = storePurchase();
  await redeemToken(member, token);
  return { ...member, purchaseToken: token };
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'a purchase in state %s grants premium',
  async state => {
    expect(
      await redeemToken(await server.createMember(), storePurchase({ state })),
    ).toMatchObject({ isPremium: true });
  },
);

test.each([
  ...['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'].map(state => [
    `in state ${state}`,
    () => storePurchase({ state }),
  ]),
  ['that Google does not know', () => 'forged/../token'],
  ['of a licence tester', () => storePurchase({ testPurchase: {} })],
])('a purchase %s is refused', async (_description, createToken) => {
  await expect(
    redeemToken(await server.createMember(), createToken()),
  ).rejects.toMatchObject({ code: 'invalid_receipt' });
});

test('a redeemed purchase is acknowledged', async () => {
  const { purchaseToken } = await createSubscriber();

  expect(store.acknowledgedTokens).toContain(purchaseToken);
});

test('a token replayed by another member is refused', async () => {
  const { purchaseToken } = await createSubscriber();

  await expect(
    redeemToken(await server.createMember(), purchaseToken),
  ).rejects.toMatchObject({ code: 'receipt_in_use' });
});

test('an outage at Google is an error that the app retries', async () => {
  store.isDown = true;
  onTestFinished(() => {
    store.isDown = false;
  });

  await expect(
    redeemToken(await server.createMember(), storePurchase()),
  ).rejects.toMatchObject({ code: 'unavailable' });
});

test('a linked purchase token is retired', async () => {
  const subscriber = await createSubscriber();

  await redeemToken(
    await server.createMember(),
    storePurchase({ linkedPurchaseToken: subscriber.purchaseToken }),
  );

  await expect(
    redeemToken(subscriber, subscriber.purchaseToken),
  ).rejects.toMatchObject({ code: 'invalid_receipt' });
});

test('the job reads a renewal before private browsing lapses', async () => {
  const { api, purchaseToken } = await createSubscriber();
  await api.request('PATCH /me', { body: { privateBrowsing: true } });
  server.clock.advanceBy(30 * DAY_MS);
  storePurchase({ token: purchaseToken });

  await refreshPremiumJob.run(server.context);

  expect(await api.request('GET /me')).toMatchObject({
    isPremium: true,
    privateBrowsing: true,
    paused: false,
  });
});

test('the job records a voided purchase as refunded within a day', async () => {
  const { api, purchaseToken } = await createSubscriber();
  storePurchase({ token: purchaseToken, state: 'EXPIRED' });
  store.voidedTokens.push(purchaseToken);
  server.clock.advanceBy(DAY_MS);

  await refreshPremiumJob.run(server.context);

  expect(await api.request('GET /premium')).toMatchObject({
    entitlement: { state: 'refunded' },
  });
});
