import {
  EARTH_RADIUS_KM,
  toRadians,
  type Point,
} from '@homefolk/contract/rules/distance';

const KM_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM;

/** Moves `point` on a flat approximation of the Earth, which suits distances within a region. */
export function offsetPoint(point: Point, northKm: number, eastKm = 0): Point {
  return {
    lat: point.lat + northKm / KM_PER_DEGREE,
    lng: point.lng + eastKm / KM_PER_DEGREE / Math.cos(toRadians(point.lat)),
  };
}
