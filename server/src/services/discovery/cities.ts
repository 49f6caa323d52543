import cityRows from '@homefolk/contract/data/generated/cities.json' with { type: 'json' };
import {
  findNearestCity,
  parseCityRow,
  type City,
} from '@homefolk/contract/rules/cities';
import type { Point } from '@homefolk/contract/rules/distance';
import { ApiError } from '../../apiError';

const cities = cityRows.map(parseCityRow);
const citiesById = new Map(cities.map(city => [city.id, city]));

export function getCity(cityId: number): City {
  const city = citiesById.get(cityId);
  if (!city) {
    throw new ApiError('invalid_input', 'cityId is not in the city list', {
      fields: { cityId: 'unknown_city' },
    });
  }
  return city;
}

/** Searches all countries if `country` is null or has no city. */
export function getNearestCity(point: Point, country: string | null): City {
  const countryCities = cities.filter(city => city.country === country);
  return findNearestCity(
    countryCities.length > 0 ? countryCities : cities,
    point,
  );
}
