import { DAY_MS } from '@homefolk/contract/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { deleteAccount } from '../../../server/src/services/privacy/deleteAccount';
import {
  createMemberWithEmail,
  requestEmailCode,
  signInByEmail,
} from '../../support/accounts';
import { sendMessage } from '../../support/chat';
import {
  connectMembers,
  createGroup,
  sendRequest,
} from '../../support/connections';
import {
  createMeetup,
  createPost,
  joinMeetup,
  listFeedPostIds,
} from '../../support/feed';
import { createJpeg } from '../../support/mediaFiles';
import {
  listAllNotifications,
  registerDevice,
} from '../../support/notifications';
import { deleteMember, runPurge } from '../../support/privacy';
import {
  BAN,
  createModerator,
  penalizeMember,
  resolveReport,
  sendReport,
  SUSPENSION,
} from '../../support/safety';
import { setUpIdentityProviders } from '../accounts/localServers';
import { setUpServer } from '../setUpServer';
import { searchTables } from './tables';

const providers = await setUpIdentityProviders();
const server = await setUpServer({ gateways: providers.gateways });

beforeEach(() => server.clock.setTime(new Date()));

async function createPair(fields?) {
  return [await server.createMember(fields), await server.createMember(fields)];
}

describe('a deleted member', () => {
  test('has no profile', async () => {
    const [member, viewer] = await createPair();

    await deleteMember(member);

    await expect(
      viewer.api.request('GET /users/:id', { params: { id: member.id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('leaves Discover', async () => {
    const [member, viewer] = await createPair({ homeCountry: 'ER' });

    await deleteMember(member);

    expect((await viewer.api.request('GET /discover')).items).toEqual([]);
  });

  test('leaves the feed', async () => {
    const [member, viewer] = await createPair();
    const post = await createPost(member);

    await deleteMember(member);

    expect(await listFeedPostIds(viewer)).not.toContain(post.id);
  });

  test('has no photo served', async () => {
    const member = await server.createMember({ photos: [await createJpeg()] });
    const { photos } = await member.api.request('GET /me');

    await deleteMember(member);

    expect((await fetch(photos[0].url)).status).toBe(404);
  });

  test('leaves no unread messages', async () => {
    const [member, viewer] = await createPair();
    const { chatChannelId } = await connectMembers(viewer, member);
    const client = await member.connectSocket();
    await sendMessage(client, chatChannelId, 'One');
    await sendMessage(client, chatChannelId, 'Two');

    await deleteMember(member);

    expect(await viewer.api.request('GET /channels/unread')).toMatchObject({
      totalUnreadCount: 0,
    });
  });

  test('cannot be sent a message', async () => {
    const [member, viewer] = await createPair();
    const { chatChannelId } = await connectMembers(viewer, member);

    await deleteMember(member);

    await expect(
      sendMessage(await viewer.connectSocket(), chatChannelId, 'Hello'),
    ).rejects.toMatchObject({ code: 'cannot_send' });
  });

  test('has no stored position', async () => {
    const member = await server.createMember();

    await deleteMember(member);

    expect(
      await server.context.db.queryOne(sql`
        SELECT num_nonnulls(city, city_id, last_lat, last_lng, geohash5, cell_lat, cell_lng) AS value_count
        FROM users WHERE id = ${member.id}`),
    ).toEqual({ valueCount: 0 });
  });
});

describe('deletion', () => {
  test("revokes the member's other sessions", async () => {
    const member = await server.createMember();
    const otherDevice = await server.signInMember(member.id);

    await deleteMember(member);

    await expect(otherDevice.api.request('GET /me')).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('ends open sockets', async () => {
    const member = await server.createMember();
    const client = await member.connectSocket();

    await deleteMember(member);

    expect(await client.waitForEvent('session:ended')).toMatchObject({
      error: { code: 'unauthorized' },
    });
  });

  test('erases the push token and the e-mail address at once', async () => {
    const member = await createMemberWithEmail(server);
    const pushToken = await registerDevice(member);

    await deleteMember(member);

    expect(await searchTables(server, [pushToken, member.email])).toEqual([]);
  });

  test('cancels pending requests in both directions', async () => {
    const [member, other] = await createPair();
    const sent = await sendRequest(member, await server.createMember());
    const received = await sendRequest(other, member);

    await deleteMember(member);

    expect(
      await server.context.db.query(
        sql`SELECT is_open FROM connection_requests WHERE id IN (${sent.id}, ${received.id})`,
      ),
    ).toEqual([{ isOpen: false }, { isOpen: false }]);
  });

  test('passes a group to its oldest member', async () => {
    const [owner, successor] = await createPair();
    const { id } = await createGroup(owner, [successor]);

    await deleteMember(owner);

    expect(
      await successor.api.request('GET /groups/:id', { params: { id } }),
    ).toMatchObject({
      ownerId: successor.id,
      adminIds: [successor.id],
      memberIds: [successor.id],
    });
  });

  test('removes a group photo that the member uploaded', async () => {
    const [owner, other] = await createPair();
    const photo = await owner.api.uploadMedia(await createJpeg());
    const { id } = await createGroup(owner, [other], { photoKey: photo.key });

    await deleteMember(owner);

    expect(
      await other.api.request('GET /groups/:id', { params: { id } }),
    ).toMatchObject({ photo: null });
  });

  test('tells guests which meetup is cancelled, without naming the host', async () => {
    const [host, guest] = await createPair();
    const meetup = await createMeetup(host, { title: 'Sunday picnic' });
    await joinMeetup(guest, meetup.id);

    await deleteMember(host);

    expect(await listAllNotifications(guest)).toMatchObject([
      { event: 'meetup_abandoned', actor: null, excerpt: 'Sunday picnic' },
    ]);
  });

  test('tells nobody about a meetup that is over', async () => {
    const [host, guest] = await createPair();
    await joinMeetup(guest, (await createMeetup(host)).id);
    server.clock.advanceBy(8 * DAY_MS);

    await deleteMember(host);

    expect(await listAllNotifications(guest)).toEqual([]);
  });

  test('revokes the Apple token', async () => {
    const proof = providers.createProof('apple');
    const { me } = await server.api.request('POST /auth/apple', {
      body: proof,
    });

    await deleteMember(await server.signInMember(me.id));
    await server.waitForJobs();

    expect(providers.state.revokedTokens).toContain(
      `refresh-${proof.authorizationCode}`,
    );
  });

  test('works before onboarding', async () => {
    const account = await signInByEmail(server);

    await deleteMember(account);

    await expect(account.api.request('GET /me')).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('succeeds when it runs twice at once', async () => {
    const [member, other] = await createPair();
    await createGroup(member, [other]);

    await expect(
      Promise.all([
        deleteAccount(server.context, member.id),
        deleteAccount(server.context, member.id),
      ]),
    ).resolves.toHaveLength(2);
  });
});

describe('the address of a deleted account', () => {
  async function deletePenalizedMember(resolution) {
    const member = await createMemberWithEmail(server);
    await penalizeMember(server, member, resolution);
    await deleteMember(member);
    return member;
  }

  test('starts a new account', async () => {
    const member = await createMemberWithEmail(server);
    await deleteMember(member);

    const account = await signInByEmail(server, member.email);

    expect(await account.api.request('GET /me')).toMatchObject({
      isOnboarded: false,
      firstName: '',
    });
  });

  test('starts a new account after a sign-in raced the deletion', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      const member = await createMemberWithEmail(server);
      const body = await requestEmailCode(server, member.email);
      await Promise.allSettled([
        server.api.request('POST /auth/verify', { body }),
        deleteMember(member),
      ]);

      expect((await signInByEmail(server, member.email)).id).not.toBe(
        member.id,
      );
    }
  });

  test('keeps its new account through the purge of the old one', async () => {
    const member = await createMemberWithEmail(server);
    await deleteMember(member);
    const account = await signInByEmail(server, member.email);

    await runPurge(server);

    expect((await signInByEmail(server, member.email)).id).toBe(account.id);
  });

  test('is refused while its suspension runs', async () => {
    const { email } = await deletePenalizedMember(SUSPENSION);

    await expect(signInByEmail(server, email)).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });

  test('is accepted after its suspension ends', async () => {
    const { id, email } = await deletePenalizedMember(SUSPENSION);

    server.clock.advanceBy(SUSPENSION.days * DAY_MS);

    expect((await signInByEmail(server, email)).id).not.toBe(id);
  });

  test('stays banned after the purge', async () => {
    const { email } = await deletePenalizedMember(BAN);

    await runPurge(server);

    await expect(signInByEmail(server, email)).rejects.toMatchObject({
      code: 'account_banned',
    });
  });

  test('is banned by a report that is decided after the deletion', async () => {
    const member = await createMemberWithEmail(server);
    const report = await sendReport(
      await server.createMember(),
      'user',
      member,
    );
    await deleteMember(member);
    await runPurge(server, 27);

    await resolveReport(await createModerator(server), report, BAN);

    await expect(signInByEmail(server, member.email)).rejects.toMatchObject({
      code: 'account_banned',
    });
  });
});
