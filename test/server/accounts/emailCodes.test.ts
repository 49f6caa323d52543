import { DAY_MS, HOUR_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { deleteExpiredSignInDataJob } from '../../../server/src/services/accounts/expiry';
import { findUserIdByIdentity } from '../../../server/src/services/accounts/identities';
import { issueCode } from '../../../server/src/services/accounts/issueCode';
import { verifyCode } from '../../../server/src/services/accounts/verifyCode';
import {
  createMemberWithEmail,
  generateEmail,
  readCode,
  requestEmailCode,
  signInByEmail,
} from '../../support/accounts';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function postCodeRequest(body) {
  return server.api.request('POST /auth/code', { body });
}

function postProof(body) {
  return server.api.request('POST /auth/verify', { body });
}

/** Sends `count` wrong guesses at once and returns their error codes. */
function sendWrongGuesses({ challengeId, code }, count) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  const guesses = Array.from({ length: count }, () =>
    postProof({ challengeId, code: wrongCode }).catch(error => error.code),
  );
  return Promise.all(guesses);
}

async function exhaustHourlyFailures(email) {
  for (let codeIndex = 0; codeIndex < 3; codeIndex += 1) {
    await sendWrongGuesses(await requestEmailCode(server, email), 5);
  }
}

async function exhaustHourlyCodes(email) {
  await Promise.allSettled(
    Array.from({ length: 35 }, (_, index) =>
      issueCode(
        server.context,
        { email },
        { purpose: 'sign_in', networkAddress: `192.0.2.${index}` },
      ),
    ),
  );
}

