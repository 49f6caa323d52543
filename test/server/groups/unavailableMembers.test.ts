import { beforeEach, describe, expect, test } from 'vitest';
import { createGroup } from '../../support/connections';
import { blockMember, penalizeMember, SUSPENSION } from '../../support/safety';
import { createMembers, listItems } from '../connections/helpers';
import { setUpServer } from '../setUpServer';
import { getGroup, removeMember, setAdminRole } from './helpers';

const server = await setUpServer();
let owner;
let member;
let observer;
let group;

function removeUnavailableMembers(admin) {
  return admin.api.request('DELETE /groups/:id/unavailable-members', {
    params: { id: group.id },
  });
}

async function listMemberIds() {
  return (await getGroup(observer, group)).memberIds;
}

beforeEach(async () => {
  [owner, member, observer] = await createMembers(server, 3);
  group = await createGroup(owner, [member, observer]);
});

describe('removing unavailable members', () => {
  test('removes a member who blocked the admin', async () => {
    await blockMember(member, owner);

    await removeUnavailableMembers(owner);

    expect(await listMemberIds()).toEqual([owner.id, observer.id]);
  });

  test('succeeds when there are none', async () => {
    await removeUnavailableMembers(owner);

    expect(await listMemberIds()).toHaveLength(3);
  });

  test('keeps a member whom the admin blocked', async () => {
    await blockMember(owner, member);

    await removeUnavailableMembers(owner);

    expect(await listMemberIds()).toContain(member.id);
  });

  test('keeps the owner', async () => {
    await setAdminRole(owner, group, member, true);
    await blockMember(owner, member);

    await removeUnavailableMembers(member);

    expect(await listMemberIds()).toContain(owner.id);
  });

  test('is for admins only', async () => {
    await expect(removeUnavailableMembers(member)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe.each([
  ['blocked the admin', () => blockMember(member, owner)],
  ['is suspended', () => penalizeMember(server, member, SUSPENSION)],
  ['deleted their account', () => member.api.request('DELETE /me')],
])('a member who %s', (_state, makeUnavailable) => {
  test('is not found for a change of role', async () => {
    await makeUnavailable();

    await expect(
      setAdminRole(owner, group, member, false),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is removed by id without an error', async () => {
    await makeUnavailable();

    await expect(removeMember(owner, group, member)).resolves.toBeUndefined();
  });

  test('is absent from the members whom the admin blocked', async () => {
    await blockMember(owner, member);
    await makeUnavailable();

    expect(
      await listItems(owner, 'GET /groups/:id/blocked-members', {
        params: { id: group.id },
      }),
    ).toEqual([]);
  });
});
