import { calculateAge } from '@homefolk/contract/rules/age';
import { calculateDistanceKm } from '@homefolk/contract/rules/distance';
import {
  DEFAULT_FILTERS,
  mergeFilters,
} from '@homefolk/contract/rules/filters';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { DISCOVER_PAGE_SIZE } from '../../../server/src/services/discovery/nearestMembers';
import {
  CITY_IDS,
  listAllCards,
  MANCHESTER,
  offsetPoint,
  setFilters,
} from '../../support/discovery';
import { setUpServer } from '../setUpServer';

const MEMBER_COUNT = 250;
const FUTURE = new Date('2100-01-01');
const PAST = new Date('2000-01-01');
const TAGS = ['igbo', 'yoruba', 'west_african'];
const LANGUAGES = ['en', 'ig', 'yo'];
const LOOKING_FOR = ['friends', 'business'];

const server = await setUpServer();
const { db } = server.context;

const rarely = (rareValue, usualValue) =>
  fc.oneof(
    { weight: 7, arbitrary: fc.constant(usualValue) },
    { weight: 1, arbitrary: rareValue },
  );

const pointWithin = radiusKm => {
  const offsetKm = fc
    .integer({ min: -100, max: 100 })
    .map(percent => (radiusKm * percent) / 100);
  return fc
    .tuple(offsetKm, offsetKm)
    .map(([northKm, eastKm]) => offsetPoint(MANCHESTER, northKm, eastKm));
};

const memberFields = fc.record({
  homeCountry: fc.constantFrom('NG', 'NG', 'GH'),
  cultureTags: fc.subarray(TAGS),
  languages: fc.subarray(LANGUAGES, { minLength: 1 }),
  lookingFor: fc.subarray(LOOKING_FOR),
  birthDate: fc.integer({ min: 1965, max: 2005 }).map(year => `${year}-07-01`),
  profession: fc.constantFrom(null, 'Nurse', 'Dental nurse', 'Driver'),
  arrivalYear: fc.option(fc.integer({ min: 2015, max: 2025 })),
  verification: fc.constantFrom('approved', 'none', 'pending'),
  boostUntil: fc.constantFrom(null, PAST, FUTURE),
  privateBrowsing: rarely(fc.constant(true), false),
  premiumUntil: fc.constant(FUTURE),
  location: fc.oneof(
    fc.constant({ cityId: CITY_IDS.manchester }),
    pointWithin(6),
    pointWithin(30),
    pointWithin(200),
  ),
});

const filterChanges = fc.record({
  maxDistanceKm: fc.oneof(
    fc.constantFrom(5, 25, 100, 'any'),
    fc.integer({ min: 1, max: 200 }),
  ),
  ageMin: rarely(fc.integer({ min: 17, max: 40 }), 17),
  ageMax: rarely(fc.integer({ min: 40, max: 70 }), 99),
  languages: rarely(fc.subarray(LANGUAGES), []),
  lookingFor: rarely(fc.subarray(LOOKING_FOR), []),
  verifiedOnly: rarely(fc.constant(true), false),
  homeCountryOnly: rarely(fc.constant(true), false),
  advanced: fc.record({
    cultureTags: rarely(fc.subarray(TAGS), []),
    arrivalYearMin: rarely(fc.constant(2018), null),
    arrivalYearMax: rarely(fc.constant(2022), null),
    profession: rarely(fc.constant('nurse'), null),
  }),
});

const members = await Promise.all(
  fc
    .sample(fc.noBias(memberFields), MEMBER_COUNT)
    .map(fields => server.createMember(fields)),
);
const anyMember = fc
  .noBias(fc.nat(MEMBER_COUNT - 1))
  .map(index => members[index]);
const blocks = fc
  .sample(fc.tuple(anyMember, anyMember), 1000)
  .map(pair => pair.map(member => member.id));
await db.execute(sql`
  INSERT INTO blocks (blocker_id, blocked_id, created_at)
  SELECT *, now() FROM unnest(${blocks.map(pair => pair[0])}::uuid[], ${blocks.map(pair => pair[1])}::uuid[])
  ON CONFLICT DO NOTHING`);
const users = await db.query(sql`SELECT * FROM users ORDER BY id`);

const overlaps = (first, second) => first.some(value => second.includes(value));
const matchesAny = (filterValues, values) =>
  filterValues.length === 0 || overlaps(filterValues, values);

function isInCommunity(viewer, user, { homeCountryOnly }) {
  return (
    user.homeCountry === viewer.homeCountry ||
    (!homeCountryOnly && overlaps(user.cultureTags, viewer.cultureTags))
  );
}

function isVisible(viewer, user) {
  const isBlocked = blocks.some(
    pair => pair.includes(viewer.id) && pair.includes(user.id),
  );
  return user !== viewer && !user.privateBrowsing && !isBlocked;
}

function matchesFilters(user, { advanced, ...filters }) {
  const age = calculateAge(user.birthDate, server.clock.now());
  return (
    age >= filters.ageMin &&
    age <= filters.ageMax &&
    matchesAny(filters.languages, user.languages) &&
    matchesAny(filters.lookingFor, user.lookingFor) &&
    matchesAny(advanced.cultureTags, user.cultureTags) &&
    (!filters.verifiedOnly || user.verification === 'approved') &&
    (!advanced.arrivalYearMin ||
      (user.arrivalYear ?? NaN) >= advanced.arrivalYearMin) &&
    (!advanced.arrivalYearMax ||
      (user.arrivalYear ?? NaN) <= advanced.arrivalYearMax) &&
    (!advanced.profession ||
      user.profession?.toLowerCase().includes(advanced.profession))
  );
}

function listByBruteForce(viewerId, filters) {
  const viewer = users.find(user => user.id === viewerId);
  const origin = { lat: viewer.lastLat, lng: viewer.lastLng };
  return users
    .filter(
      user =>
        isInCommunity(viewer, user, filters) &&
        isVisible(viewer, user) &&
        matchesFilters(user, filters),
    )
    .map(user => {
      const distanceKm = calculateDistanceKm(origin, {
        lat: user.cellLat,
        lng: user.cellLng,
      });
      return {
        id: user.id,
        distanceKm,
        bandIndex: [5, 25, 100].filter(edgeKm => distanceKm >= edgeKm).length,
        isBoosted: user.boostUntil > server.clock.now(),
      };
    })
    .filter(
      match =>
        filters.maxDistanceKm === 'any' ||
        match.distanceKm <= filters.maxDistanceKm,
    )
    .sort(
      (a, b) =>
        a.bandIndex - b.bandIndex ||
        b.isBoosted - a.isBoosted ||
        a.distanceKm - b.distanceKm,
    )
    .map(({ id, bandIndex, isBoosted }) => ({
      id,
      isBoosted,
      distanceBand: ['under_5', '5_25', '25_100', 'over_100'][bandIndex],
    }));
}

test('Discover, paged to the end, equals a brute-force answer', async () => {
  let maxCardCount = 0;
  await fc.assert(
    fc.asyncProperty(anyMember, filterChanges, async (viewer, changes) => {
      const filters = mergeFilters(DEFAULT_FILTERS, changes);
      await setFilters(viewer, filters);

      const cards = await listAllCards(viewer);

      expect(cards).toMatchObject(listByBruteForce(viewer.id, filters));
      maxCardCount = Math.max(maxCardCount, cards.length);
    }),
    { numRuns: 60 },
  );
  expect(maxCardCount).toBeGreaterThan(5 * DISCOVER_PAGE_SIZE);
});
