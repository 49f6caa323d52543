import { calculateDistanceKm, type Point } from './distance';

export interface City extends Point {
  /** The GeoNames id. */
  id: number;
  name: string;
  country: string;
  /** A state abbreviation, or an empty string. */
  region: string;
  population: number;
}

/** A row of data/generated/cities.json. */
export type CityRow = [
  id: number,
  name: string,
  country: string,
  region: string,
  lat: number,
  lng: number,
  populationInThousands: number,
];

const PEOPLE_PER_SQUARE_KM = 4000;

/** TypeScript types a JSON tuple as an array, hence the parameter's type. */
export function parseCityRow(row: (string | number)[]): City {
  const [id, name, country, region, lat, lng, populationInThousands] =
    row as CityRow;
  const population = populationInThousands * 1000;
  return { id, name, country, region, lat, lng, population };
}

/**
 * Measures to each city's edge, estimated from its population, so that a point in a large city
 * resolves to that city and not to the centre of a suburb.
 */
export function findNearestCity(cities: readonly City[], point: Point): City {
  let nearestCity: City | undefined;
  let minDistanceKm = Infinity;
  for (const city of cities) {
    const radiusKm = Math.sqrt(
      city.population / PEOPLE_PER_SQUARE_KM / Math.PI,
    );
    const distanceKm = calculateDistanceKm(point, city) - radiusKm;
    if (distanceKm < minDistanceKm) {
      nearestCity = city;
      minDistanceKm = distanceKm;
    }
  }
  if (!nearestCity) {
    throw new Error('findNearestCity received an empty cities array');
  }
  return nearestCity;
}
