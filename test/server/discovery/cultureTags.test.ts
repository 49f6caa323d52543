import { CULTURE_TAG_NAMES, cultureTagsSchema } from '@homefolk/contract';
import suggestions from '@homefolk/contract/data/cultureTags/suggestions.json';
import englishNames from '@homefolk/contract/data/generated/names/en.json';
import { APP_LOCALES } from '@homefolk/contract/rules/locales';
import { describe, expect, test } from 'vitest';
import { listDiscoverNames, setFilters } from '../../support/discovery';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

async function saveTags(member, cultureTags) {
  const me = await member.api.request('PATCH /me', { body: { cultureTags } });
  return me.cultureTags;
}

describe('the curated list', () => {
  test('every name in every locale resolves to its own tag', () => {
    const names = APP_LOCALES.flatMap(locale =>
      Object.entries(CULTURE_TAG_NAMES[locale]),
    );

    expect(
      names.filter(
        ([id, name]) => cultureTagsSchema.safeParse([name]).data?.[0] !== id,
      ),
    ).toEqual([]);
  });

  test('every country has suggestions', () => {
    expect(Object.keys(suggestions)).toEqual(
      Object.keys(englishNames.countries),
    );
  });

  test('every suggestion is a curated tag', () => {
    expect(
      Object.values(suggestions)
        .flat()
        .filter(id => !(id in CULTURE_TAG_NAMES.en)),
    ).toEqual([]);
  });
});

describe('spelling', () => {
  test.each([
    [' IGBO ', 'igbo'],
    ['Yorùbá', 'yoruba'],
    ['west-african', 'west_african'],
    ['WestAfrican', 'west_african'],
    ['کردی', 'kurdish'],
    ['cape  malay', 'Cape Malay'],
    ['URHOBO', 'Urhobo'],
    ['isiHlubi', 'isiHlubi'],
  ])('"%s" becomes "%s"', (text, tag) => {
    expect(cultureTagsSchema.parse([text])).toEqual([tag]);
  });

  test('two spellings of one tag count once', () => {
    expect(cultureTagsSchema.parse(['Purépecha', 'purepecha'])).toEqual([
      'Purépecha',
    ]);
  });

  test.each(['', 'call 0770090000', 'example.com', '<b>', 'a'.repeat(31)])(
    '"%s" is refused',
    text => {
      expect(cultureTagsSchema.safeParse([text]).success).toBe(false);
    },
  );
});

describe("a member's own tag", () => {
  test('joins members of different countries who spell it differently', async () => {
    const viewer = await server.createMember({ homeCountry: 'MX' });
    const member = await server.createMember({
      homeCountry: 'US',
      firstName: 'Ireri',
    });

    await Promise.all([
      saveTags(viewer, ['Purépecha']),
      saveTags(member, ['PURE PECHA']),
    ]);

    expect(await listDiscoverNames(viewer)).toEqual(['Ireri']);
  });

  test('keeps the spelling of its first holder', async () => {
    await saveTags(await server.createMember(), ['Ngäbe']);

    expect(await saveTags(await server.createMember(), ['ngabe'])).toEqual([
      'Ngäbe',
    ]);
  });

  test('can be respelled by its only holder', async () => {
    const member = await server.createMember();
    await saveTags(member, ['Embera']);

    expect(await saveTags(member, ['Emberá'])).toEqual(['Emberá']);
  });

  test('is found by the culture filter in another spelling', async () => {
    const viewer = await server.createMember({
      premiumUntil: new Date('2100-01-01'),
    });
    await saveTags(await server.createMember({ firstName: 'Ese' }), ['Ùrhobo']);
    await setFilters(viewer, { advanced: { cultureTags: ['urhobo'] } });

    expect(await listDiscoverNames(viewer)).toEqual(['Ese']);
  });
});
