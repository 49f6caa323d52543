import { DAY_MS } from '@homefolk/contract/rules/time';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemberWithEmail, signInByEmail } from '../../support/accounts';
import { ApiClient } from '../../support/apiClient';
import { sendMessage } from '../../support/chat';
import { createGroup } from '../../support/connections';
import {
  BAN,
  createModerator,
  getReportDetail,
  penalizeMember,
  resolveReport,
  sendAppeal,
  sendReport,
  SUSPENSION,
} from '../../support/safety';
import { waitUntil } from '../../support/waitUntil';
import { setUpServer } from '../setUpServer';
import { WARNING } from './fixtures';

const server = await setUpServer();
let member;
let moderator;

beforeEach(async () => {
  member = await createMemberWithEmail(server);
  moderator = await createModerator(server);
});

function getAccountState({ api }) {
  return api.request('GET /me').then(
    () => 'active',
    error => error.code,
  );
}

function liftDecision({ id }) {
  return moderator.api.request('POST /moderation/decisions/:id/lift', {
    params: { id },
    body: { reason: 'Our mistake' },
  });
}

function resolveAppeal({ id }, outcome) {
  return moderator.api.request(
    'POST /moderation/decisions/:id/resolve-appeal',
    { params: { id }, body: { outcome, reason: 'We checked again' } },
  );
}

async function listDecisionIds(route) {
  const { items } = await moderator.api.request(route);
  return items.map(({ id }) => id);
}

test('a member who is suspended with a socket open receives nothing more', async () => {
  const friend = await server.createMember();
  const group = await createGroup(friend, [member]);
  const client = await member.connectSocket();

  await penalizeMember(server, member, SUSPENSION);
  await sendMessage(await friend.connectSocket(), group.id, 'Are you there?');

  await waitUntil('the socket is closed', () => client.socket.disconnected);
  expect(client.getEvents('session:ended')).toMatchObject([
    { error: { code: 'account_suspended', reason: SUSPENSION.reason } },
  ]);
  expect(client.getEvents('message:new')).toEqual([]);
});

test('calls of a suspended member get 403 with the reason and the end date', async () => {
  const { suspendedUntil } = await penalizeMember(server, member, SUSPENSION);

  await expect(member.api.request('GET /feed')).rejects.toMatchObject({
    status: 403,
    code: 'account_suspended',
    reason: SUSPENSION.reason,
    until: suspendedUntil,
  });
});

test("a suspension makes the member's chat partners refetch", async () => {
  const friend = await server.createMember();
  await createGroup(friend, [member]);
  const client = await friend.connectSocket();
  await penalizeMember(server, member, SUSPENSION);

  expect(await client.waitForEvent('data:changed')).toEqual({
    resources: ['channels', 'messages'],
  });
});

test('the account always has the status of its strongest sanction in force', async () => {
  const sanctionArbitrary = fc.record({
    days: fc.constantFrom(1, 7, Infinity),
    isLifted: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(sanctionArbitrary, { minLength: 1, maxLength: 3 }),
      fc.constantFrom(0, 2, 8),
      async (sanctions, elapsedDays) => {
        const subject = await server.createMember();
        const decisions = [];
        for (const { days } of sanctions) {
          decisions.push(
            await penalizeMember(
              server,
              subject,
              days === Infinity ? BAN : { ...SUSPENSION, days },
            ),
          );
        }
        await Promise.all(
          decisions
            .filter((_decision, index) => sanctions[index].isLifted)
            .map(liftDecision),
        );
        server.clock.advanceBy(elapsedDays * DAY_MS);

        const longestDays = Math.max(
          0,
          ...sanctions
            .filter(({ isLifted }) => !isLifted)
            .map(({ days }) => days),
        );
        const restrictedState =
          longestDays === Infinity ? 'account_banned' : 'account_suspended';
        expect(await getAccountState(subject)).toBe(
          longestDays > elapsedDays ? restrictedState : 'active',
        );
      },
    ),
    { numRuns: 15 },
  );
});