describe('signing in', () => {
  test('a new address gets an account that awaits onboarding', async () => {
    const { api } = await signInByEmail(server);

    expect(await api.request('GET /me')).toMatchObject({
      isOnboarded: false,
      birthDate: null,
    });
  });

  test('case and outer spaces in an address lead to the same account', async () => {
    const { id, email } = await createMemberWithEmail(server);

    const { challengeId } = await postCodeRequest({
      email: ` \u200F${email.toUpperCase()} `,
    });
    const { me } = await postProof({
      challengeId,
      code: readCode(server.inbox.mails, email),
    });

    expect(me.id).toBe(id);
  });

  test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '০১২৩৪৫৬৭৮৯', '０１２３４５６７８９'])(
    'a code typed in the digits %s signs in',
    async digits => {
      const { challengeId, code } = await requestEmailCode(
        server,
        generateEmail(),
      );

      const result = await postProof({
        challengeId,
        code: code.replace(/\d/g, digit => digits[digit]),
      });

      expect(result.token).toEqual(expect.any(String));
    },
  );

  test('two codes for a new address, verified at once, create one account', async () => {
    const email = generateEmail();
    const proofs = [
      await requestEmailCode(server, email),
      await requestEmailCode(server, email),
    ];

    const [first, second] = await Promise.all(proofs.map(postProof));

    expect(first.me.id).toBe(second.me.id);
  });

  test('the reply and the mail are the same whether or not the account exists', async () => {
    async function observeRequest(email) {
      const reply = await postCodeRequest({ email });
      return [
        Object.keys(reply),
        server.inbox.mails.at(-1).text.replace(/\d/g, '0'),
      ];
    }
    const { email } = await createMemberWithEmail(server);

    expect(await observeRequest(email)).toEqual(
      await observeRequest(generateEmail()),
    );
  });

  test('the mail is in the requested language', async () => {
    await postCodeRequest({ email: generateEmail(), locale: 'ar' });

    expect(server.inbox.mails.at(-1).text).toMatch(/^رمز.*\d{6}/s);
  });

  test.each([
    {},
    { email: 'amara' },
    { email: 'a@homefolk.example,b@homefolk.example' },
    { email: 'a@homefolk.example\r\nBcc: b@homefolk.example' },
    { email: `${'a'.repeat(300)}@homefolk.example` },
    { email: 'a@homefolk.example', phone: '+447700900123' },
  ])('malformed request %# is refused', async body => {
    await expect(postCodeRequest(body)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('a code', () => {
  test('is stored hashed', async () => {
    const { challengeId, code } = await requestEmailCode(
      server,
      'hashed@homefolk.example',
    );

    const row = await server.context.db.queryOne(
      sql`SELECT * FROM code_challenges WHERE id = ${challengeId}`,
    );

    expect(JSON.stringify(row)).not.toContain(code);
  });

  test('works once, even when sent twice at once', async () => {
    const proof = await requestEmailCode(server, generateEmail());

    const results = await Promise.allSettled([
      postProof(proof),
      postProof(proof),
    ]);

    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('works after nine minutes', async () => {
    const proof = await requestEmailCode(server, generateEmail());
    server.clock.advanceBy(9 * MINUTE_MS);

    await expect(postProof(proof)).resolves.toHaveProperty('token');
  });

  test('expires after ten minutes', async () => {
    const proof = await requestEmailCode(server, generateEmail());
    server.clock.advanceBy(10 * MINUTE_MS);

    await expect(postProof(proof)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  test('works on the fifth attempt', async () => {
    const proof = await requestEmailCode(server, generateEmail());
    await sendWrongGuesses(proof, 4);

    await expect(postProof(proof)).resolves.toHaveProperty('token');
  });

  test('is compared with only five of twenty concurrent guesses', async () => {
    const proof = await requestEmailCode(server, generateEmail());

    const errorCodes = await sendWrongGuesses(proof, 20);

    expect(errorCodes.filter(code => code === 'invalid_code')).toHaveLength(5);
    await expect(postProof(proof)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });
});

describe('a deletion code', () => {
  const scope = {
    purpose: 'delete_account',
    networkAddress: '127.0.0.1',
  } as const;

  async function requestDeletionCode(email) {
    const { challengeId } = await issueCode(server.context, { email }, scope);
    return { challengeId, code: readCode(server.inbox.mails, email) };
  }

  test('does not sign in', async () => {
    const proof = await requestDeletionCode(generateEmail());

    await expect(postProof(proof)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  test('proves its address without creating an account', async () => {
    const email = generateEmail();

    const address = await verifyCode(
      server.context,
      await requestDeletionCode(email),
      scope,
    );

    expect(address.identifier).toBe(email);
    expect(await findUserIdByIdentity(server.context, address)).toBeUndefined();
  });
});

describe('limits on an address', () => {
  test('a new code does not reset the failure limit', async () => {
    const email = generateEmail();
    await exhaustHourlyFailures(email);

    await expect(signInByEmail(server, email)).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSec: expect.any(Number),
    });
  });

  test('the owner signs in once the failures leave the window', async () => {
    const { id, email } = await createMemberWithEmail(server);
    await exhaustHourlyFailures(email);
    server.clock.advanceBy(HOUR_MS);

    expect((await signInByEmail(server, email)).id).toBe(id);
  });

  test('failures in different hours add up to the daily limit', async () => {
    const email = generateEmail();
    await exhaustHourlyFailures(email);
    server.clock.advanceBy(HOUR_MS);
    await exhaustHourlyFailures(email);
    server.clock.advanceBy(HOUR_MS);

    await expect(signInByEmail(server, email)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  test("one network address cannot use up an address's codes", async () => {
    const email = generateEmail();
    const scope = { purpose: 'sign_in', networkAddress: '192.0.2.1' } as const;

    await Promise.allSettled(
      Array.from({ length: 40 }, () =>
        issueCode(server.context, { email }, scope),
      ),
    );

    await expect(signInByEmail(server, email)).resolves.toHaveProperty('token');
  });

  test('many network addresses send thirty mails in an hour', async () => {
    const email = generateEmail();

    await exhaustHourlyCodes(email);

    expect(server.inbox.mails.filter(mail => mail.to === email)).toHaveLength(
      30,
    );
  });

  test('twenty concurrent requests send ten mails', async () => {
    const email = generateEmail();

    await Promise.allSettled(
      Array.from({ length: 20 }, () => postCodeRequest({ email })),
    );

    expect(server.inbox.mails.filter(mail => mail.to === email)).toHaveLength(
      10,
    );
  });

  test('requests during a mail outage do not count', async () => {
    const email = generateEmail();
    const sendMail = vi
      .spyOn(server.context.gateways.mail, 'sendMail')
      .mockRejectedValue(new Error());
    await Promise.allSettled(
      Array.from({ length: 10 }, () => postCodeRequest({ email })),
    );
    sendMail.mockRestore();

    await expect(postCodeRequest({ email })).resolves.toHaveProperty(
      'challengeId',
    );
  });
});

test('the last code that one network address may request names a fallback address', async () => {
  const email = generateEmail();

  for (let index = 0; index < 10; index += 1) {
    await postCodeRequest({ email });
  }

  expect(server.inbox.mails.at(-1).text).toMatch(/\+[\da-f]{12}@/);
});

describe('an address whose codes are used up', () => {
  let owner;
  let fallbackAddress;

  async function signInByFallbackAddress() {
    const { challengeId } = await postCodeRequest({ email: fallbackAddress });
    return postProof({
      challengeId,
      code: readCode(server.inbox.mails, owner.email),
    });
  }

  function listFallbackAddresses() {
    return server.inbox.mails
      .filter(mail => mail.to === owner.email)
      .flatMap(mail => mail.text.match(/\S+@\S+/g) ?? []);
  }

  beforeEach(async () => {
    owner = await createMemberWithEmail(server);
    await exhaustHourlyCodes(owner.email);
    [fallbackAddress] = listFallbackAddresses();
  });

  test('is sent a fallback address in one mail', () => {
    expect(listFallbackAddresses()).toHaveLength(1);
  });

  test('admits its owner through the fallback address', async () => {
    expect((await signInByFallbackAddress()).me.id).toBe(owner.id);
  });

  test('admits its owner with two codes at the failure limit', async () => {
    server.clock.advanceBy(HOUR_MS);
    await exhaustHourlyFailures(owner.email);
    await exhaustHourlyCodes(owner.email);
    await Promise.allSettled([signInByFallbackAddress()]);

    expect((await signInByFallbackAddress()).me.id).toBe(owner.id);
  });

  test('keeps its fallback address after the limit has passed', async () => {
    server.clock.advanceBy(100 * DAY_MS);

    expect((await signInByFallbackAddress()).me.id).toBe(owner.id);
  });

  test("does not share the fallback address's tag with another address", async () => {
    const email = `other${fallbackAddress}`;

    await postCodeRequest({ email });

    expect(server.inbox.mails.at(-1).to).toBe(email);
  });
});

describe('an address at its failure limit', () => {
  let email;

  function attemptSignIn() {
    return signInByEmail(server, email).then(
      () => 'signed_in',
      error => error.code,
    );
  }

  beforeEach(async () => {
    email = generateEmail();
    await exhaustHourlyFailures(email);
  });

  test('admits its owner with a second correct code', async () => {
    await attemptSignIn();

    expect(await attemptSignIn()).toBe('signed_in');
  });

  test('needs two more codes for the next sign-in', async () => {
    await attemptSignIn();
    await attemptSignIn();

    expect(await attemptSignIn()).toBe('rate_limited');
  });

  test('does not count a wrong guess as the first code', async () => {
    await sendWrongGuesses(await requestEmailCode(server, email), 1);

    expect(await attemptSignIn()).toBe('rate_limited');
  });

  test('does not count a wrong guess as the second code', async () => {
    await attemptSignIn();

    expect(
      await sendWrongGuesses(await requestEmailCode(server, email), 1),
    ).toEqual(['rate_limited']);
  });

  test('does not count one code twice', async () => {
    const proof = await requestEmailCode(server, email);
    await Promise.allSettled([postProof(proof)]);

    await expect(postProof(proof)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });
});

test('the expiry job erases old challenges and limit events', async () => {
  await requestEmailCode(server, generateEmail());
  server.clock.advanceBy(DAY_MS);

  await deleteExpiredSignInDataJob.run(server.context);

  const rows = await server.context.db.query(
    sql`SELECT FROM code_challenges UNION ALL SELECT FROM rolling_limit_events`,
  );
  expect(rows).toEqual([]);
});

describe('a server with only the required settings', () => {
  test('offers e-mail alone', async () => {
    expect(await server.api.request('GET /auth/methods')).toEqual({
      methods: ['email'],
    });
  });

  test.each([
    ['POST /auth/code', { phone: '+447700900123' }],
    ['POST /auth/google', { idToken: 'token' }],
    [
      'POST /auth/apple',
      { idToken: 'token', nonce: 'nonce', authorizationCode: 'code' },
    ],
  ])('refuses %s with %j', async (route, body) => {
    await expect(server.api.request(route, { body })).rejects.toMatchObject({
      code: 'method_unavailable',
    });
  });
});
