import { randomUUID } from 'node:crypto';
import { Status } from '@apple/app-store-server-library';
import { DAY_MS } from '@homefolk/contract/rules/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { encodeLocalReceipt } from '../../../dev/standIns/localReceipt';
import { createAppStore } from '../../../server/src/gateways/receipts/appStore';
import {
  APP_ID,
  BUNDLE_ID,
  createAppleSigner,
} from '../../support/appleSigner';
import { setUpServer } from '../setUpServer';

function createStoreTrusting(
  { rootCertificate },
  acceptsTestPurchases = false,
) {
  return createAppStore({
    rootCertificate,
    bundleId: BUNDLE_ID,
    appId: APP_ID,
    acceptsTestPurchases,
  });
}

const signer = await createAppleSigner();
const forger = await createAppleSigner();
const apple = createStoreTrusting(signer);
const server = await setUpServer({
  gateways: { receiptCheckers: { apple }, appleNotifications: apple },
});
const purchaseTime = Date.now();

async function createPurchaser() {
  const member = await server.createMember();
  const transaction = {
    originalTransactionId: randomUUID(),
    appAccountToken: member.id,
    signedDate: purchaseTime,
    expiresDate: purchaseTime + 30 * DAY_MS,
  };
  return { member, transaction };
}

function redeemReceipt({ api }, receipt) {
  return api.request('POST /premium/receipts', {
    body: { store: 'apple', receipt },
  });
}

function sendNotification(notification, { signNotification } = signer) {
  const signedPayload = signNotification({
    signedDate: purchaseTime + 1000,
    ...notification,
  });
  return server.api.request('POST /premium/apple-notifications', {
    body: { signedPayload },
  });
}

describe('receipts', () => {
  test('a signed transaction grants premium until its expiry', async () => {
    const { member, transaction } = await createPurchaser();

    expect(
      await redeemReceipt(member, signer.signTransaction(transaction)),
    ).toMatchObject({
      isPremium: true,
      premiumUntil: new Date(transaction.expiresDate).toISOString(),
    });
  });

  test.each([
    [
      'signed under another root',
      transaction => forger.signTransaction(transaction),
    ],
    [
      'for another app',
      transaction =>
        signer.signTransaction({ ...transaction, bundleId: 'example.other' }),
    ],
    [
      'from the sandbox',
      transaction =>
        signer.signTransaction({ ...transaction, environment: 'Sandbox' }),
    ],
    [
      'that has expired',
      transaction =>
        signer.signTransaction({
          ...transaction,
          expiresDate: purchaseTime - 1,
        }),
    ],
    [
      'that was revoked',
      transaction =>
        signer.signTransaction({
          ...transaction,
          revocationDate: purchaseTime,
        }),
    ],
    [
      'from the local Billing',
      ({ appAccountToken }) =>
        encodeLocalReceipt({
          transactionId: '1',
          productId: 'premium_monthly',
          memberId: appAccountToken,
          purchasedAt: new Date().toISOString(),
        }),
    ],
  ])('a receipt %s is refused', async (_description, createReceipt) => {
    const { member, transaction } = await createPurchaser();

    await expect(
      redeemReceipt(member, createReceipt(transaction)),
    ).rejects.toMatchObject({ code: 'invalid_receipt' });
  });

  test("a leaf certificate without Apple's extension is not trusted", async () => {
    const otherSigner = await createAppleSigner({ leafOids: [] });
    const receipt = otherSigner.signTransaction(
      (await createPurchaser()).transaction,
    );

    expect(
      await createStoreTrusting(otherSigner).checkReceipt(receipt, new Date()),
    ).toBeUndefined();
  });

  test('a sandbox receipt is accepted with ACCEPT_TEST_PURCHASES', async () => {
    const receipt = signer.signTransaction({
      ...(await createPurchaser()).transaction,
      environment: 'Sandbox',
    });

    expect(
      await createStoreTrusting(signer, true).checkReceipt(receipt, new Date()),
    ).toMatchObject({ state: 'active' });
  });

  test('a receipt that names another member is refused', async () => {
    const { transaction } = await createPurchaser();

    await expect(
      redeemReceipt(
        await server.createMember(),
        signer.signTransaction(transaction),
      ),
    ).rejects.toMatchObject({
      code: 'receipt_in_use',
    });
  });

  test('of five members who redeem one unnamed receipt at once, one succeeds', async () => {
    const receipt = signer.signTransaction({
      ...(await createPurchaser()).transaction,
      appAccountToken: undefined,
    });
    const members = await Promise.all(
      Array.from({ length: 5 }, () => server.createMember()),
    );

    const results = await Promise.allSettled(
      members.map(member => redeemReceipt(member, receipt)),
    );

    expect(
      results.filter(result => result.status === 'fulfilled'),
    ).toHaveLength(1);
  });

  test('a receipt replayed after its refund is refused', async () => {
    const { member, transaction } = await createPurchaser();
    await sendNotification({ transaction, status: Status.REVOKED });

    await expect(
      redeemReceipt(member, signer.signTransaction(transaction)),
    ).rejects.toMatchObject({ code: 'invalid_receipt' });
    expect(await member.api.request('GET /me')).toMatchObject({
      isPremium: false,
    });
  });
});