test('the list of sanctions holds a ban until it is lifted', async () => {
  const decision = await penalizeMember(server, member, BAN);
  expect(await listDecisionIds('GET /moderation/sanctions')).toContain(
    decision.id,
  );

  await liftDecision(decision);

  expect(await listDecisionIds('GET /moderation/sanctions')).not.toContain(
    decision.id,
  );
});

describe('an appeal', () => {
  test('can be sent with the token from a refused sign-in', async () => {
    await penalizeMember(server, member, BAN);
    const refusal = await signInByEmail(server, member.email).catch(
      error => error,
    );
    const api = new ApiClient(server.url, refusal.token);
    const { notice } = await api.request('GET /me/sanction');
    await sendAppeal({ api }, notice);

    expect(await listDecisionIds('GET /moderation/appeals')).toContain(
      notice.id,
    );
  });

  test('cannot be sent a second time', async () => {
    const decision = await penalizeMember(server, member, WARNING);
    await sendAppeal(member, decision);

    await expect(
      sendAppeal(member, decision, 'One more thing'),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('can be retried with the same text', async () => {
    const decision = await penalizeMember(server, member, WARNING);
    const notice = await sendAppeal(member, decision);

    expect(await sendAppeal(member, decision)).toEqual(notice);
  });

  test("cannot be sent against another member's penalty", async () => {
    const decision = await penalizeMember(server, member, WARNING);

    await expect(
      sendAppeal(await server.createMember(), decision),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('ends the sanction when it is granted', async () => {
    const decision = await penalizeMember(server, member, BAN);
    await sendAppeal(member, decision);
    await resolveAppeal(decision, 'granted');

    expect(await getAccountState(member)).toBe('active');
  });

  test('leaves the sanction and shows the answer when it is denied', async () => {
    const decision = await penalizeMember(server, member, BAN);
    await sendAppeal(member, decision);
    await resolveAppeal(decision, 'denied');

    expect(await member.api.request('GET /me/sanction')).toMatchObject({
      notice: {
        action: 'ban',
        appeal: { status: 'denied', response: 'We checked again' },
      },
    });
  });

  test('is decided only once', async () => {
    const decision = await penalizeMember(server, member, BAN);
    await sendAppeal(member, decision);
    await resolveAppeal(decision, 'denied');

    await expect(resolveAppeal(decision, 'granted')).rejects.toMatchObject({
      code: 'already_resolved',
    });
  });

  test('leaves the queue when the sanction is lifted', async () => {
    const decision = await penalizeMember(server, member, BAN);
    await sendAppeal(member, decision);
    await liftDecision(decision);

    expect(await listDecisionIds('GET /moderation/appeals')).not.toContain(
      decision.id,
    );
  });

  test('cannot be decided by the moderator who sent it', async () => {
    const decision = await penalizeMember(server, moderator, WARNING);
    await sendAppeal(moderator, decision);

    await expect(resolveAppeal(decision, 'granted')).rejects.toMatchObject({
      code: 'own_case',
    });
  });
});

describe('after the reported member deletes their account', () => {
  let report;

  beforeEach(async () => {
    report = await sendReport(await server.createMember(), 'user', member);
    await member.api.request('DELETE /me');
  });

  test('a ban refuses their e-mail address', async () => {
    await resolveReport(moderator, report, BAN);

    await expect(signInByEmail(server, member.email)).rejects.toMatchObject({
      code: 'account_banned',
    });
  });

  test('lifting the ban frees the address and does not revive the account', async () => {
    await resolveReport(moderator, report, BAN);
    await liftDecision((await getReportDetail(moderator, report)).decision);

    expect((await signInByEmail(server, member.email)).id).not.toBe(member.id);
    expect(await getReportDetail(moderator, report)).toMatchObject({
      member: { status: 'deleted' },
    });
  });
});
