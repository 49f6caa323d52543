import { DAY_MS } from '@homefolk/contract/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { expireRequestsJob } from '../../../server/src/services/connections/requestExpiry';
import {
  connectMembers,
  INTRODUCTION_NOTE,
  sendRequest,
} from '../../support/connections';
import { blockMember } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  answerRequest,
  countOutcomes,
  createMembers,
  getProfile,
  listAllPages,
  listItems,
  listMessages,
  listNotifications,
  updateMember,
} from './helpers';

const REPLY_NOTE = 'Welcome! I am from Enugu as well.';

const server = await setUpServer();
let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await createMembers(server, 2);
});

describe('sending', () => {
  test('a request is listed for both members', async () => {
    const { id } = await sendRequest(sender, recipient);

    expect(await listItems(recipient, 'GET /requests/incoming')).toMatchObject([
      {
        id,
        note: INTRODUCTION_NOTE,
        status: 'pending',
        member: { id: sender.id },
      },
    ]);
    expect(await listItems(sender, 'GET /requests/outgoing')).toMatchObject([
      { id, member: { id: recipient.id } },
    ]);
  });

  test('the recipient is notified', async () => {
    const { id } = await sendRequest(sender, recipient);

    expect(await listNotifications(server, recipient)).toMatchObject([
      { event: 'request_received', targetId: id },
    ]);
  });

  test.each([
    ['19 characters', 'a'.repeat(19), 'too_short'],
    ['19 characters and outer spaces', `  ${'a'.repeat(19)}  `, 'too_short'],
    ['301 characters', 'a'.repeat(301), 'too_long'],
  ])('a note of %s is refused', async (_name, note, cause) => {
    await expect(sendRequest(sender, recipient, note)).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { note: cause },
    });
  });

  test('a note is measured in graphemes', async () => {
    const note = '👩🏾‍⚕️'.repeat(300);

    expect(await sendRequest(sender, recipient, note)).toMatchObject({ note });
  });

  test('a request to oneself is refused', async () => {
    await expect(sendRequest(sender, sender)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('a request to a connection is refused', async () => {
    await connectMembers(sender, recipient);

    await expect(sendRequest(recipient, sender)).rejects.toMatchObject({
      code: 'already_connected',
    });
  });

  test('concurrent requests to one member create one', async () => {
    const calls = Array.from({ length: 5 }, () =>
      sendRequest(sender, recipient),
    );

    expect(await countOutcomes(calls)).toEqual({ ok: 1, request_pending: 4 });
  });

  test('incoming requests are paged without a gap or a repeat', async () => {
    const senders = await createMembers(server, 25);
    await Promise.all(senders.map(member => sendRequest(member, recipient)));

    const requests = await listAllPages(recipient, 'GET /requests/incoming');

    expect(requests.map(request => request.fromId).sort()).toEqual(
      senders.map(member => member.id).sort(),
    );
  });
});

describe('who can be asked', () => {
  test.each([
    ['nobody', 'approved', { cannot_request: 1 }],
    ['verified', 'pending', { cannot_request: 1 }],
    ['verified', 'approved', { ok: 1 }],
  ])(
    'policy %s with a sender whose verification is %s',
    async (requestPolicy, verification, expected) => {
      const from = await server.createMember({ verification });
      const to = await server.createMember({ requestPolicy });

      expect(await countOutcomes([sendRequest(from, to)])).toEqual(expected);
    },
  );

  test.each(['paused', 'privateBrowsing'])(
    'a stranger with %s set is not found',
    async field => {
      const hiddenMember = await server.createMember({ [field]: true });

      await expect(sendRequest(sender, hiddenMember)).rejects.toMatchObject({
        code: 'not_found',
      });
    },
  );

  test('a blocker is not found', async () => {
    await blockMember(recipient, sender);

    await expect(sendRequest(sender, recipient)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('accepting', () => {
  test('the note becomes the first message', async () => {
    const { chatChannelId } = await connectMembers(sender, recipient);

    expect(await listMessages(recipient, chatChannelId)).toMatchObject([
      { senderId: sender.id, body: INTRODUCTION_NOTE },
    ]);
  });

  test('the sender is notified', async () => {
    const { chatChannelId } = await connectMembers(sender, recipient);

    expect(await listNotifications(server, sender)).toMatchObject([
      { event: 'request_accepted', targetId: chatChannelId },
    ]);
  });

  test("the recipient's own notification is marked as read", async () => {
    await connectMembers(sender, recipient);

    expect(await listNotifications(server, recipient)).toMatchObject([
      { event: 'request_received', read: true },
    ]);
  });

  test('concurrent acceptances return one connection', async () => {
    const request = await sendRequest(sender, recipient);

    const [first, second] = await Promise.all([
      answerRequest(recipient, 'accept', request),
      answerRequest(recipient, 'accept', request),
    ]);

    expect(second.id).toBe(first.id);
  });

  test.each(['accept', 'decline'])(
    'the sender cannot %s their own request',
    async answer => {
      const request = await sendRequest(sender, recipient);

      await expect(
        answerRequest(sender, answer, request),
      ).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  test.each(['accept', 'decline', 'withdraw'])(
    'a third member cannot %s a request',
    async answer => {
      const request = await sendRequest(sender, recipient);

      await expect(
        answerRequest(await server.createMember(), answer, request),
      ).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  test('a crossed request connects the two, with both notes in order', async () => {
    await sendRequest(sender, recipient);

    const { status, chatChannelId } = await sendRequest(
      recipient,
      sender,
      REPLY_NOTE,
    );

    expect(status).toBe('accepted');
    expect(await listMessages(sender, chatChannelId)).toMatchObject([
      { body: INTRODUCTION_NOTE },
      { body: REPLY_NOTE },
    ]);
  });

  test('requests that cross concurrently create one connection', async () => {
    await Promise.all([
      sendRequest(sender, recipient),
      sendRequest(recipient, sender),
    ]);

    expect(await listItems(sender, 'GET /connections')).toHaveLength(1);
  });

  test("a suspended sender's request is not counted", async () => {
    await sendRequest(sender, recipient);
    await sendRequest(await server.createMember(), recipient);

    await updateMember(server, sender, sql`status = 'suspended'`);

    expect(await recipient.api.request('GET /requests/incoming/count')).toEqual(
      { count: 1 },
    );
  });
});

describe('declining', () => {
  let request;

  beforeEach(async () => {
    request = await sendRequest(sender, recipient);
    server.clock.advanceBy(10 * DAY_MS);
    await answerRequest(recipient, 'decline', request);
  });

  test("the request leaves the recipient's list", async () => {
    expect(await listItems(recipient, 'GET /requests/incoming')).toEqual([]);
  });

  test('the sender still sees it as pending', async () => {
    expect(await listItems(sender, 'GET /requests/outgoing')).toMatchObject([
      { id: request.id, status: 'pending' },
    ]);
    expect(await getProfile(sender, recipient)).toMatchObject({
      relationship: { state: 'outgoing' },
    });
  });

  test('withdrawing it does not end the cooldown', async () => {
    await answerRequest(sender, 'withdraw', request);

    await expect(sendRequest(sender, recipient)).rejects.toMatchObject({
      code: 'request_too_soon',
    });
  });

  test.each([
    [29, { request_too_soon: 1 }],
    [30, { ok: 1 }],
  ])('a new request %i days after the decline', async (dayCount, expected) => {
    server.clock.advanceBy(dayCount * DAY_MS);

    expect(await countOutcomes([sendRequest(sender, recipient)])).toEqual(
      expected,
    );
  });

  test('a later request from the recipient connects the two', async () => {
    expect(await sendRequest(recipient, sender)).toMatchObject({
      status: 'accepted',
    });
  });
});

describe('withdrawing', () => {
  test('a withdrawn request cannot be accepted', async () => {
    const request = await sendRequest(sender, recipient);
    await answerRequest(sender, 'withdraw', request);

    await expect(
      answerRequest(recipient, 'accept', request),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test("the recipient's notification is removed", async () => {
    await answerRequest(
      sender,
      'withdraw',
      await sendRequest(sender, recipient),
    );

    expect(await listNotifications(server, recipient)).toEqual([]);
  });

  test('a third request to one member in 30 days is refused', async () => {
    await answerRequest(
      sender,
      'withdraw',
      await sendRequest(sender, recipient),
    );
    await answerRequest(
      sender,
      'withdraw',
      await sendRequest(sender, recipient),
    );

    await expect(sendRequest(sender, recipient)).rejects.toMatchObject({
      code: 'request_too_soon',
    });
  });
});

describe('after 30 days', () => {
  let request;

  beforeEach(async () => {
    request = await sendRequest(sender, recipient);
    server.clock.advanceBy(30 * DAY_MS);
  });

  test('a request cannot be accepted', async () => {
    await expect(
      answerRequest(recipient, 'accept', request),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a request in the other direction is a new one', async () => {
    expect(await sendRequest(recipient, sender)).toMatchObject({
      status: 'pending',
    });
  });

  test('the job expires it, and leaves a newer one pending', async () => {
    await sendRequest(await server.createMember(), recipient);

    await expireRequestsJob.run(server.context);

    const rows = await server.context.db.query(
      sql`SELECT status FROM connection_requests WHERE to_id = ${recipient.id} ORDER BY created_at`,
    );
    expect(rows).toEqual([{ status: 'expired' }, { status: 'pending' }]);
  });
});
