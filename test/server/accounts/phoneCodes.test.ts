import { DAY_MS } from '@homefolk/contract/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { readCode } from '../../support/accounts';
import { setUpServer } from '../setUpServer';
import { setUpSmsRelay } from './localServers';

const PHONE = '+447700900123';

const relay = await setUpSmsRelay();
const server = await setUpServer({
  settings: {
    SMS_RELAY_URL: relay.url,
    SMS_RELAY_TOKEN: 'relay-token',
    SMS_PER_DAY: '105',
    TRUST_PROXY: '1',
  },
});

beforeEach(() => {
  server.clock.advanceBy(DAY_MS);
  Object.assign(relay, { status: 202, messages: [] });
});

function postCodeRequest(body) {
  return server.api.request('POST /auth/code', { body });
}

/** Posts `bodies` as a proxy would forward them from `networkAddress`, and returns the statuses. */
async function postFromNetwork(networkAddress, bodies) {
  const statuses = [];
  for (const body of bodies) {
    const response = await fetch(`${server.url}/api/auth/code`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Forwarded-For': networkAddress,
      },
      body: JSON.stringify(body),
    });
    await response.arrayBuffer();
    statuses.push(response.status);
  }
  return statuses;
}

function createPhoneRequests(count) {
  return Array.from({ length: count }, (_, index) => ({
    phone: `+${447700900000 + index}`,
  }));
}

test('phone is offered once a relay is set', async () => {
  expect(await server.api.request('GET /auth/methods')).toEqual({
    methods: ['email', 'phone'],
  });
});

test('the code that the relay receives signs in', async () => {
  const { challengeId } = await postCodeRequest({ phone: PHONE });

  const result = await server.api.request('POST /auth/verify', {
    body: { challengeId, code: readCode(relay.messages, PHONE) },
  });

  expect(result.me.isOnboarded).toBe(false);
});

test.each([
  { phone: ' +44 (7700) 900-123 ' },
  { phone: '0044 7700 900123' },
  { phone: '07700 900123', phoneCountry: 'GB' },
  { phone: '+44 7700 900123', phoneCountry: 'DE' },
  { phone: '+٤٤٧٧٠٠٩٠٠١٢٣' },
  { phone: '+৪৪৭৭০০৯০০১২৩' },
  { phone: '\u202A+44 7700 900123\u202C' },
])('%j reaches the relay in E.164 form, with its token', async body => {
  await postCodeRequest(body);

  expect(relay.messages).toMatchObject([
    { to: PHONE, authorization: 'Bearer relay-token' },
  ]);
});

test.each(['', '12', 'not a number', '07700 900123'])(
  'the number "%s" is refused',
  async phone => {
    await expect(postCodeRequest({ phone })).rejects.toMatchObject({
      fields: { phone: 'invalid_phone' },
    });
  },
);

test('a failing relay gives delivery_failed', async () => {
  relay.status = 500;

  await expect(postCodeRequest({ phone: PHONE })).rejects.toMatchObject({
    code: 'delivery_failed',
  });
});

test('one network address gets 100 SMS a day', async () => {
  const statuses = await postFromNetwork('192.0.2.1', createPhoneRequests(101));

  expect(statuses.indexOf(429)).toBe(100);
});

test('all network addresses together get SMS_PER_DAY', async () => {
  await Promise.all([
    postFromNetwork('192.0.2.2', createPhoneRequests(60)),
    postFromNetwork('192.0.2.3', createPhoneRequests(60)),
  ]);

  expect(relay.messages).toHaveLength(105);
});

test('one network address gets 1,000 code requests an hour', async () => {
  const statuses = await postFromNetwork('192.0.2.4', Array(1001).fill({}));

  expect(statuses.indexOf(429)).toBe(1000);
});
