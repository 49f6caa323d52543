import { DEFAULT_FILTERS } from '@homefolk/contract/rules/filters';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { refreshRecentActivityJob } from '../../../server/src/services/discovery/maintenance';
import { listDiscoverNames, setFilters } from '../../support/discovery';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

beforeEach(async () => {
  await server.context.db.execute(sql`DELETE FROM users`);
});

function createPremiumMember() {
  return server.createMember({
    premiumUntil: addMilliseconds(server.clock.now(), 60 * DAY_MS),
  });
}

test('a new member has the default filters', async () => {
  const member = await server.createMember();

  expect(await member.api.request('GET /me/filters')).toEqual(DEFAULT_FILTERS);
});

test('concurrent changes to different filters are both kept', async () => {
  const member = await server.createMember();
  await Promise.all([
    setFilters(member, { maxDistanceKm: 'any' }),
    setFilters(member, { languages: ['YO'] }),
  ]);

  expect(await member.api.request('GET /me/filters')).toEqual({
    ...DEFAULT_FILTERS,
    maxDistanceKm: 'any',
    languages: ['yo'],
  });
});

test('verifiedOnly is the same value as showVerifiedOnly', async () => {
  const member = await server.createMember();
  await setFilters(member, { verifiedOnly: true });

  expect(await member.api.request('GET /me')).toMatchObject({
    showVerifiedOnly: true,
  });
});

test.each([
  { maxDistanceKm: 0 },
  { maxDistanceKm: 501 },
  { ageMin: 16 },
  { ageMin: 40, ageMax: 30 },
  { languages: ['xx'] },
  { lookingFor: ['dating'] },
  { advanced: { arrivalYearMin: 2020, arrivalYearMax: 2010 } },
])('%o is refused', async changes => {
  const member = await createPremiumMember();

  await expect(setFilters(member, changes)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('the age range changes on the birthday', async () => {
  server.clock.setTime('2030-06-15T12:00:00Z');
  const viewer = await server.createMember();
  for (const birthDate of [
    '1999-06-15',
    '1999-06-16',
    '2000-06-15',
    '2000-06-16',
  ]) {
    await server.createMember({ firstName: birthDate, birthDate });
  }
  await setFilters(viewer, { ageMin: 30, ageMax: 30 });

  expect((await listDiscoverNames(viewer)).sort()).toEqual([
    '1999-06-16',
    '2000-06-15',
  ]);
});

describe('advanced filters', () => {
  test.each([
    { cultureTags: ['igbo'] },
    { arrivalYearMin: 2020 },
    { profession: 'nurse' },
    { recentlyActive: true },
  ])('a free member cannot set %o', async advanced => {
    const member = await server.createMember();

    await expect(setFilters(member, { advanced })).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  test('profession ignores case and accents', async () => {
    const viewer = await createPremiumMember();
    await server.createMember({
      firstName: 'Mariana',
      profession: 'Médica de familia',
    });
    await server.createMember({ firstName: 'Rafael', profession: 'Taxista' });
    await setFilters(viewer, { advanced: { profession: ' MEDICA ' } });

    expect(await listDiscoverNames(viewer)).toEqual(['Mariana']);
  });

  test('they stay saved but inactive after premium ends', async () => {
    const viewer = await createPremiumMember();
    await server.createMember({ firstName: 'Rafael', profession: 'Taxista' });
    await setFilters(viewer, { advanced: { profession: 'nurse' } });
    server.clock.advanceBy(61 * DAY_MS);

    const filters = await setFilters(viewer, { ageMin: 18 });

    expect(filters.advanced.profession).toBe('nurse');
    expect(await listDiscoverNames(viewer)).toEqual(['Rafael']);
  });
});

describe('recently active', () => {
  async function listAfterDailyJob(viewer, date) {
    server.clock.setTime(`${date}T00:10:00Z`);
    await refreshRecentActivityJob.run(server.context);
    return (await listDiscoverNames(viewer)).sort();
  }

  async function createFilteringViewer() {
    const viewer = await createPremiumMember();
    await setFilters(viewer, { advanced: { recentlyActive: true } });
    return viewer;
  }

  test('members last active on different days of a week leave on the same Monday', async () => {
    server.clock.setTime('2031-01-06T08:00:00Z');
    await server.createMember({ firstName: 'Monday' });
    server.clock.setTime('2031-01-12T22:00:00Z');
    await server.createMember({ firstName: 'Sunday' });
    const viewer = await createFilteringViewer();

    expect(await listAfterDailyJob(viewer, '2031-01-19')).toEqual([
      'Monday',
      'Sunday',
    ]);
    expect(await listAfterDailyJob(viewer, '2031-01-20')).toEqual([]);
  });

  test('a member who returns is listed the next day, not at that moment', async () => {
    server.clock.setTime('2031-03-01T08:00:00Z');
    const member = await server.createMember({ firstName: 'Tunde' });
    const viewer = await createFilteringViewer();
    await listAfterDailyJob(viewer, '2031-04-01');

    await member.api.request('GET /me');

    expect(await listDiscoverNames(viewer)).toEqual([]);
    expect(await listAfterDailyJob(viewer, '2031-04-02')).toEqual(['Tunde']);
  });
});
