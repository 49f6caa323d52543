import type { FilterPrefs } from '@homefolk/contract';
import type { DistanceBand, Point } from '@homefolk/contract/rules/distance';
import { raw } from 'sql-template-tag';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { selectBand, selectBandNumber, toChord } from './distance';
import { buildFilterCondition } from './filterCondition';

export const DISCOVER_PAGE_SIZE = 20;
export const MIN_UUID = '00000000-0000-0000-0000-000000000000';

/** A literal, because PostgreSQL replans a statement whose limit is a parameter on every call. */
const ROW_LIMIT = raw(String(DISCOVER_PAGE_SIZE + 1));

export interface DiscoverSearch {
  viewerId: string;
  origin: Point;
  filters: FilterPrefs;
  now: Date;
}

/** An exclusive lower bound in (chord, id) order. */
export interface ScanStart {
  chord: number;
  id: string;
}

/** Boosted and regular members are scanned separately, each from the nearest outwards. */
export interface ScanStarts {
  boosted: ScanStart;
  regular: ScanStart;
}

export interface NearestMemberRow {
  id: string;
  chord: number;
  distanceBand: DistanceBand;
  isBoosted: boolean;
  firstName: string;
  birthDate: string;
  photoKey: string | null;
  currentCountry: string;
  languages: string[];
  isVerified: boolean;
}

/** Selects the nearest page of each of the viewer's communities, among the entries that meet `boostCondition`. */
function selectCandidates(
  { origin, filters, now }: DiscoverSearch,
  boostCondition: Sql,
  start: ScanStart,
): Sql {
  const originPoint = sql`(SELECT sphere_point(${origin.lat}, ${origin.lng}))`;
  const maxChord = toChord(filters.maxDistanceKm);
  return sql`
    SELECT nearest.*
    FROM communities,
    LATERAL (
      SELECT * FROM (
        SELECT user_id, cell <-> ${originPoint} AS chord
        FROM discovery_entries
        WHERE community_id = communities.id AND ${boostCondition}
          -- The bounding box ends the index scan at the maximum distance.
          AND cell <@ cube_enlarge(${originPoint}, ${maxChord}, 3)
          AND ${buildFilterCondition(filters, now)}
          AND (cell <-> ${originPoint}, user_id) > (${start.chord}, ${start.id})
          AND user_id NOT IN (SELECT id FROM excluded_members)
        ORDER BY chord
        -- The index returns members of one cell in no order, so the last cell is read whole.
        FETCH FIRST ${ROW_LIMIT} ROWS WITH TIES
      ) AS with_ties
      WHERE chord <= ${maxChord}
      ORDER BY chord, user_id
      LIMIT ${ROW_LIMIT}
    ) AS nearest`;
}

/** Returns up to `DISCOVER_PAGE_SIZE + 1` matches in Discover's order: band, boosted first, distance, id. */
export function findNearestMembers(
  { db }: Context,
  search: DiscoverSearch,
  starts: ScanStarts,
): Promise<NearestMemberRow[]> {
  const { viewerId, filters, now } = search;
  return db.query<NearestMemberRow>(sql`
    WITH communities AS (
      SELECT community_id AS id
      FROM users,
        community_ids(home_country, CASE WHEN NOT ${filters.homeCountryOnly} THEN culture_tags END) AS community_id
      WHERE users.id = ${viewerId}
    ),
    -- member_visibility decides who is listed. The scans skip these members as well, because a page
    -- that came up short would show a blocked viewer where the blocker is.
    excluded_members AS (
      SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${viewerId}
      UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
      UNION ALL SELECT member_id FROM hidden_members WHERE viewer_id = ${viewerId}
      UNION ALL SELECT ${viewerId}::uuid
    ),
    page AS (
      SELECT *, ${selectBandNumber(sql`chord`)} AS band_number
      FROM (
        SELECT *, true AS is_boosted
        FROM (${selectCandidates(search, sql`boost_until > ${now}`, starts.boosted)}) AS boosted
        UNION
        SELECT *, false
        FROM (${selectCandidates(search, sql`(boost_until > ${now}) IS NOT TRUE`, starts.regular)}) AS regular
      ) AS candidates
      ORDER BY band_number, is_boosted DESC, chord, user_id
      LIMIT ${ROW_LIMIT}
    )
    SELECT users.id, chord, is_boosted, first_name, birth_date, current_country, languages,
      ${selectBand(sql`chord`)} AS distance_band,
      photo_keys[1] AS photo_key,
      verification = 'approved' AS is_verified
    FROM page
    JOIN users ON users.id = page.user_id
    JOIN member_visibility(${viewerId}, page.user_id) AS visibility ON visibility.is_listed
    ORDER BY band_number, is_boosted DESC, chord, user_id`);
}