describe('notifications', () => {
  test('a forged notification is refused', async () => {
    const { transaction } = await createPurchaser();

    await expect(
      sendNotification({ transaction, status: Status.ACTIVE }, forger),
    ).rejects.toMatchObject({ code: 'invalid_receipt' });
  });

  test('grace counts as premium', async () => {
    const { member, transaction } = await createPurchaser();

    await sendNotification({
      transaction: { ...transaction, expiresDate: purchaseTime - DAY_MS },
      status: Status.BILLING_GRACE_PERIOD,
      gracePeriodExpiresDate: purchaseTime + 15 * DAY_MS,
    });

    expect(await member.api.request('GET /me')).toMatchObject({
      isPremium: true,
    });
  });

  test('a refund during private browsing pauses the profile', async () => {
    const { member, transaction } = await createPurchaser();
    await redeemReceipt(member, signer.signTransaction(transaction));
    await member.api.request('PATCH /me', { body: { privateBrowsing: true } });

    await sendNotification({ transaction, status: Status.REVOKED });

    expect(await member.api.request('GET /me')).toMatchObject({
      isPremium: false,
      privateBrowsing: false,
      paused: true,
    });
  });

  test('a refund ends a running boost', async () => {
    const { member, transaction } = await createPurchaser();
    await redeemReceipt(member, signer.signTransaction(transaction));
    await member.api.request('POST /premium/boost');

    await sendNotification({ transaction, status: Status.REVOKED });

    const { boostUntil } = await member.api.request('GET /me');
    expect(Date.parse(boostUntil)).toBeLessThanOrEqual(
      server.clock.now().getTime(),
    );
  });

  test('the newest state wins in any order of arrival, with repeats', async () => {
    const history = [
      { status: Status.ACTIVE, state: 'active' },
      { status: Status.BILLING_GRACE_PERIOD, state: 'grace' },
      { status: Status.EXPIRED, state: 'expired' },
      { status: Status.ACTIVE, state: 'active' },
      { status: Status.REVOKED, state: 'refunded' },
    ];
    const arrivalIndexes = fc.array(fc.nat(history.length - 1), {
      minLength: 1,
      maxLength: 6,
    });

    await fc.assert(
      fc.asyncProperty(arrivalIndexes, async indexes => {
        const { member, transaction } = await createPurchaser();
        for (const index of indexes) {
          await sendNotification({
            transaction,
            status: history[index].status,
            signedDate: purchaseTime + index,
          });
        }

        const { entitlement } = await member.api.request('GET /premium');
        expect(entitlement.state).toBe(history[Math.max(...indexes)].state);
      }),
      { numRuns: 15 },
    );
  });
});
