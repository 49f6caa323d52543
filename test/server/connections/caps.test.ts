import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { sendRequest } from '../../support/connections';
import { setUpServer } from '../setUpServer';
import {
  answerRequest,
  countOutcomes,
  createMembers,
  createPremiumMember,
  listItems,
  updateMember,
} from './helpers';

const server = await setUpServer();
const recipients = await createMembers(server, 101);
let sender;

function sendRequests(member, startIndex, endIndex) {
  return countOutcomes(
    recipients
      .slice(startIndex, endIndex)
      .map(recipient => sendRequest(member, recipient)),
  );
}

function getAllowance(member) {
  return member.api.request('GET /requests/allowance');
}

async function reachPendingCap() {
  await sendRequests(sender, 0, 10);
  server.clock.advanceBy(DAY_MS);
  await sendRequests(sender, 10, 20);
  server.clock.advanceBy(DAY_MS);
}

beforeEach(async () => {
  server.clock.setTime('2030-01-15T12:00:00Z');
  sender = await server.createMember({ timeZone: 'Europe/London' });
});

test('thirty requests sent at once by a free member create exactly ten', async () => {
  expect(await sendRequests(sender, 0, 30)).toEqual({ ok: 10, daily_cap: 20 });
  expect(await listItems(sender, 'GET /requests/outgoing')).toHaveLength(10);
});

test("the allowance counts down until the member's midnight", async () => {
  const member = await server.createMember({ timeZone: 'Asia/Calcutta' });

  await sendRequests(member, 0, 3);

  expect(await getAllowance(member)).toEqual({
    dailyLimit: 10,
    remainingToday: 7,
    resetsAt: '2030-01-15T18:30:00.000Z',
    isPendingCapReached: false,
  });
});

test('the cap resets at midnight', async () => {
  await sendRequests(sender, 0, 10);

  server.clock.setTime('2030-01-16T00:00:00Z');

  expect(await sendRequests(sender, 10, 11)).toEqual({ ok: 1 });
});

test('moving to a zone where it is already tomorrow does not reset the cap', async () => {
  await sendRequests(sender, 0, 10);

  await updateMember(server, sender, sql`time_zone = 'Asia/Tokyo'`);
  server.clock.advanceBy(4 * HOUR_MS);

  expect(await sendRequests(sender, 10, 11)).toEqual({ daily_cap: 1 });
});

test('withdrawing refunds nothing', async () => {
  await answerRequest(
    sender,
    'withdraw',
    await sendRequest(sender, recipients[0]),
  );

  expect(await getAllowance(sender)).toMatchObject({ remainingToday: 9 });
});

test('a refused request costs nothing', async () => {
  const recipient = await server.createMember({ requestPolicy: 'nobody' });

  await expect(sendRequest(sender, recipient)).rejects.toThrow();

  expect(await getAllowance(sender)).toMatchObject({ remainingToday: 10 });
});

test('a crossed request is accepted at the cap', async () => {
  const other = await server.createMember();
  await sendRequests(sender, 0, 10);
  await sendRequest(other, sender);

  expect(await sendRequest(sender, other)).toMatchObject({
    status: 'accepted',
  });
});

test('a free member has at most 20 pending requests', async () => {
  await reachPendingCap();

  expect(await getAllowance(sender)).toMatchObject({
    isPendingCapReached: true,
  });
  expect(await sendRequests(sender, 20, 21)).toEqual({ pending_cap: 1 });
});

test('withdrawing one pending request makes room for one more', async () => {
  await reachPendingCap();
  const [request] = await listItems(sender, 'GET /requests/outgoing');

  await answerRequest(sender, 'withdraw', request);

  expect(await sendRequests(sender, 20, 25)).toEqual({ ok: 1, pending_cap: 4 });
});

test('a premium member has only the ceiling of 100 a day', async () => {
  const premiumMember = await createPremiumMember(server);

  expect(await sendRequests(premiumMember, 0, 35)).toEqual({ ok: 35 });
  expect(await sendRequests(premiumMember, 35, 70)).toEqual({ ok: 35 });
  expect(await sendRequests(premiumMember, 70, 101)).toEqual({
    ok: 30,
    daily_cap: 1,
  });
});
