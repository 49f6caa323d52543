import type { FilterPrefs } from '@homefolk/contract';
import type { DistanceBand } from '@homefolk/contract/rules/distance';
import { raw } from 'sql-template-tag';
import type { Context } from '../../context';
import { hideValue, sql, type Sql } from '../../db/sql';
import { MIN_UUID } from '../keyset';
import { selectExcludedMemberIds } from '../members/exclusions';
import { selectBand, selectBandNumber, toChord } from './distance';
import { buildFilterCondition } from './filterCondition';

export const DISCOVER_PAGE_SIZE = 20;

/** A literal, because PostgreSQL replans a statement whose limit is a parameter on every call. */
const ROW_LIMIT = raw(String(DISCOVER_PAGE_SIZE + 1));

export interface DiscoverSearch {
  viewerId: string;
  /** The viewer's position, as the text of a `cube`. */
  origin: string;
  /** As text, because a JavaScript number would round them. */
  communityIds: string[];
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

/** Selects the rows of `table` that belong to `communities.id` and lie within the distance filter. */
function selectRowsInRange(
  { origin, filters }: DiscoverSearch,
  table: Sql,
  start: ScanStart,
): Sql {
  const originPoint = sql`${origin}::cube`;
  const maxChord = toChord(filters.maxDistanceKm);
  return sql`
    SELECT *
    FROM (SELECT *, cell <-> ${originPoint} AS chord FROM ${table}) AS measured
    WHERE community_id = communities.id AND chord BETWEEN ${start.chord} AND ${maxChord}
      -- The bounding box ends the index scan at the maximum distance.
      AND cell <@ cube_enlarge(${originPoint}, ${maxChord}, 3)`;
}

/** A condition on an entry and its `chord`: the member follows `start` and matches the search. */
function buildMemberCondition(
  { filters, now }: DiscoverSearch,
  start: ScanStart,
): Sql {
  return sql`
    user_id > CASE WHEN chord = ${start.chord} THEN ${start.id}::uuid ELSE ${MIN_UUID} END
    AND user_id NOT IN (SELECT id FROM excluded_members)
    AND ${buildFilterCondition(filters, now)}`;
}

function selectBoostedMembers(search: DiscoverSearch, start: ScanStart): Sql {
  return sql`
    SELECT user_id, chord, true AS is_boosted
    FROM (${selectRowsInRange(search, sql`discovery_entries`, start)}) AS entries
    WHERE boost_until > ${search.now} AND ${buildMemberCondition(search, start)}`;
}

/** Reads at most one page from each cell, however many members share it. */
function selectRegularMembers(search: DiscoverSearch, start: ScanStart): Sql {
  return sql`
    SELECT user_id, chord, false AS is_boosted
    FROM (${selectRowsInRange(search, sql`discovery_cells`, start)}) AS cells,
    LATERAL (
      SELECT user_id FROM discovery_entries
      WHERE community_id = cells.community_id AND cell = cells.cell
        AND (boost_until > ${search.now}) IS NOT TRUE AND ${buildMemberCondition(search, start)}
      ORDER BY user_id
      LIMIT ${ROW_LIMIT}
    ) AS entries`;
}

/** Selects the nearest page of `members` in each community. Equally distant rows come in no order, hence the ties. */
function selectNearestPages(
  { communityIds }: DiscoverSearch,
  members: Sql,
): Sql {
  return sql`
    SELECT nearest.*
    FROM unnest(${hideValue(communityIds, 'bigint[]')}) AS communities (id),
      LATERAL (${members} ORDER BY chord FETCH FIRST ${ROW_LIMIT} ROWS WITH TIES) AS nearest`;
}

/** Returns up to `DISCOVER_PAGE_SIZE + 1` matches in Discover's order: band, boosted first, distance, id. */
export function findNearestMembers(
  { db }: Context,
  search: DiscoverSearch,
  starts: ScanStarts,
): Promise<NearestMemberRow[]> {
  const { viewerId } = search;
  return db.query<NearestMemberRow>(sql`
    -- member_visibility decides who is listed. The scans skip these members as well, because a page
    -- that came up short would show a blocked viewer where the blocker is.
    WITH excluded_members AS (
      ${selectExcludedMemberIds(viewerId)}
      UNION ALL SELECT ${viewerId}::uuid
    ),
    page AS (
      SELECT *, ${selectBandNumber(sql`chord`)} AS band_number
      FROM (
        ${selectNearestPages(search, selectBoostedMembers(search, starts.boosted))}
        UNION
        ${selectNearestPages(search, selectRegularMembers(search, starts.regular))}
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
