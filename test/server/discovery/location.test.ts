import { HOUR_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { getCellCentre } from '../../../server/src/services/discovery/cells';
import {
  BERLIN,
  CITY_IDS,
  MANCHESTER,
  offsetPoint,
} from '../../support/discovery';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function putLocation(member, body) {
  return member.api.request('PUT /me/location', { body });
}

function getCell(member) {
  return server.context.db.queryOne(
    sql`SELECT cell_lat AS lat, cell_lng AS lng FROM users WHERE id = ${member.id}`,
  );
}

async function moveRepeatedly(member, moveCount, intervalMs = 0) {
  for (let index = 1; index <= moveCount; index += 1) {
    await putLocation(member, offsetPoint(MANCHESTER, index));
    server.clock.advanceBy(intervalMs);
  }
}

test('a position sets the country and the nearest city', async () => {
  const member = await server.createMember();

  expect(await putLocation(member, BERLIN)).toMatchObject({
    currentCountry: 'DE',
    city: 'Berlin',
    locationMode: 'device',
  });
});

test('a precise fix is stored rounded, with its geohash', async () => {
  const member = await server.createMember();
  await putLocation(member, { lat: 57.64911, lng: 10.40744 });

  expect(
    await server.context.db.queryOne(
      sql`SELECT last_lat, last_lng, geohash5 FROM users WHERE id = ${member.id}`,
    ),
  ).toEqual({ lastLat: 57.649, lastLng: 10.407, geohash5: 'u4pru' });
});

test('a chosen city sets its country', async () => {
  const member = await server.createMember();

  expect(await putLocation(member, { cityId: CITY_IDS.munich })).toMatchObject({
    currentCountry: 'DE',
    city: 'Munich',
    locationMode: 'manual',
  });
});

test('a point in no country leaves the country as it was', async () => {
  const member = await server.createMember();

  expect(await putLocation(member, { lat: 40, lng: -40 })).toMatchObject({
    currentCountry: 'GB',
  });
});

test('a first position in no country takes the country of the nearest city', async () => {
  const member = await server.createMember({ location: { lat: 53, lng: -18 } });

  expect(await member.api.request('GET /me')).toMatchObject({
    currentCountry: 'IE',
  });
});

test('a fix just across the edge of the cell keeps the cell', async () => {
  const cell = getCellCentre(MANCHESTER);
  const member = await server.createMember({ location: cell });
  await putLocation(member, offsetPoint(cell, 1.5));

  expect(await getCell(member)).toEqual(cell);
});

test("a member shown at the city's centre shares the cell of those who chose that city", async () => {
  const member = await server.createMember();
  const manualMember = await server.createMember({
    location: { cityId: CITY_IDS.manchester },
  });
  await putLocation(member, {
    ...offsetPoint(MANCHESTER, -3),
    showAtCityCentre: true,
  });

  expect(await getCell(member)).toEqual(await getCell(manualMember));
});

test("an automatic update changes the country and keeps the city's-centre choice", async () => {
  const member = await server.createMember({
    location: { ...MANCHESTER, showAtCityCentre: true },
  });

  expect(await putLocation(member, BERLIN)).toMatchObject({
    currentCountry: 'DE',
    locationMode: 'city_centre',
  });
});

test.each([
  { lat: 91, lng: 0 },
  { lat: 0, lng: -181 },
  { lat: '53', lng: '-2' },
  { lat: 53 },
  { cityId: 1 },
  { cityId: 2 ** 40 },
  {},
])('%o is refused', async body => {
  const member = await server.createMember();

  await expect(putLocation(member, body)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('the seventh change in an hour is refused and not stored', async () => {
  const member = await server.createMember();
  await moveRepeatedly(member, 6);

  await expect(putLocation(member, BERLIN)).rejects.toMatchObject({
    code: 'rate_limited',
  });
  expect(await member.api.request('GET /me')).toMatchObject({
    currentCountry: 'GB',
  });
});

test('changes are accepted again after an hour', async () => {
  const member = await server.createMember();
  await moveRepeatedly(member, 6);
  server.clock.advanceBy(HOUR_MS);

  expect(await putLocation(member, BERLIN)).toMatchObject({
    currentCountry: 'DE',
  });
});

test('the thirty-first change in a day is refused', async () => {
  const member = await server.createMember();
  await moveRepeatedly(member, 30, 30 * MINUTE_MS);

  await expect(putLocation(member, BERLIN)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('the limit holds under concurrent changes', async () => {
  const member = await server.createMember();

  const results = await Promise.allSettled(
    Array.from({ length: 12 }, (_, index) =>
      putLocation(member, offsetPoint(BERLIN, index)),
    ),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(
    6,
  );
});

test('an unchanged position does not count as a change', async () => {
  const member = await server.createMember({ location: MANCHESTER });
  await Promise.all(
    Array.from({ length: 8 }, () => putLocation(member, MANCHESTER)),
  );

  expect(await putLocation(member, BERLIN)).toMatchObject({
    currentCountry: 'DE',
  });
});
