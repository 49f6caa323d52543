import cityRows from '@homefolk/contract/data/generated/cities.json';
import citySearchKeys from '@homefolk/contract/data/generated/citySearchKeys.json';
import {
  findNearestCity,
  parseCityRow,
  type City,
} from '@homefolk/contract/rules/cities';
import type { Point } from '@homefolk/contract/rules/distance';
import { findMatchingIndexes } from '@homefolk/contract/rules/nameSearch';

const MAX_RESULT_COUNT = 50;

const cities = cityRows.map(parseCityRow);

/** Among equally good matches, the larger city comes first. */
export function searchCities(query: string): City[] {
  return findMatchingIndexes(citySearchKeys, query, MAX_RESULT_COUNT).flatMap(
    index => cities[index] ?? [],
  );
}

/** Returns the largest cities in the country of the city that `timeZone` names, such as Europe/Berlin. */
export function suggestCities(timeZone: string): City[] {
  const [zoneCity] = searchCities(
    timeZone.slice(timeZone.lastIndexOf('/') + 1),
  );
  return cities
    .filter(city => !zoneCity || city.country === zoneCity.country)
    .slice(0, MAX_RESULT_COUNT);
}

export function getCityAt(point: Point): City {
  return findNearestCity(cities, point);
}
