import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../../server/src/context';
import { sql } from '../../../server/src/db/sql';
import { leaveAllGroups } from '../../../server/src/services/groups/departures';
import { replaceBannedOwnersJob } from '../../../server/src/services/groups/roles';
import { sendMessage } from '../../support/chat';
import { createGroup } from '../../support/connections';
import { blockMember } from '../../support/safety';
import {
  countOutcomes,
  createMembers,
  getProfile,
  listItems,
  listMessages,
  updateMember,
} from '../connections/helpers';
import { setUpServer } from '../setUpServer';
import {
  addMembers,
  createConnectedMembers,
  getGroup,
  leaveGroup,
  removeMember,
  setAdminRole,
} from './helpers';

const server = await setUpServer();
let owner;
let olderMember;
let newerMember;
let group;

function listBlockedMembers(admin) {
  return listItems(admin, 'GET /groups/:id/blocked-members', {
    params: { id: group.id },
  });
}

beforeEach(async () => {
  [owner, olderMember] = await createMembers(server, 2);
  group = await createGroup(owner, [olderMember]);
  [newerMember] = await createConnectedMembers(server, owner, 1);
  await addMembers(owner, group, [newerMember]);
});

describe('adding', () => {
  test('a new member sees nothing from before they joined', async () => {
    expect(await listMessages(newerMember, group.chatChannelId)).toMatchObject([
      {
        senderId: owner.id,
        system: { event: 'member_added', subject: { id: newerMember.id } },
      },
    ]);
  });

  test('a member who is not an admin cannot add', async () => {
    const connections = await createConnectedMembers(server, olderMember, 1);

    await expect(
      addMembers(olderMember, group, connections),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("an admin cannot add another admin's connection", async () => {
    const connections = await createConnectedMembers(server, owner, 1);
    await setAdminRole(owner, group, olderMember, true);

    await expect(
      addMembers(olderMember, group, connections),
    ).rejects.toMatchObject({ code: 'not_connected' });
  });

  test('adding a current member changes nothing', async () => {
    expect(await addMembers(owner, group, [newerMember])).toEqual({
      addedIds: [],
      invitedIds: [],
    });
  });

  test('the limit of 100 members holds under concurrent additions', async () => {
    const candidates = await createConnectedMembers(server, owner, 102);
    await addMembers(owner, group, candidates.slice(0, 94));

    const calls = candidates
      .slice(94)
      .map(candidate => addMembers(owner, group, [candidate]));

    expect(await countOutcomes(calls)).toEqual({ ok: 3, group_full: 5 });
    expect((await getGroup(owner, group)).members).toHaveLength(100);
  });
});

describe('removing', () => {
  test('a removed member receives nothing further on an open socket', async () => {
    const ownerSocket = await owner.connectSocket();
    const removedSocket = await newerMember.connectSocket();
    const { relationship } = await getProfile(owner, newerMember);

    await removeMember(owner, group, newerMember);
    await sendMessage(ownerSocket, group.chatChannelId, 'To the group');
    await sendMessage(ownerSocket, relationship.chatChannelId, 'Direct');

    await removedSocket.waitForEvent(
      'message:new',
      message => message.body === 'Direct',
    );
    expect(removedSocket.getEvents('message:new')).toHaveLength(1);
  });

  test('a removed member can be added again without an invitation', async () => {
    await removeMember(owner, group, newerMember);

    expect(await addMembers(owner, group, [newerMember])).toEqual({
      addedIds: [newerMember.id],
      invitedIds: [],
    });
  });

  test('a member who is not an admin cannot remove', async () => {
    await expect(
      removeMember(olderMember, group, newerMember),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('an admin cannot remove or demote the owner', async () => {
    await setAdminRole(owner, group, olderMember, true);

    const calls = [
      removeMember(olderMember, group, owner),
      setAdminRole(olderMember, group, owner, false),
    ];

    expect(await countOutcomes(calls)).toEqual({ forbidden: 2 });
  });
});

describe('after the owner blocks a member', () => {
  beforeEach(async () => {
    await blockMember(owner, newerMember);
  });

  test("neither appears in the other's view of the group", async () => {
    expect(JSON.stringify(await getGroup(owner, group))).not.toContain(
      newerMember.id,
    );
    expect(JSON.stringify(await getGroup(newerMember, group))).not.toContain(
      owner.id,
    );
  });

  test('other members still see both', async () => {
    expect((await getGroup(olderMember, group)).members).toHaveLength(3);
  });

  test('the owner can find and remove the blocked member', async () => {
    const [blockedMember] = await listBlockedMembers(owner);

    await removeMember(owner, group, blockedMember);

    expect((await getGroup(olderMember, group)).memberIds).toEqual([
      owner.id,
      olderMember.id,
    ]);
  });
});

test('an admin is not told who blocked them', async () => {
  await blockMember(newerMember, owner);

  expect(await listBlockedMembers(owner)).toEqual([]);
});

describe('succession', () => {
  test('the oldest member succeeds the last admin', async () => {
    await leaveGroup(owner, group);

    expect(await getGroup(newerMember, group)).toMatchObject({
      ownerId: olderMember.id,
      adminIds: [olderMember.id],
    });
  });

  test('another admin comes before an older member', async () => {
    await setAdminRole(owner, group, newerMember, true);

    await leaveGroup(owner, group);

    expect(await getGroup(olderMember, group)).toMatchObject({
      ownerId: newerMember.id,
      adminIds: [newerMember.id],
    });
  });

  test('a suspended member is skipped', async () => {
    await updateMember(server, olderMember, sql`status = 'suspended'`);

    await leaveGroup(owner, group);

    expect(await getGroup(newerMember, group)).toMatchObject({
      ownerId: newerMember.id,
    });
  });

  test('a group keeps an owner when the owner and the successor leave concurrently', async () => {
    await Promise.all([
      leaveGroup(owner, group),
      leaveGroup(olderMember, group),
    ]);

    expect(await getGroup(newerMember, group)).toMatchObject({
      ownerId: newerMember.id,
    });
  });

  test('leaving all groups passes ownership on', async () => {
    await runInTransaction(server.context, transaction =>
      leaveAllGroups(transaction, owner.id),
    );

    expect(await getGroup(newerMember, group)).toMatchObject({
      ownerId: olderMember.id,
    });
  });

  test('a job replaces a banned owner', async () => {
    await updateMember(server, owner, sql`status = 'banned'`);

    await replaceBannedOwnersJob.run(server.context);

    expect(await getGroup(newerMember, group)).toMatchObject({
      ownerId: olderMember.id,
    });
  });

  test('a group is deleted with its last member', async () => {
    await Promise.all(
      [owner, olderMember, newerMember].map(member =>
        leaveGroup(member, group),
      ),
    );

    expect(
      await server.context.db.query(
        sql`SELECT id FROM groups WHERE id = ${group.id}`,
      ),
    ).toEqual([]);
  });
});
