import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '@homefolk/contract/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { getCellCentre } from '../../../server/src/services/discovery/cells';
import {
  pruneEmptyCellsJob,
  pruneExpiredBoostsJob,
} from '../../../server/src/services/discovery/maintenance';
import { DISCOVER_PAGE_SIZE } from '../../../server/src/services/discovery/nearestMembers';
import {
  BERLIN,
  CITY_IDS,
  listAllCards,
  listDiscoverNames,
  MANCHESTER,
  offsetPoint,
  setFilters,
} from '../../support/discovery';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const { db } = server.context;

beforeEach(async () => {
  await db.execute(sql`DELETE FROM users`);
});

function createMemberAt(distanceKm, firstName, fields = {}) {
  return server.createMember({
    firstName,
    location: offsetPoint(MANCHESTER, distanceKm),
    ...fields,
  });
}

function createMembers(count, fields = {}) {
  return Promise.all(
    Array.from({ length: count }, () => server.createMember(fields)),
  );
}

function createBoost(durationMs = DAY_MS) {
  return { boostUntil: addMilliseconds(server.clock.now(), durationMs) };
}

function insertBlock(blocker, blocked) {
  return db.execute(
    sql`INSERT INTO blocks VALUES (${blocker.id}, ${blocked.id}, now())`,
  );
}

describe('who is listed', () => {
  test('a member from home 3 km away is under 5 km, and the viewer is absent', async () => {
    const viewer = await createMemberAt(0, 'Amara');
    const member = await createMemberAt(3, 'Tunde', {
      languages: ['yo', 'en'],
    });

    expect(await listAllCards(viewer)).toEqual([
      {
        id: member.id,
        firstName: 'Tunde',
        age: expect.any(Number),
        photoUrl: null,
        distanceBand: 'under_5',
        currentCountry: 'GB',
        languages: ['yo', 'en'],
        isVerified: false,
        isBoosted: false,
      },
    ]);
  });

  test('the community is everyone who shares the home country or a tag, once each', async () => {
    const viewer = await createMemberAt(0, 'Amara', {
      cultureTags: ['yoruba', 'west_african'],
    });
    await createMemberAt(3, 'Country and tags', {
      cultureTags: ['yoruba', 'west_african'],
    });
    await createMemberAt(9, 'Tag only', {
      homeCountry: 'BJ',
      cultureTags: ['yoruba'],
    });
    await createMemberAt(0, 'Neither', {
      homeCountry: 'BJ',
      cultureTags: ['fon'],
    });

    expect(await listDiscoverNames(viewer)).toEqual([
      'Country and tags',
      'Tag only',
    ]);
  });

  test.each([
    ['paused', sql`paused = true`],
    ['browsing privately', sql`private_browsing = true`],
    ['suspended', sql`status = 'suspended'`],
    ['banned', sql`status = 'banned'`],
    ['deleted', sql`status = 'deleted'`],
    ['now from another country', sql`home_country = 'GH'`],
  ])('a member who is %s disappears', async (_state, assignment) => {
    const [viewer, member] = await createMembers(2);
    await db.execute(
      sql`UPDATE users SET ${assignment} WHERE id = ${member.id}`,
    );

    expect(await listAllCards(viewer)).toEqual([]);
  });

  test('a member who ends a pause reappears', async () => {
    const viewer = await createMemberAt(0, 'Amara');
    const member = await createMemberAt(3, 'Tunde', { paused: true });
    await db.execute(
      sql`UPDATE users SET paused = false WHERE id = ${member.id}`,
    );

    expect(await listDiscoverNames(viewer)).toEqual(['Tunde']);
  });

  test('a block hides each member from the other', async () => {
    const [blocker, blocked] = await createMembers(2);
    await insertBlock(blocker, blocked);

    expect(await listAllCards(blocker)).toEqual([]);
    expect(await listAllCards(blocked)).toEqual([]);
  });

  test('a nearby blocker does not shorten the page', async () => {
    const [viewer, blocker] = await createMembers(2);
    await createMembers(DISCOVER_PAGE_SIZE + 1, {
      location: offsetPoint(MANCHESTER, 10),
    });
    await insertBlock(blocker, viewer);

    const page = await viewer.api.request('GET /discover');

    expect(page.items).toHaveLength(DISCOVER_PAGE_SIZE);
    expect(page.nextCursor).not.toBeNull();
  });

  test('a paused member cannot browse', async () => {
    const viewer = await server.createMember({ paused: true });

    await expect(listAllCards(viewer)).rejects.toMatchObject({
      code: 'profile_paused',
    });
  });

  test('a member who browses privately can browse', async () => {
    const viewer = await server.createMember({ privateBrowsing: true });
    await createMemberAt(3, 'Tunde');

    expect(await listDiscoverNames(viewer)).toEqual(['Tunde']);
  });

  test('distance is measured across the antimeridian', async () => {
    const viewer = await server.createMember({
      location: { lat: -16.8, lng: 179.99 },
    });
    await server.createMember({ location: { lat: -16.8, lng: -179.99 } });

    expect(await listAllCards(viewer)).toMatchObject([
      { distanceBand: 'under_5' },
    ]);
  });
});

