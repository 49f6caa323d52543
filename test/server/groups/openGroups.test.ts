import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import {
  connectMembers,
  createGroup,
  INTRODUCTION_NOTE,
  sendJoinRequest,
  sendRequest,
} from '../../support/connections';
import { blockMember, sendReport } from '../../support/safety';
import { BERLIN } from '../../support/discovery';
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
} from '../connections/helpers';
import { setUpServer } from '../setUpServer';
import { getGroup, leaveGroup, setAdminRole, updateGroup } from './helpers';

const server = await setUpServer();
let owner;
let member;
let newcomer;
let group;

async function findListing(viewer) {
  const listings = await listAllPages(viewer, 'GET /groups/open');
  return listings.find(listing => listing.id === group.id);
}

beforeEach(async () => {
  owner = await server.createMember({ cultureTags: ['yoruba'] });
  [member, newcomer] = await createMembers(server, 2);
  group = await createGroup(owner, [member], {
    listed: true,
    description: 'Sunday football',
  });
});

describe('listing', () => {
  test('a listing names no member', async () => {
    expect(await findListing(newcomer)).toEqual({
      id: group.id,
      name: group.name,
      photo: null,
      description: 'Sunday football',
      memberCount: 2,
      isMember: false,
      requestId: null,
    });
  });

  test('a shared culture tag is enough to see it', async () => {
    const viewer = await server.createMember({
      homeCountry: 'BJ',
      cultureTags: ['yoruba'],
    });

    expect(await findListing(viewer)).toBeDefined();
  });

  test.each([
    ['community', { homeCountry: 'SY' }],
    ['country', { location: BERLIN }],
  ])(
    'a member in another %s can neither see it nor ask to join',
    async (_name, fields) => {
      const outsider = await server.createMember(fields);

      expect(await findListing(outsider)).toBeUndefined();
      await expect(sendJoinRequest(outsider, group)).rejects.toMatchObject({
        code: 'not_found',
      });
    },
  );

  test('it stays in its country when the admin moves and edits it', async () => {
    await updateMember(server, owner, sql`current_country = 'DE'`);

    await updateGroup(owner, group, { name: 'Five-a-side', listed: true });

    expect(await findListing(newcomer)).toMatchObject({ name: 'Five-a-side' });
  });

  test('a block by any admin hides it', async () => {
    await setAdminRole(owner, group, member, true);

    await blockMember(member, newcomer);

    expect(await findListing(newcomer)).toBeUndefined();
  });

  test("an outsider's block does not reveal a member through the count", async () => {
    await blockMember(newcomer, member);

    expect(await findListing(newcomer)).toMatchObject({ memberCount: 2 });
  });

  test("a member's count leaves out someone who blocked them", async () => {
    await blockMember(member, owner);

    expect(await findListing(owner)).toMatchObject({ memberCount: 1 });
  });

  test('it is hidden from a member who reported it', async () => {
    await sendReport(newcomer, 'group', group);

    expect(await findListing(newcomer)).toBeUndefined();
  });

  test('it is hidden while the owner is suspended', async () => {
    await updateMember(server, owner, sql`status = 'suspended'`);

    expect(await findListing(newcomer)).toBeUndefined();
  });

  test('paging returns each group once when several community keys match', async () => {
    const fields = { homeCountry: 'GH', cultureTags: ['hausa'] };
    const admin = await server.createMember(fields);
    const groups = await Promise.all(
      Array.from({ length: 20 }, () =>
        createGroup(admin, [], { listed: true }),
      ),
    );

    const listings = await listAllPages(
      await server.createMember(fields),
      'GET /groups/open',
    );

    expect(listings.map(({ id }) => id).sort()).toEqual(
      groups.map(({ id }) => id).sort(),
    );
  });
});

