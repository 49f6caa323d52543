export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;

export const DISTANCE_BANDS = [
  'under_5',
  '5_25',
  '25_100',
  'over_100',
] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

export type MaxDistance = number | 'any';

/** The smallest distance filter that includes the whole of each band. */
export const BAND_MAX_DISTANCES = {
  under_5: 5,
  '5_25': 25,
  '25_100': 100,
  over_100: 'any',
} as const satisfies Record<DistanceBand, MaxDistance>;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
