import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendMeetupRemindersJob } from '../../../server/src/services/feed/meetupReminders';
import {
  createMeetup,
  createPost,
  getPost,
  joinMeetup,
} from '../../support/feed';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createMembers,
  deleteAllPosts,
  deletePost,
  listNotificationEvents,
  setMemberStatus,
  updatePost,
} from './fixtures';

const server = await setUpServer();

let host, guest, stranger;

beforeEach(async () => {
  server.clock.setTime(new Date());
  await deleteAllPosts(server);
  [host, guest, stranger] = await createMembers(server, 3);
});

const getTimeAfter = delayMs =>
  new Date(server.clock.now().getTime() + delayMs).toISOString();
const getMeetup = async (viewer, post) =>
  (await getPost(viewer, post.id)).meetup;
const cancelMeetup = post =>
  host.api.request('POST /posts/:id/cancel', { params: { id: post.id } });
const leaveMeetup = (member, post) =>
  member.api.request('DELETE /posts/:id/going', { params: { id: post.id } });
const changeMeetup = (post, changes) =>
  updatePost(host, post.id, { meetup: { ...post.meetup, ...changes } });

function setGuestStatus(post, member, status, caller = host) {
  return caller.api.request('PUT /posts/:id/guests/:userId', {
    params: { id: post.id, userId: member.id },
    body: { status },
  });
}

async function listGuestIds(viewer, post, status = 'going') {
  const { items } = await viewer.api.request('GET /posts/:id/guests', {
    params: { id: post.id },
    query: { status },
  });
  return items.map(member => member.id);
}

async function listMeetupIds(viewer, scope = 'nearby') {
  const { items } = await viewer.api.request('GET /meetups', {
    query: { scope },
  });
  return items.map(post => post.id);
}

describe('creating', () => {
  test('a meetup keeps its instant and its own time zone', async () => {
    const post = await createMeetup(host, {
      startsAt: '2099-03-01T14:00:00+05:30',
      timeZone: 'Asia/Kolkata',
    });

    expect(post.meetup).toMatchObject({
      startsAt: '2099-03-01T08:30:00.000Z',
      timeZone: 'Asia/Kolkata',
    });
  });

  test.each([
    ['startsAt', '2020-01-01T12:00:00Z'],
    ['timeZone', 'Mars/Olympus'],
    ['title', ' '],
    ['place', ''],
    ['limit', 0],
  ])('an invalid %s is refused', async (field, value) => {
    await expect(createMeetup(host, { [field]: value })).rejects.toMatchObject({
      fields: { [`meetup.${field}`]: expect.any(String) },
    });
  });
});

