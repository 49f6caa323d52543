import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { completeOnboarding, signInByEmail } from '../../support/accounts';
import { createJpeg } from '../../support/mediaFiles';
import { setUpServer } from '../setUpServer';

const ADULT_BIRTH_DATE = '2012-06-15';
const MINOR_BIRTH_DATE = '2013-06-15';

const server = await setUpServer();
server.clock.setTime('2030-06-15T12:00:00Z');

async function onboardAccount(overrides = {}) {
  return completeOnboarding(await signInByEmail(server), overrides);
}

function readUserRow(id) {
  return server.context.db.queryOne(
    sql`SELECT announces_join, consented_at FROM users WHERE id = ${id}`,
  );
}

test('onboarding stores the profile and derives the country', async () => {
  const profile = {
    cultureTags: ['igbo'],
    languages: ['ig', 'en'],
    bio: 'Nurse from Enugu',
  };

  expect(await onboardAccount(profile)).toMatchObject({
    ...profile,
    isOnboarded: true,
    currentCountry: 'GB',
    photos: [{ kind: 'image' }],
  });
});

test('the time of consent is stored', async () => {
  const { id } = await onboardAccount();

  expect((await readUserRow(id)).consentedAt.toISOString()).toContain(
    '2030-06-15',
  );
});

test('a name is stored in NFC without direction overrides', async () => {
  expect(
    (await onboardAccount({ firstName: ' \u202EJose\u0301 ' })).firstName,
  ).toBe('Jos\u00E9');
});

test('a bio of 500 emoji sequences fits', async () => {
  const bio = '👨‍👩‍👧'.repeat(500);

  expect((await onboardAccount({ bio })).bio).toBe(bio);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a birth date does not move in %s',
  async timeZone => {
    expect(
      (await onboardAccount({ timeZone, birthDate: '2000-01-01' })).birthDate,
    ).toBe('2000-01-01');
  },
);

describe('age', () => {
  test('someone who turns 17 tomorrow is refused', async () => {
    await expect(
      onboardAccount({ birthDate: '2013-06-16' }),
    ).rejects.toMatchObject({ code: 'underage' });
  });

  test.each([
    [MINOR_BIRTH_DATE, 17, 'verified'],
    [ADULT_BIRTH_DATE, 18, 'everyone'],
  ])(
    'born on %s, aged %i, the request policy starts at %s',
    async (birthDate, age, requestPolicy) => {
      expect(await onboardAccount({ birthDate })).toMatchObject({
        age,
        requestPolicy,
      });
    },
  );

  test.each([
    [ADULT_BIRTH_DATE, undefined, true],
    [ADULT_BIRTH_DATE, false, false],
    [MINOR_BIRTH_DATE, undefined, false],
    [MINOR_BIRTH_DATE, true, true],
  ])(
    'born on %s, announcesJoin %s is stored as %s',
    async (birthDate, announcesJoin, expected) => {
      const { id } = await onboardAccount({ birthDate, announcesJoin });

      expect((await readUserRow(id)).announcesJoin).toBe(expected);
    },
  );
});

test.each([
  ['firstName', 'blank', '  '],
  ['firstName', 'too long', 'a'.repeat(41)],
  ['birthDate', 'not a calendar date', '2001-02-29'],
  ['birthDate', 'in the future', '2031-01-01'],
  ['birthDate', 'in year zero', '0000-01-01'],
  ['homeCountry', 'unassigned', 'ZZ'],
  ['languages', 'empty', []],
  ['languages', 'too many', 'en fr de es pt it nl pl uk ru ar'.split(' ')],
  ['photoKeys', 'empty', []],
  ['bio', 'too long', 'a'.repeat(501)],
  ['timeZone', 'unknown', 'Mars/Olympus'],
  ['acceptedTerms', 'false', false],
])('%s is refused when %s', async (field, _description, value) => {
  await expect(onboardAccount({ [field]: value })).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { [field]: expect.any(String) },
  });
});

test("someone else's photo is refused, and nothing is stored", async () => {
  const stranger = await server.createMember();
  const { key } = await stranger.api.uploadMedia(await createJpeg());
  const account = await signInByEmail(server);

  await expect(
    completeOnboarding(account, { photoKeys: [key] }),
  ).rejects.toMatchObject({ code: 'invalid_media' });
  expect(await account.api.request('GET /me')).toMatchObject({
    isOnboarded: false,
    firstName: '',
  });
});

test('a second onboarding is refused, so it cannot bypass the change limits', async () => {
  await expect(
    completeOnboarding(await server.createMember()),
  ).rejects.toMatchObject({ code: 'conflict' });
});
