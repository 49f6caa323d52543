import {
  BAND_MAX_DISTANCES,
  DISTANCE_BANDS,
  EARTH_RADIUS_KM,
  type DistanceBand,
  type MaxDistance,
} from '@homefolk/contract/rules/distance';
import { sql, type Sql } from '../../db/sql';

/** Exceeds the unit sphere's diameter. */
const UNLIMITED_CHORD = 3;

/** Converts a great-circle distance to the length of its chord on the unit sphere. */
export function toChord(distanceKm: MaxDistance): number {
  return distanceKm === 'any'
    ? UNLIMITED_CHORD
    : 2 * Math.sin(distanceKm / EARTH_RADIUS_KM / 2);
}

/** Returns the chords at which `band` starts (inclusive) and ends (exclusive). */
export function getBandChords(band: DistanceBand) {
  const previousBand = DISTANCE_BANDS[DISTANCE_BANDS.indexOf(band) - 1];
  return {
    start: previousBand ? toChord(BAND_MAX_DISTANCES[previousBand]) : 0,
    end: toChord(BAND_MAX_DISTANCES[band]),
  };
}

const BAND_START_CHORDS = DISTANCE_BANDS.map(band => getBandChords(band).start);

/** A column that holds the 1-based number of the band of `chord`. */
export function selectBandNumber(chord: Sql): Sql {
  return sql`width_bucket(${chord}, ${BAND_START_CHORDS}::float8[])`;
}

/** A column that holds the `DistanceBand` of `chord`. */
export function selectBand(chord: Sql): Sql {
  return sql`(${DISTANCE_BANDS}::text[])[${selectBandNumber(chord)}]`;
}

/** A column that holds the chord from the position of the `users` row `viewer` to the cell of the row `member`. */
export function selectChord(viewer: Sql, member: Sql): Sql {
  return sql`(
    sphere_point(${viewer}.last_lat, ${viewer}.last_lng) <-> sphere_point(${member}.cell_lat, ${member}.cell_lng)
  )`;
}

/** A column that holds the `DistanceBand` in which `viewerId` sees `memberId`. */
export function selectDistanceBand(
  viewerId: string | Sql,
  memberId: string | Sql,
): Sql {
  return sql`(
    SELECT ${selectBand(selectChord(sql`band_viewer`, sql`band_member`))}
    FROM users AS band_viewer, users AS band_member
    WHERE band_viewer.id = ${viewerId} AND band_member.id = ${memberId}
  )`;
}
