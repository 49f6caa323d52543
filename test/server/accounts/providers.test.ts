import { createSecretKey, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { revokeAppleGrantsJob } from '../../../server/src/services/accounts/appleGrants';
import {
  banReleasedIdentifiers,
  releaseIdentities,
} from '../../../server/src/services/accounts/releasedIdentifiers';
import { createMemberWithEmail, signInByEmail } from '../../support/accounts';
import { setUpServer } from '../setUpServer';
import {
  generateRsaKeys,
  SERVICES_ID,
  setUpIdentityProviders,
} from './localServers';

const INVALID_TOKEN = { code: 'invalid_identity_token' };

const { state, gateways, publicKeyPem, createProof } =
  await setUpIdentityProviders();
const server = await setUpServer({ gateways });

beforeEach(() => {
  state.isAvailable = true;
});

function postProof(provider, body) {
  return server.api.request(`POST /auth/${provider}`, { body });
}

function signIn(provider, claims?, signOptions?) {
  return postProof(provider, createProof(provider, claims, signOptions));
}

describe.each(['apple', 'google'])('%s', provider => {
  test('is offered', async () => {
    expect((await server.api.request('GET /auth/methods')).methods).toContain(
      provider,
    );
  });

  test('keys the account on sub, whatever the e-mail address', async () => {
    const sub = randomUUID();

    const first = await signIn(provider, {
      sub,
      email: 'old@homefolk.example',
    });
    const second = await signIn(provider, {
      sub,
      email: 'new@homefolk.example',
    });

    expect(second.me.id).toBe(first.me.id);
  });

  test.each([
    ['that has expired', { exp: 1_000_000 }, {}],
    ['for another audience', { aud: 'another.app' }, {}],
    ['from another issuer', { iss: 'https://issuer.example' }, {}],
    ['signed by another key', {}, { key: generateRsaKeys().privateKey }],
    ['with an unknown key id', {}, { keyid: 'key-2' }],
    ['without a signature', {}, { algorithm: 'none', key: null }],
    [
      'signed with the public key as a secret',
      {},
      { algorithm: 'HS256', key: createSecretKey(Buffer.from(publicKeyPem)) },
    ],
  ])('refuses a token %s', async (_description, claims, signOptions) => {
    await expect(signIn(provider, claims, signOptions)).rejects.toMatchObject(
      INVALID_TOKEN,
    );
  });

  test('refuses text that is not a token', async () => {
    const proof = { ...createProof(provider), idToken: 'not.a.token' };

    await expect(postProof(provider, proof)).rejects.toMatchObject(
      INVALID_TOKEN,
    );
  });

  test('refuses a replayed token', async () => {
    const proof = createProof(provider);
    await postProof(provider, proof);

    await expect(postProof(provider, proof)).rejects.toMatchObject(
      INVALID_TOKEN,
    );
  });

  test('refuses a replay whose signature is encoded differently', async () => {
    const proof = createProof(provider);
    await postProof(provider, proof);
    // The lowest bits of the last base64url character are padding.
    const nextCharacter = String.fromCharCode(
      proof.idToken.at(-1).charCodeAt(0) + 1,
    );
    const idToken = proof.idToken.slice(0, -1) + nextCharacter;

    await expect(
      postProof(provider, { ...proof, idToken }),
    ).rejects.toMatchObject(INVALID_TOKEN);
  });

  test('answers unavailable while its keys cannot be fetched', async () => {
    state.isAvailable = false;

    await expect(
      signIn(provider, {}, { keyid: 'key-2' }),
    ).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('can be added as a second way to sign in', async () => {
    const member = await createMemberWithEmail(server);
    const sub = randomUUID();

    await member.api.request(`POST /me/identities/${provider}`, {
      body: createProof(provider, { sub }),
    });

    expect((await signIn(provider, { sub })).me.id).toBe(member.id);
  });
});

describe('joining by e-mail address', () => {
  test.each([
    ['google', 'gmail.com', { email_verified: true }, true],
    [
      'google',
      'homefolk.example',
      { email_verified: true, hd: 'homefolk.example' },
      true,
    ],
    [
      'google',
      'homefolk.example',
      { email_verified: false, hd: 'homefolk.example' },
      false,
    ],
    ['google', 'homefolk.example', { email_verified: true }, false],
    ['apple', 'icloud.com', { email_verified: true }, true],
    ['apple', 'icloud.com', { email_verified: 'true' }, true],
    ['apple', 'icloud.com', { email_verified: 'false' }, false],
    ['apple', 'homefolk.example', { email_verified: true }, false],
  ])(
    '%s at %s with %j joins: %s',
    async (provider, domain, claims, isJoinExpected) => {
      const email = `${randomUUID()}@${domain}`;
      const account = await signInByEmail(server, email);

      const { me } = await signIn(provider, {
        ...claims,
        email: email.toUpperCase(),
      });

      expect(me.id === account.id).toBe(isJoinExpected);
    },
  );

  test('a code to the Gmail address reaches the account that Google created', async () => {
    const email = `${randomUUID()}@gmail.com`;
    const { me } = await signIn('google', { email, email_verified: true });

    expect((await signInByEmail(server, email)).id).toBe(me.id);
  });

  test('a banned Gmail address cannot return through Google', async () => {
    const email = `${randomUUID()}@gmail.com`;
    const { id } = await signInByEmail(server, email);
    await releaseIdentities(server.context, id);
    await banReleasedIdentifiers(server.context, id);

    await expect(
      signIn('google', { email, email_verified: true }),
    ).rejects.toMatchObject({ code: 'account_banned' });
  });
});

test("Google's issuer is accepted without its scheme", async () => {
  await expect(
    signIn('google', { iss: 'accounts.google.com' }),
  ).resolves.toHaveProperty('token');
});

describe('Apple', () => {
  test("receives the web flow's redirect address in the code exchange", async () => {
    const redirectUri = 'https://homefolk.example/apple';

    await postProof('apple', { ...createProof('apple'), redirectUri });

    expect(state.lastForm).toMatchObject({ redirect_uri: redirectUri });
  });

  test("accepts Android's Services id as the audience", async () => {
    await expect(signIn('apple', { aud: SERVICES_ID })).resolves.toHaveProperty(
      'token',
    );
  });

  test.each([
    { nonce: 'another-nonce' },
    { authorizationCode: 'expired-code' },
  ])('refuses a valid token sent with %j', async overrides => {
    const proof = { ...createProof('apple'), ...overrides };

    await expect(postProof('apple', proof)).rejects.toMatchObject(
      INVALID_TOKEN,
    );
  });

  /** Signs up with Apple, releases the account's identities, and returns its refresh token. */
  async function releaseAppleAccount({ isAppleAvailable }) {
    const proof = createProof('apple');
    const { me } = await postProof('apple', proof);
    state.isAvailable = isAppleAvailable;
    await releaseIdentities(server.context, me.id);
    await server.waitForJobs();
    return `refresh-${proof.authorizationCode}`;
  }

  test('revokes the refresh token of a deleted account', async () => {
    const refreshToken = await releaseAppleAccount({ isAppleAvailable: true });

    expect(state.revokedTokens).toContain(refreshToken);
  });

  test('retries a revocation that failed', async () => {
    const refreshToken = await releaseAppleAccount({ isAppleAvailable: false });
    state.isAvailable = true;

    await revokeAppleGrantsJob.run(server.context);

    expect(state.revokedTokens).toContain(refreshToken);
  });

  test('revokes the refresh token of a removed identity', async () => {
    const { api } = await createMemberWithEmail(server);
    const proof = createProof('apple');
    await api.request('POST /me/identities/apple', { body: proof });
    const { items } = await api.request('GET /me/identities');

    await api.request('DELETE /me/identities/:id', {
      params: { id: items.find(identity => identity.method === 'apple').id },
    });
    await server.waitForJobs();

    expect(state.revokedTokens).toContain(`refresh-${proof.authorizationCode}`);
  });
});
