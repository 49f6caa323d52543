import {
  calculateDistanceKm,
  EARTH_RADIUS_KM,
  toRadians,
  type Point,
} from '@homefolk/contract/rules/distance';

const CELL_EDGE_KM = 2;
const ROW_COUNT = Math.round((Math.PI * EARTH_RADIUS_KM) / CELL_EDGE_KM);

/**
 * Exceeds half a cell's diagonal (1.41 km). Without this margin, noisy fixes of a home near an edge
 * would alternate between two cells and reveal that edge.
 */
const CELL_HYSTERESIS_KM = 1.7;

/** Divides `-limit` to `limit` into `count` equal intervals, and returns the centre of the one that holds `value`. */
function snapToInterval(value: number, limit: number, count: number): number {
  const width = (2 * limit) / count;
  const index = Math.min(Math.floor((value + limit) / width), count - 1);
  return (index + 0.5) * width - limit;
}

/** Rows have equal height, and fewer columns towards the poles, so that cells have equal area. */
export function getCellCentre(point: Point): Point {
  const lat = snapToInterval(point.lat, 90, ROW_COUNT);
  const columnCount = Math.round(2 * ROW_COUNT * Math.cos(toRadians(lat)));
  return { lat, lng: snapToInterval(point.lng, 180, columnCount) };
}

export function chooseCell(fix: Point, previousCell: Point | null): Point {
  return previousCell &&
    calculateDistanceKm(fix, previousCell) <= CELL_HYSTERESIS_KM
    ? previousCell
    : getCellCentre(fix);
}
