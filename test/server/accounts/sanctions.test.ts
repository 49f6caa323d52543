import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import {
  banReleasedIdentifiers,
  releaseIdentities,
} from '../../../server/src/services/accounts/releasedIdentifiers';
import { createMemberWithEmail, signInByEmail } from '../../support/accounts';
import { ApiClient } from '../../support/apiClient';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

async function createSanctionedMember(status) {
  const member = await createMemberWithEmail(server);
  const until =
    status === 'suspended' ? addMilliseconds(server.clock.now(), DAY_MS) : null;
  await server.context.db.execute(sql`
    UPDATE users SET status = ${status}, status_reason = 'Spam', suspended_until = ${until}
    WHERE id = ${member.id}`);
  return { ...member, until };
}

function getSignInError(email) {
  return signInByEmail(server, email).catch(error => error);
}

test("a suspended member's sign-in answers 403 with the reason and end date", async () => {
  const { email, until } = await createSanctionedMember('suspended');

  expect(await getSignInError(email)).toMatchObject({
    status: 403,
    code: 'account_suspended',
    reason: 'Spam',
    until: until.toISOString(),
  });
});

test("the token in a banned member's refusal opens session routes only", async () => {
  const { email } = await createSanctionedMember('banned');

  const api = new ApiClient(server.url, (await getSignInError(email)).token);

  await expect(api.request('GET /me')).rejects.toMatchObject({
    code: 'account_banned',
    reason: 'Spam',
  });
  await expect(api.request('POST /auth/sign-out')).resolves.toBeUndefined();
});

test('sign-in works as soon as a suspension ends', async () => {
  const { id, email } = await createSanctionedMember('suspended');
  server.clock.advanceBy(DAY_MS);

  expect((await signInByEmail(server, email)).id).toBe(id);
});

describe("a deleted account's address", () => {
  test('starts a new account', async () => {
    const { id, email } = await createMemberWithEmail(server);
    await releaseIdentities(server.context, id);

    expect((await signInByEmail(server, email)).id).not.toBe(id);
  });

  test('is refused while its suspension lasts', async () => {
    const { id, email } = await createSanctionedMember('suspended');
    await releaseIdentities(server.context, id);

    expect(await getSignInError(email)).toMatchObject({
      code: 'account_suspended',
    });
  });

  test('stays banned after the purge', async () => {
    const { id, email } = await createSanctionedMember('banned');
    await releaseIdentities(server.context, id);
    await banReleasedIdentifiers(server.context, id);
    await server.context.db.execute(sql`DELETE FROM users WHERE id = ${id}`);

    expect(await getSignInError(email)).toMatchObject({
      status: 403,
      code: 'account_banned',
    });
  });
});
