import type { CityRow } from '@homefolk/contract/rules/cities';
import { createSearchKey } from '@homefolk/contract/rules/nameSearch';
import { readPlaces, type Place } from './geoNames';

const MIN_POPULATION = 15_000;
/** A smaller city's other Latin-script names are mostly machine transliterations. */
const MIN_POPULATION_FOR_ALL_EXONYMS = 100_000;

/** GeoNames feature codes of city districts and of historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];

const LATIN_LETTER = /\p{Script=Latin}/u;
const NON_ASCII_CHARACTER = /\P{ASCII}/u;
/** GeoNames writes romanizations in lower case and airport codes in upper case. */
const CAPITALIZED_NAME = /^\p{Lu}.*\p{Ll}/u;

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

function listSearchNames(place: Place): string[] {
  const alternateNames = place.alternateNames.filter(
    name =>
      !LATIN_LETTER.test(name) ||
      (CAPITALIZED_NAME.test(name) &&
        (NON_ASCII_CHARACTER.test(name) ||
          place.population >= MIN_POPULATION_FOR_ALL_EXONYMS)),
  );
  const nameWithoutUmlauts = Array.from(
    place.name.toLowerCase(),
    letter => UMLAUT_SPELLINGS[letter] ?? letter,
  ).join('');
  return [place.name, nameWithoutUmlauts, ...alternateNames];
}

function toCityRow(place: Place): CityRow {
  // Only the United States has readable region codes in GeoNames, and many cities of one name.
  const region = place.countryCode === 'US' ? place.admin1Code : '';
  return [
    place.geonameId,
    place.name,
    place.countryCode,
    region,
    Number(place.latitude.toFixed(3)),
    Number(place.longitude.toFixed(3)),
    Math.round(place.population / 1000),
  ];
}

/** Returns two parallel tables, largest city first. Every inhabited country has at least one city. */
export function buildCityTables() {
  const places = readPlaces()
    .filter(place => !EXCLUDED_FEATURE_CODES.includes(place.featureCode))
    .sort((a, b) => b.population - a.population || a.geonameId - b.geonameId);
  const seenCountries = new Set<string>();
  const cities: Place[] = [];
  for (const place of places) {
    if (
      place.population > MIN_POPULATION ||
      !seenCountries.has(place.countryCode)
    ) {
      cities.push(place);
      seenCountries.add(place.countryCode);
    }
  }
  return {
    cityRows: cities.map(toCityRow),
    citySearchKeys: cities.map(city => createSearchKey(listSearchNames(city))),
  };
}
