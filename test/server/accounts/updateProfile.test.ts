import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createJpeg } from '../../support/mediaFiles';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function updateMe({ api }, body) {
  return api.request('PATCH /me', { body });
}

async function applyValues(member, field, values) {
  for (const value of values) {
    await updateMe(member, { [field]: value });
  }
}

test.each([
  { firstName: 'Ada' },
  { bio: 'New in town' },
  { homeCountry: 'GH' },
  { cultureTags: ['yoruba'] },
  { languages: ['yo', 'en'] },
  { lookingFor: ['mentorship', 'business'] },
  { profession: 'Nurse' },
  { arrivalYear: 2019 },
  { bornHere: true },
  { appLocale: 'uk' },
  { timeZone: 'Africa/Lagos' },
  { paused: true },
  { showVerifiedOnly: true },
  { requestPolicy: 'nobody' },
])('%j changes that field alone', async body => {
  const member = await server.createMember();
  const previous = await member.api.request('GET /me');

  expect(await updateMe(member, body)).toEqual({ ...previous, ...body });
});

test('fields that the server controls are ignored', async () => {
  const body = {
    role: 'moderator',
    verification: 'approved',
    premiumUntil: '2099-01-01T00:00:00Z',
  };

  expect(await updateMe(await server.createMember(), body)).toMatchObject({
    role: 'member',
    verification: 'none',
    isPremium: false,
  });
});

test("a change reaches the member's other devices", async () => {
  const member = await server.createMember();
  const socket = await (await server.signInMember(member.id)).connectSocket();

  await updateMe(member, { homeCountry: 'GH' });

  expect((await socket.waitForEvent('data:changed')).resources).toEqual(
    expect.arrayContaining(['me', 'discover']),
  );
});

test('a blank profession clears it', async () => {
  const member = await server.createMember({ profession: 'Nurse' });

  expect((await updateMe(member, { profession: ' ' })).profession).toBeNull();
});

test('an underage birth date is refused', async () => {
  const birthDate = `${server.clock.now().getUTCFullYear() - 16}-01-01`;

  await expect(
    updateMe(await server.createMember(), { birthDate }),
  ).rejects.toMatchObject({ code: 'underage' });
});

describe('arrival', () => {
  test('"born here" clears the year', async () => {
    const member = await server.createMember({ arrivalYear: 2019 });

    expect((await updateMe(member, { bornHere: true })).arrivalYear).toBeNull();
  });

  test('a year turns "born here" off', async () => {
    const member = await server.createMember();
    await updateMe(member, { bornHere: true });

    expect(await updateMe(member, { arrivalYear: 2019 })).toMatchObject({
      arrivalYear: 2019,
      bornHere: false,
    });
  });

  test.each([0, 1899, 3000])('the year %i is refused', async arrivalYear => {
    await expect(
      updateMe(await server.createMember(), { arrivalYear }),
    ).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('private browsing', () => {
  test('is refused to a free member', async () => {
    await expect(
      updateMe(await server.createMember(), { privateBrowsing: true }),
    ).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  test('turns on for a premium member', async () => {
    const member = await server.createMember({
      premiumUntil: addMilliseconds(server.clock.now(), DAY_MS),
    });

    expect(
      (await updateMe(member, { privateBrowsing: true })).privateBrowsing,
    ).toBe(true);
  });
});

describe('photos', () => {
  async function createMemberWithPhotos() {
    const member = await server.createMember({
      photos: [await createJpeg(), await createJpeg()],
    });
    return { member, photos: (await member.api.request('GET /me')).photos };
  }

  test('are stored in the given order', async () => {
    const { member, photos } = await createMemberWithPhotos();
    const upload = await member.api.uploadMedia(await createJpeg());
    const photoKeys = [photos[1].key, upload.key, photos[0].key];

    const me = await updateMe(member, { photoKeys });

    expect(me.photos.map(photo => photo.key)).toEqual(photoKeys);
  });

  test('stop being served once removed', async () => {
    const { member, photos } = await createMemberWithPhotos();

    await updateMe(member, { photoKeys: [photos[0].key] });

    const responses = await Promise.all(photos.map(photo => fetch(photo.url)));
    expect(responses.map(response => response.status)).toEqual([200, 404]);
  });

  test('of another member are refused', async () => {
    const { photos } = await createMemberWithPhotos();

    await expect(
      updateMe(await server.createMember(), { photoKeys: [photos[0].key] }),
    ).rejects.toMatchObject({
      code: 'invalid_media',
    });
  });
});

describe('change limits', () => {
  describe.each([
    ['birthDate', ['1990-01-01', '1991-01-01'], '1992-01-01', 30],
    ['homeCountry', ['GH', 'KE'], 'UG', 30],
    ['cultureTags', [['igbo'], ['yoruba'], ['hausa']], ['igbo'], 7],
  ])('%s', (field, allowedValues, nextValue, windowDays) => {
    test('is refused past its limit, with the rest of the update', async () => {
      const member = await server.createMember();
      await applyValues(member, field, allowedValues);

      await expect(
        updateMe(member, { [field]: nextValue, bio: 'Changed' }),
      ).rejects.toMatchObject({
        code: 'change_limit',
        fields: { [field]: 'change_limit' },
      });
      expect((await member.api.request('GET /me')).bio).toBe('');
    });

    test(`can change again after ${windowDays} days`, async () => {
      const member = await server.createMember();
      await applyValues(member, field, allowedValues);
      server.clock.advanceBy(windowDays * DAY_MS);

      expect((await updateMe(member, { [field]: nextValue }))[field]).toEqual(
        nextValue,
      );
    });

    test('can always be saved unchanged', async () => {
      const member = await server.createMember();
      await applyValues(member, field, allowedValues);

      await expect(
        updateMe(member, { [field]: allowedValues.at(-1) }),
      ).resolves.toHaveProperty('id');
    });
  });

  test('a culture tag can be removed past the limit', async () => {
    const member = await server.createMember();
    await applyValues(member, 'cultureTags', [['igbo'], ['yoruba'], ['hausa']]);

    expect((await updateMe(member, { cultureTags: [] })).cultureTags).toEqual(
      [],
    );
  });

  test('a change succeeds exactly when fewer than two succeeded in the last 30 days', async () => {
    const gapsInDays = fc.array(fc.integer({ min: 0, max: 20 }), {
      minLength: 4,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(gapsInDays, async gaps => {
        const { api } = await server.createMember();
        const successDays = [];
        let today = 0;
        for (const [index, gap] of gaps.entries()) {
          today += gap;
          server.clock.advanceBy(gap * DAY_MS);
          const recentCount = successDays.filter(
            day => today - day < 30,
          ).length;

          const response = await api.fetchRoute('PATCH /me', {
            body: { birthDate: `${1970 + index}-01-01` },
          });

          expect(response.status).toBe(recentCount < 2 ? 200 : 429);
          if (response.ok) {
            successDays.push(today);
          }
        }
      }),
      { numRuns: 10 },
    );
  });
});
