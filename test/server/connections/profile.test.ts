import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import {
  connectMembers,
  createGroup,
  INTRODUCTION_NOTE,
  sendRequest,
} from '../../support/connections';
import { blockMember } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import {
  answerRequest,
  createMembers,
  getProfile,
  updateMember,
} from './helpers';

const server = await setUpServer();
server.clock.setTime('2030-01-15T12:00:00Z');

test('a profile has an age, a band and a country, and nothing more exact', async () => {
  const viewer = await server.createMember({
    location: { lat: 53.4808, lng: -2.2426 },
  });
  const member = await server.createMember({
    firstName: 'Tunde',
    birthDate: '1995-03-14',
    location: { lat: 53.5769, lng: -2.4282 },
  });

  expect(await getProfile(viewer, member)).toEqual({
    id: member.id,
    firstName: 'Tunde',
    age: 34,
    bio: '',
    homeCountry: 'NG',
    currentCountry: 'GB',
    distanceBand: '5_25',
    cultureTags: [],
    languages: ['en'],
    lookingFor: ['friends'],
    photos: [],
    profession: null,
    arrivalYear: null,
    bornHere: false,
    isVerified: false,
    mutualConnectionCount: 0,
    mutualConnections: [],
    relationship: { state: 'none' },
  });
});

test.each(['suspended', 'banned', 'deleted'])(
  'a %s member gives the same response as a blocker',
  async status => {
    const [viewer, blocker, member] = await createMembers(server, 3);
    await blockMember(blocker, viewer);
    await updateMember(server, member, sql`status = ${status}`);
    const expectedError = {
      status: 404,
      code: 'not_found',
      message: 'Member not found',
    };

    await expect(getProfile(viewer, blocker)).rejects.toMatchObject(
      expectedError,
    );
    await expect(getProfile(viewer, member)).rejects.toMatchObject(
      expectedError,
    );
  },
);

describe('relationship', () => {
  test('an incoming request comes with its note', async () => {
    const [viewer, member] = await createMembers(server, 2);
    const request = await sendRequest(member, viewer);

    const { relationship } = await getProfile(viewer, member);

    expect(relationship).toEqual({
      state: 'incoming',
      requestId: request.id,
      note: INTRODUCTION_NOTE,
    });
  });

  test('a connection comes with its channel', async () => {
    const [viewer, member] = await createMembers(server, 2);
    const { chatChannelId } = await connectMembers(member, viewer);

    const { relationship } = await getProfile(viewer, member);

    expect(relationship).toEqual({ state: 'connected', chatChannelId });
  });

  test('a request policy that excludes the viewer is stated', async () => {
    const viewer = await server.createMember();
    const member = await server.createMember({ requestPolicy: 'verified' });

    const { relationship } = await getProfile(viewer, member);

    expect(relationship).toEqual({
      state: 'restricted',
      reason: 'verified_only',
    });
  });
});

describe("a hidden member's profile", () => {
  test('opens to the recipient of their request until it is withdrawn', async () => {
    const viewer = await server.createMember();
    const member = await server.createMember({ paused: true });

    const request = await sendRequest(member, viewer);
    expect(await getProfile(viewer, member)).toMatchObject({ id: member.id });

    await answerRequest(member, 'withdraw', request);
    await expect(getProfile(viewer, member)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('opens to a fellow group member', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    const member = await server.createMember({ paused: true });
    await createGroup(owner, [viewer, member]);

    expect(await getProfile(viewer, member)).toMatchObject({ id: member.id });
  });
});

test('mutual connections leave out hidden and one-sided connections', async () => {
  const [viewer, member, mutual, oneSided] = await createMembers(server, 4);
  const hiddenMutual = await server.createMember({ paused: true });
  await connectMembers(oneSided, member);
  for (const sender of [mutual, hiddenMutual]) {
    await connectMembers(sender, viewer);
    await connectMembers(sender, member);
  }

  expect(await getProfile(viewer, member)).toMatchObject({
    mutualConnectionCount: 1,
    mutualConnections: [{ id: mutual.id }],
  });
});
