import {
  getCityAt,
  searchCities,
  suggestCities,
} from '../../../mobile/src/data/cityDirectory';

test.each([
  ['munchen', 'Munich'],
  ['Muenchen', 'Munich'],
  ['München', 'Munich'],
  ['lodz', 'Łódź'],
  ['  SAO  paulo ', 'São Paulo'],
  ['tuebingen', 'Tübingen'],
  ['st louis', 'St. Louis'],
  ['stoke on trent', 'Stoke-on-Trent'],
  ['manch', 'Manchester'],
  ['Київ', 'Kyiv'],
  ['برلين', 'Berlin'],
  ['多伦多', 'Toronto'],
  ['লন্ডন', 'London'],
  ['दुबई', 'Dubai'],
])('"%s" finds %s first', (query, cityName) => {
  expect(searchCities(query)[0]?.name).toBe(cityName);
});

test('the larger of two cities with one name comes first', () => {
  expect(
    searchCities('london')
      .filter(city => city.name === 'London')
      .map(city => city.country),
  ).toEqual(['GB', 'CA']);
});

test('a later word of a name matches', () => {
  expect(searchCities('janeiro').map(city => city.name)).toContain(
    'Rio de Janeiro',
  );
});

test('punctuation alone matches nothing', () => {
  expect(searchCities('|')).toEqual([]);
});

test.each([
  ['Europe/Berlin', 'DE'],
  ['America/New_York', 'US'],
  ['Asia/Calcutta', 'IN'],
])('the time zone %s suggests cities in %s', (timeZone, country) => {
  expect(new Set(suggestCities(timeZone).map(city => city.country))).toEqual(
    new Set([country]),
  );
});

test('a point on the map resolves to the nearest city', () => {
  expect(getCityAt({ lat: 52.5, lng: 13.3 }).name).toBe('Berlin');
});