describe('order and paging', () => {
  test('a boosted member is first within their band only', async () => {
    const viewer = await createMemberAt(0, 'Amara');
    await createMemberAt(2, 'Near');
    await createMemberAt(10, 'Middle');
    await createMemberAt(20, 'Boosted', createBoost());
    await createMemberAt(22, 'Expired', createBoost(-1));

    expect(await listDiscoverNames(viewer)).toEqual([
      'Near',
      'Boosted',
      'Middle',
      'Expired',
    ]);
  });

  test('pruning clears expired boosts from the index and keeps running ones', async () => {
    const boosted = await createMemberAt(0, 'Boosted', createBoost());
    await createMemberAt(0, 'Expired', createBoost(-DAY_MS));

    await pruneExpiredBoostsJob.run(server.context);

    expect(
      await db.query(
        sql`SELECT user_id FROM discovery_entries WHERE boost_until IS NOT NULL`,
      ),
    ).toEqual([{ userId: boosted.id }]);
  });

  test('pruning removes empty cells and keeps occupied ones', async () => {
    const [viewer, member] = await createMembers(2, { firstName: 'Tunde' });
    await member.api.request('PUT /me/location', { body: BERLIN });
    await member.api.request('PUT /me/location', {
      body: offsetPoint(MANCHESTER, 10),
    });

    await pruneEmptyCellsJob.run(server.context);

    expect(await db.query(sql`SELECT FROM discovery_cells`)).toHaveLength(2);
    expect(await listDiscoverNames(viewer)).toEqual(['Tunde']);
  });

  test('members on one city centre are paged without a repeat or a gap', async () => {
    const [viewer, ...members] = await createMembers(66, {
      location: { cityId: CITY_IDS.manchester },
    });

    const cards = await listAllCards(viewer);

    expect(cards.map(card => card.id)).toEqual(
      members.map(member => member.id).sort(),
    );
  });

  test('a boost that ends between two pages repeats nobody', async () => {
    const [viewer] = await createMembers(DISCOVER_PAGE_SIZE + 2);
    const boosted = await createMemberAt(
      3,
      'Boosted',
      createBoost(10 * MINUTE_MS),
    );
    const firstPage = await viewer.api.request('GET /discover');
    server.clock.advanceBy(11 * MINUTE_MS);

    const secondPage = await viewer.api.request('GET /discover', {
      query: { cursor: firstPage.nextCursor },
    });

    expect(firstPage.items[0].id).toBe(boosted.id);
    expect(secondPage.items.map(card => card.id)).not.toContain(boosted.id);
  });

  test('a cursor that the server did not issue is refused', async () => {
    const viewer = await server.createMember();

    await expect(
      viewer.api.request('GET /discover', { query: { cursor: 'abc' } }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('wider distance', () => {
  test.each([
    [offsetPoint(MANCHESTER, 3), 5],
    [offsetPoint(MANCHESTER, 15), 25],
    [offsetPoint(MANCHESTER, 60), 100],
    [BERLIN, 'any'],
  ])('the nearest member at %o gives %s', async (location, maxDistanceKm) => {
    const viewer = await createMemberAt(0, 'Amara');
    await setFilters(viewer, { maxDistanceKm: 1 });
    await server.createMember({ location });
    await server.createMember({ location: BERLIN });

    expect(await viewer.api.request('GET /discover/wider-distance')).toEqual({
      maxDistanceKm,
    });
  });

  test('is null when nobody farther away matches the other filters', async () => {
    const viewer = await createMemberAt(0, 'Amara');
    await setFilters(viewer, { verifiedOnly: true });
    await createMemberAt(3, 'Already listed', { verification: 'approved' });
    await server.createMember({ location: BERLIN });

    expect(await viewer.api.request('GET /discover/wider-distance')).toEqual({
      maxDistanceKm: null,
    });
  });
});

test('no answer tells apart two homes in one cell, wherever the viewer stands', async () => {
  const cell = getCellCentre(MANCHESTER);
  const homes = [offsetPoint(cell, 0.8, 0.8), offsetPoint(cell, -0.8, -0.8)];
  const [viewer, ...neighbours] = await createMembers(3);

  async function moveMember(member, location) {
    server.clock.advanceBy(50 * MINUTE_MS);
    await member.api.request('PUT /me/location', { body: location });
  }

  async function collectAnswers([firstHome, secondHome]) {
    await moveMember(neighbours[0], firstHome);
    await moveMember(neighbours[1], secondHome);
    const answers = [];
    // At each radius, the distance filter's edge or a band's edge passes between the two homes.
    for (const radiusKm of [2, 5, 25, 100]) {
      await setFilters(viewer, { maxDistanceKm: radiusKm });
      for (const distanceKm of [
        radiusKm - 0.5,
        radiusKm + 0.5,
        0.5 - radiusKm,
        -0.5 - radiusKm,
      ]) {
        const offsetKm = distanceKm / Math.SQRT2;
        await moveMember(viewer, offsetPoint(cell, offsetKm, offsetKm));
        const cards = await listAllCards(viewer);
        answers.push({
          cards: cards.map(({ id, distanceBand }) => ({ id, distanceBand })),
          wider: await viewer.api.request('GET /discover/wider-distance'),
        });
      }
    }
    return answers;
  }

  const answers = await collectAnswers(homes);
  const answersWithHomesSwapped = await collectAnswers(homes.toReversed());

  expect(new Set(answers.map(answer => answer.cards.length))).toEqual(
    new Set([0, 2]),
  );
  expect(answersWithHomesSwapped).toEqual(answers);
});