describe('approval', () => {
  let post;

  beforeEach(async () => {
    post = await createMeetup(host, {
      approveGuests: undefined,
      place: 'Flat 4',
    });
    await joinMeetup(guest, post.id);
  });

  test('by default a member waits for the host, without seeing the place', async () => {
    expect(await getMeetup(guest, post)).toMatchObject({
      viewerStatus: 'requested',
      place: null,
    });
  });

  test('the host is told of the request and can list it', async () => {
    expect(await listNotificationEvents(server, host)).toEqual([
      'meetup_guest_requested',
    ]);
    expect(await listGuestIds(host, post, 'requested')).toEqual([guest.id]);
  });

  test('an approved guest is told and sees the place', async () => {
    await setGuestStatus(post, guest, 'going');

    expect(await listNotificationEvents(server, guest)).toEqual([
      'meetup_guest_approved',
    ]);
    expect(await getMeetup(guest, post)).toMatchObject({
      viewerStatus: 'going',
      place: 'Flat 4',
    });
  });

  test('a member cannot approve themself', async () => {
    await expect(
      setGuestStatus(post, guest, 'going', guest),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the host cannot add a member who did not ask', async () => {
    await expect(setGuestStatus(post, stranger, 'going')).rejects.toMatchObject(
      { code: 'not_found' },
    );
  });

  test('a declined member cannot ask again by leaving first', async () => {
    await setGuestStatus(post, guest, 'declined');

    await leaveMeetup(guest, post);
    const { meetup } = await joinMeetup(guest, post.id);

    expect(meetup).toMatchObject({ viewerStatus: 'declined', place: null });
  });
});

describe('privacy', () => {
  test('no list shows the place to a member who is not a guest', async () => {
    await createMeetup(host, { place: 'Flat 4' });

    for (const route of ['GET /feed', 'GET /meetups']) {
      const { items } = await stranger.api.request(route, { query: {} });
      expect(items).toMatchObject([{ meetup: { place: null } }]);
    }
  });

  test('only the host and guests see who is coming', async () => {
    const post = await createMeetup(host);
    await joinMeetup(guest, post.id);

    expect(await listGuestIds(guest, post)).toEqual([guest.id]);
    await expect(listGuestIds(stranger, post)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a guest cannot list requests', async () => {
    const post = await createMeetup(host);
    await joinMeetup(guest, post.id);

    await expect(listGuestIds(guest, post, 'requested')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("an outsider's block does not change the count that they see", async () => {
    const post = await createMeetup(host);
    await joinMeetup(guest, post.id);
    await stranger.api.request('PUT /blocks/:userId', {
      params: { userId: guest.id },
    });

    expect((await getMeetup(stranger, post)).goingCount).toBe(1);
  });

  test('a hidden guest shows to the host alone', async () => {
    const hiddenGuest = await server.createMember({ paused: true });
    const post = await createMeetup(host);
    await joinMeetup(guest, post.id);
    await joinMeetup(hiddenGuest, post.id);

    expect(await listGuestIds(host, post)).toEqual([guest.id, hiddenGuest.id]);
    expect(await listGuestIds(guest, post)).toEqual([guest.id]);
    expect((await getMeetup(guest, post)).goingCount).toBe(1);
  });
});

describe('the limit', () => {
  test('it holds under concurrent taps', async () => {
    const post = await createMeetup(host, { limit: 3 });
    const members = await createMembers(server, 12);

    const results = await Promise.allSettled(
      members.map(member => joinMeetup(member, post.id)),
    );

    expect(await listGuestIds(host, post)).toHaveLength(3);
    expect(
      results.filter(result => result.reason?.code === 'meetup_full'),
    ).toHaveLength(9);
  });

  test('it holds under concurrent approvals', async () => {
    const post = await createMeetup(host, { limit: 2, approveGuests: true });
    const members = await createMembers(server, 6);
    await Promise.all(members.map(member => joinMeetup(member, post.id)));

    await Promise.allSettled(
      members.map(member => setGuestStatus(post, member, 'going')),
    );

    expect(await listGuestIds(host, post)).toHaveLength(2);
  });

  test.each([
    ['leaves', post => leaveMeetup(guest, post)],
    ['is removed', post => setGuestStatus(post, guest, 'declined')],
    ['is blocked by the host', () => blockMember(server, host, guest)],
    ['deletes their account', () => setMemberStatus(server, guest, 'deleted')],
  ])(
    'another member can join a full meetup after a guest %s',
    async (_name, removeGuest) => {
      const post = await createMeetup(host, { limit: 1 });
      await joinMeetup(guest, post.id);

      await removeGuest(post);

      expect((await joinMeetup(stranger, post.id)).meetup.viewerStatus).toBe(
        'going',
      );
    },
  );

  test('it cannot be lowered below the number of guests', async () => {
    const post = await createMeetup(host);
    await joinMeetup(guest, post.id);
    await joinMeetup(stranger, post.id);

    await expect(changeMeetup(post, { limit: 1 })).rejects.toMatchObject({
      fields: { 'meetup.limit': 'below_guest_count' },
    });
  });
});

describe('changes and reminders', () => {
  let post;

  beforeEach(async () => {
    post = await createMeetup(host, { startsAt: getTimeAfter(DAY_MS) });
    await joinMeetup(guest, post.id);
  });

  async function runRemindersAfter(delayMs) {
    server.clock.advanceBy(delayMs);
    await sendMeetupRemindersJob.run(server.context);
  }

  test.each([
    [
      'a new place',
      () => changeMeetup(post, { place: 'The library' }),
      ['meetup_changed'],
    ],
    [
      'a new time',
      () => changeMeetup(post, { startsAt: getTimeAfter(2 * DAY_MS) }),
      ['meetup_changed'],
    ],
    ['a new limit', () => changeMeetup(post, { limit: 40 }), []],
    ['cancelling', () => cancelMeetup(post), ['meetup_cancelled']],
    ['deleting', () => deletePost(host, post.id), ['meetup_cancelled']],
  ])(
    '%s gives guests the matching notifications',
    async (_name, applyChange, expectedEvents) => {
      await applyChange();

      expect(await listNotificationEvents(server, guest)).toEqual(
        expectedEvents,
      );
    },
  );

  test('no reminder goes out more than three hours ahead', async () => {
    await runRemindersAfter(20 * HOUR_MS);

    expect(await listNotificationEvents(server, guest)).toEqual([]);
  });

  test('a guest gets one reminder', async () => {
    await runRemindersAfter(22 * HOUR_MS);
    await runRemindersAfter(HOUR_MS);

    expect(await listNotificationEvents(server, guest)).toEqual([
      'meetup_reminder',
    ]);
  });

  test('a rescheduled meetup reminds its guests again', async () => {
    await runRemindersAfter(22 * HOUR_MS);
    await changeMeetup(post, { startsAt: getTimeAfter(DAY_MS) });

    await runRemindersAfter(22 * HOUR_MS);

    expect((await listNotificationEvents(server, guest)).slice(-2)).toEqual([
      'meetup_changed',
      'meetup_reminder',
    ]);
  });

  test('a cancelled meetup sends no reminder', async () => {
    await cancelMeetup(post);

    await runRemindersAfter(22 * HOUR_MS);

    expect(await listNotificationEvents(server, guest)).not.toContain(
      'meetup_reminder',
    );
  });

  test.each([
    ['is cancelled', () => cancelMeetup(post)],
    ['has started', () => server.clock.advanceBy(25 * HOUR_MS)],
  ])('nobody can join a meetup that %s', async (_name, closeMeetup) => {
    await closeMeetup();

    await expect(joinMeetup(stranger, post.id)).rejects.toMatchObject({
      code: 'meetup_ended',
    });
  });
});

describe('the upcoming list', () => {
  test('it holds open meetups only, soonest first', async () => {
    const later = await createMeetup(host, {
      startsAt: getTimeAfter(5 * DAY_MS),
    });
    const sooner = await createMeetup(host, {
      startsAt: getTimeAfter(2 * DAY_MS),
    });
    await createMeetup(host, { startsAt: getTimeAfter(HOUR_MS) });
    await cancelMeetup(await createMeetup(host));
    await createPost(host);

    server.clock.advanceBy(2 * HOUR_MS);

    expect(await listMeetupIds(stranger)).toEqual([sooner.id, later.id]);
  });

  test("a guest's own list keeps a meetup that has just started", async () => {
    const joined = await createMeetup(host, {
      startsAt: getTimeAfter(HOUR_MS),
    });
    await createMeetup(host);
    await joinMeetup(guest, joined.id);

    server.clock.advanceBy(2 * HOUR_MS);

    expect(await listMeetupIds(guest, 'mine')).toEqual([joined.id]);
  });
});
