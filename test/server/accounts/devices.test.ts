import { DAY_MS } from '@homefolk/contract/rules/time';
import { describe, expect, test } from 'vitest';
import {
  deleteIdleSessionsJob,
  IDLE_SESSION_LIFETIME_MS,
} from '../../../server/src/services/accounts/expiry';
import {
  createMemberWithEmail,
  generateEmail,
  requestEmailCode,
  signInByEmail,
} from '../../support/accounts';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

async function listSessions({ api }) {
  return (await api.request('GET /me/sessions')).items;
}

async function getMeStatus({ api }) {
  return (await api.fetchRoute('GET /me')).status;
}

async function revokeCurrentSessionOf(device, caller) {
  const [{ id }] = await listSessions(device);
  await caller.api.request('DELETE /me/sessions/:id', { params: { id } });
}

test('the list starts with the current device and names the others', async () => {
  const member = await createMemberWithEmail(server);
  const proof = await requestEmailCode(server, member.email);
  await server.api.request('POST /auth/verify', {
    body: { ...proof, deviceName: 'Pixel 7' },
  });

  expect(await listSessions(member)).toMatchObject([
    { isCurrent: true },
    { isCurrent: false, deviceName: 'Pixel 7' },
  ]);
});

test('signing the others out keeps only the current device', async () => {
  const phone = await server.createMember();
  const tablet = await server.signInMember(phone.id);

  await phone.api.request('DELETE /me/sessions');

  expect([await getMeStatus(phone), await getMeStatus(tablet)]).toEqual([
    200, 401,
  ]);
});

test('signing a device out ends its socket', async () => {
  const phone = await server.createMember();
  const tablet = await server.signInMember(phone.id);
  const socket = await tablet.connectSocket();

  await revokeCurrentSessionOf(tablet, phone);

  expect(await socket.waitForEvent('session:ended')).toMatchObject({
    error: { code: 'unauthorized' },
  });
});

test("a member cannot sign out another member's device", async () => {
  const member = await server.createMember();

  await revokeCurrentSessionOf(member, await server.createMember());

  expect(await getMeStatus(member)).toBe(200);
});

describe('the idle job', () => {
  test('ends an idle session and keeps a used one', async () => {
    const usedDevice = await server.createMember();
    const idleDevice = await server.signInMember(usedDevice.id);
    server.clock.advanceBy(IDLE_SESSION_LIFETIME_MS - DAY_MS);
    await usedDevice.api.request('GET /me');
    server.clock.advanceBy(DAY_MS);

    await deleteIdleSessionsJob.run(server.context);

    expect([
      await getMeStatus(usedDevice),
      await getMeStatus(idleDevice),
    ]).toEqual([200, 401]);
  });

  test('keeps the account of an idle member', async () => {
    const { id, email } = await createMemberWithEmail(server);
    server.clock.advanceBy(IDLE_SESSION_LIFETIME_MS);

    await deleteIdleSessionsJob.run(server.context);

    expect((await signInByEmail(server, email)).id).toBe(id);
  });

  test('deletes an account that was abandoned before onboarding', async () => {
    const email = generateEmail();
    const { id } = await signInByEmail(server, email);
    server.clock.advanceBy(IDLE_SESSION_LIFETIME_MS);

    await deleteIdleSessionsJob.run(server.context);

    expect((await signInByEmail(server, email)).id).not.toBe(id);
  });
});