describe('asking to join', () => {
  test('only admins see the request', async () => {
    await sendJoinRequest(newcomer, group);

    expect(await listItems(owner, 'GET /requests/incoming')).toMatchObject([
      {
        note: INTRODUCTION_NOTE,
        member: { id: newcomer.id },
        group: { id: group.id },
      },
    ]);
    expect(
      await listItems(member, 'GET /requests/incoming', {
        query: { groupId: group.id },
      }),
    ).toEqual([]);
  });

  test('the sender does not learn who the admins are', async () => {
    const request = await sendJoinRequest(newcomer, group);

    expect(JSON.stringify(request)).not.toContain(owner.id);
  });

  test('a hidden sender opens their profile to the admins', async () => {
    const hiddenSender = await server.createMember({ paused: true });

    await sendJoinRequest(hiddenSender, group);

    expect(await getProfile(owner, hiddenSender)).toMatchObject({
      id: hiddenSender.id,
    });
  });

  test('concurrent requests to one group create one', async () => {
    const calls = [
      sendJoinRequest(newcomer, group),
      sendJoinRequest(newcomer, group),
    ];

    expect(await countOutcomes(calls)).toEqual({ ok: 1, request_pending: 1 });
  });

  test('it shares the daily cap with introductions', async () => {
    const recipients = await createMembers(server, 10);

    const calls = [
      sendJoinRequest(newcomer, group),
      ...recipients.map(recipient => sendRequest(newcomer, recipient)),
    ];

    expect(await countOutcomes(calls)).toEqual({ ok: 10, daily_cap: 1 });
  });

  test('a member of the group is refused', async () => {
    await expect(sendJoinRequest(member, group)).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('answering', () => {
  let request;

  beforeEach(async () => {
    request = await sendJoinRequest(newcomer, group);
  });

  test('acceptance adds the newcomer', async () => {
    await answerRequest(owner, 'accept', request);

    expect((await getGroup(newcomer, group)).memberIds).toEqual([
      owner.id,
      member.id,
      newcomer.id,
    ]);
  });

  test('acceptance connects the two, with the note as the first message', async () => {
    const { chatChannelId } = await answerRequest(owner, 'accept', request);

    expect(await listMessages(owner, chatChannelId)).toMatchObject([
      { senderId: newcomer.id, body: INTRODUCTION_NOTE },
    ]);
  });

  test('acceptance notifies the newcomer', async () => {
    await answerRequest(owner, 'accept', request);

    expect(await listNotifications(server, newcomer)).toMatchObject([
      { event: 'group_join_accepted', targetId: group.chatChannelId },
    ]);
  });

  test('an existing connection is kept', async () => {
    const connection = await connectMembers(newcomer, owner);

    expect(await answerRequest(owner, 'accept', request)).toMatchObject({
      id: connection.id,
    });
  });

  test('of two admins who accept concurrently, one is connected', async () => {
    await setAdminRole(owner, group, member, true);

    const calls = [owner, member].map(admin =>
      answerRequest(admin, 'accept', request),
    );

    expect(await countOutcomes(calls)).toEqual({ ok: 1, not_found: 1 });
  });

  test('a member who is not an admin cannot accept', async () => {
    await expect(
      answerRequest(member, 'accept', request),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test("the owner's successor inherits the request", async () => {
    await leaveGroup(owner, group);

    expect(await listItems(member, 'GET /requests/incoming')).toMatchObject([
      { id: request.id },
    ]);
  });

  test('an admin can report the note', async () => {
    await sendReport(owner, 'request', request);

    expect(await listItems(owner, 'GET /requests/incoming')).toEqual([]);
  });

  test('a decline is silent', async () => {
    await answerRequest(owner, 'decline', request);

    expect(await findListing(newcomer)).toMatchObject({
      requestId: request.id,
    });
  });

  test('a decline starts the cooldown', async () => {
    await answerRequest(owner, 'decline', request);
    await answerRequest(newcomer, 'withdraw', request);

    await expect(sendJoinRequest(newcomer, group)).rejects.toMatchObject({
      code: 'request_too_soon',
    });
  });

  test('unlisting the group ends the request', async () => {
    await updateGroup(owner, group, { listed: false });

    expect(await listItems(newcomer, 'GET /requests/outgoing')).toEqual([]);
  });
});

describe.each([
  ['the outsider blocks an admin', () => blockMember(newcomer, member)],
  ['the outsider reports an admin', () => sendReport(newcomer, 'user', member)],
])('after %s', (_name, excludeMember) => {
  beforeEach(() => setAdminRole(owner, group, member, true));

  test('the listing is unchanged', async () => {
    const expectedListing = await findListing(newcomer);

    await excludeMember();

    expect(await findListing(newcomer)).toEqual(expectedListing);
  });

  test('a new request looks pending to its sender', async () => {
    await excludeMember();

    const { id } = await sendJoinRequest(newcomer, group);

    expect(await listItems(newcomer, 'GET /requests/outgoing')).toMatchObject([
      { id, status: 'pending' },
    ]);
  });

  test('a new request reaches no admin', async () => {
    await excludeMember();

    await sendJoinRequest(newcomer, group);

    expect(await listItems(owner, 'GET /requests/incoming')).toEqual([]);
    expect(await listNotifications(server, owner)).not.toContainEqual(
      expect.objectContaining({ actorId: newcomer.id }),
    );
  });

  test('a withdrawn request starts no cooldown', async () => {
    await excludeMember();
    const request = await sendJoinRequest(newcomer, group);

    await answerRequest(newcomer, 'withdraw', request);

    await expect(sendJoinRequest(newcomer, group)).resolves.toHaveProperty(
      'id',
    );
  });
});

describe.each([
  ['the outsider blocks an admin', () => blockMember(newcomer, member)],
  ['an admin blocks the outsider', () => blockMember(member, newcomer)],
])('a pending request, when %s,', (_name, createBlock) => {
  let request;

  beforeEach(async () => {
    await setAdminRole(owner, group, member, true);
    request = await sendJoinRequest(newcomer, group);
    await createBlock();
  });

  test('is unchanged for its sender', async () => {
    expect(await listItems(newcomer, 'GET /requests/outgoing')).toEqual([
      request,
    ]);
  });

  test('cannot be accepted by another admin', async () => {
    await expect(answerRequest(owner, 'accept', request)).rejects.toMatchObject(
      {
        code: 'not_found',
      },
    );
  });
});

test("an outsider's block of an admin starts no cooldown for their pending request", async () => {
  const request = await sendJoinRequest(newcomer, group);
  await blockMember(newcomer, owner);

  await answerRequest(newcomer, 'withdraw', request);

  await expect(sendJoinRequest(newcomer, group)).resolves.toHaveProperty('id');
});
