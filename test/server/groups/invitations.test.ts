import { DAY_MS } from '@homefolk/contract/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { expireInvitationsJob } from '../../../server/src/services/groups/invitations';
import { createGroup } from '../../support/connections';
import {
  createMembers,
  listItems,
  listNotifications,
} from '../connections/helpers';
import { setUpServer } from '../setUpServer';
import { addMembers, getGroup, leaveGroup } from './helpers';

const server = await setUpServer();
let owner;
let invitee;
let otherMember;
let group;
let invitation;

function listInvitations() {
  return listItems(invitee, 'GET /group-invitations');
}

function answerInvitation(member, answer) {
  return member.api.request(`POST /group-invitations/:id/${answer}`, {
    params: { id: invitation.id },
  });
}

beforeEach(async () => {
  [owner, invitee, otherMember] = await createMembers(server, 3);
  group = await createGroup(owner, [invitee, otherMember]);
  await leaveGroup(invitee, group);
  await addMembers(owner, group, [invitee]);
  [invitation] = await listInvitations();
});

test('someone who left is invited, not added', async () => {
  expect(invitation).toMatchObject({
    group: { id: group.id },
    inviter: { id: owner.id },
  });
  expect((await getGroup(owner, group)).memberIds).not.toContain(invitee.id);
});

test('a repeated invitation notifies once', async () => {
  await addMembers(owner, group, [invitee]);

  const notifications = await listNotifications(server, invitee);
  expect(
    notifications.filter(({ event }) => event === 'group_invited'),
  ).toHaveLength(1);
});

test('accepting rejoins the group', async () => {
  const { memberIds } = await answerInvitation(invitee, 'accept');

  expect(memberIds).toContain(invitee.id);
  expect(await listInvitations()).toEqual([]);
});

test.each(['accept', 'decline'])(
  'the inviter cannot %s for the invitee',
  async answer => {
    await expect(answerInvitation(owner, answer)).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);

test('a declined invitation is not repeated, and the inviter is not told', async () => {
  await answerInvitation(invitee, 'decline');

  expect(await addMembers(owner, group, [invitee])).toEqual({
    addedIds: [],
    invitedIds: [invitee.id],
  });
  expect(await listInvitations()).toEqual([]);
});

test('an invitation expires after 30 days', async () => {
  server.clock.advanceBy(30 * DAY_MS);

  await expireInvitationsJob.run(server.context);

  expect(await listInvitations()).toEqual([]);
});

test('an invitation ends with the connection', async () => {
  await owner.api.request('DELETE /connections/:userId', {
    params: { userId: invitee.id },
  });

  await expect(answerInvitation(invitee, 'accept')).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an invitation ends when the inviter leaves', async () => {
  await leaveGroup(owner, group);

  await expect(answerInvitation(invitee, 'accept')).rejects.toMatchObject({
    code: 'not_found',
  });
});
