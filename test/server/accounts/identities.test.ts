import { MAX_IDENTITY_COUNT } from '@homefolk/contract/rules/signIn';
import { describe, expect, test } from 'vitest';
import {
  createMemberWithEmail,
  generateEmail,
  readCode,
  signInByEmail,
} from '../../support/accounts';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

async function requestAdditionCode({ api }, email = generateEmail()) {
  const { challengeId } = await api.request('POST /me/identities/code', {
    body: { email },
  });
  return { challengeId, code: readCode(server.inbox.mails, email) };
}

async function addEmail(member, email = generateEmail()) {
  const body = await requestAdditionCode(member, email);
  await member.api.request('POST /me/identities/verify', { body });
  return email;
}

async function listIdentities({ api }) {
  return (await api.request('GET /me/identities')).items;
}

function removeIdentity({ api }, { id }) {
  return api.request('DELETE /me/identities/:id', { params: { id } });
}

describe('adding an address', () => {
  test('lets it sign in to the same account', async () => {
    const member = await createMemberWithEmail(server);

    const email = await addEmail(member);

    expect((await signInByEmail(server, email)).id).toBe(member.id);
  });

  test('is refused, after the code, if another account has it', async () => {
    const member = await createMemberWithEmail(server);
    const owner = await createMemberWithEmail(server);
    const body = await requestAdditionCode(member, owner.email);

    await expect(
      member.api.request('POST /me/identities/verify', { body }),
    ).rejects.toMatchObject({
      code: 'identity_in_use',
    });
  });

  test('twice lists it once', async () => {
    const member = await createMemberWithEmail(server);

    await addEmail(member, member.email);

    expect(await listIdentities(member)).toMatchObject([
      { method: 'email', address: member.email },
    ]);
  });

  test("does not accept another member's code", async () => {
    const body = await requestAdditionCode(await createMemberWithEmail(server));
    const { api } = await createMemberWithEmail(server);

    await expect(
      api.request('POST /me/identities/verify', { body }),
    ).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('is refused past the maximum count', async () => {
    const member = await createMemberWithEmail(server);
    for (let count = 1; count < MAX_IDENTITY_COUNT; count += 1) {
      await addEmail(member);
    }

    await expect(addEmail(member)).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('removing an identity', () => {
  test('stops it from reaching the account', async () => {
    const member = await createMemberWithEmail(server);
    const [firstIdentity] = await listIdentities(member);
    await addEmail(member);

    await removeIdentity(member, firstIdentity);

    expect((await signInByEmail(server, member.email)).id).not.toBe(member.id);
  });

  test('keeps the last one, even when all are removed at once', async () => {
    const member = await createMemberWithEmail(server);
    await addEmail(member);
    const identities = await listIdentities(member);

    const errors = await Promise.all(
      identities.map(identity =>
        removeIdentity(member, identity).catch(error => error.code),
      ),
    );

    expect(errors.filter(Boolean)).toEqual(['last_identity']);
    expect(await listIdentities(member)).toHaveLength(1);
  });

  test('of another member answers not_found', async () => {
    const [identity] = await listIdentities(
      await createMemberWithEmail(server),
    );

    await expect(
      removeIdentity(await createMemberWithEmail(server), identity),
    ).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
