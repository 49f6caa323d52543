import type { DiscoverCard, FilterChanges, Page } from '@homefolk/contract';
import { calculateAge } from '@homefolk/contract/rules/age';
import {
  BAND_MAX_DISTANCES,
  type MaxDistance,
} from '@homefolk/contract/rules/distance';
import {
  DEFAULT_FILTERS,
  getEffectiveFilters,
  mergeFilters,
} from '@homefolk/contract/rules/filters';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { MIN_UUID } from '../keyset';
import { signMediaUrl } from '../media/mediaUrls';
import { createPaginator } from '../pagination';
import type { Viewer } from '../sessions/authenticate';
import { resolveCultureTags } from './cultureTags';
import { getBandChords, toChord } from './distance';
import { savedFiltersColumn } from './filters';
import {
  DISCOVER_PAGE_SIZE,
  findNearestMembers,
  type DiscoverSearch,
  type NearestMemberRow,
  type ScanStarts,
} from './nearestMembers';

type DiscoverViewer = Pick<Viewer, 'id' | 'isPremium'>;

interface DiscoverPosition extends Pick<
  NearestMemberRow,
  'distanceBand' | 'isBoosted' | 'chord' | 'id'
> {
  /** Later pages are ordered as of this time, so that a boost that ends meanwhile repeats nobody. */
  firstPageTime: number;
}

interface ViewerRow extends Pick<DiscoverSearch, 'origin' | 'communityIds'> {
  paused: boolean;
  savedFilters: FilterChanges;
}

const paginator = createPaginator<DiscoverPosition>('discover');

async function loadSearch(
  context: Context,
  viewer: DiscoverViewer,
  now: Date,
): Promise<DiscoverSearch> {
  const { paused, savedFilters, origin, communityIds } = await context.db
    .queryOne<ViewerRow>(sql`
    SELECT paused, ${savedFiltersColumn} AS saved_filters,
      sphere_point(last_lat, last_lng) AS origin,
      ARRAY(
        SELECT community_id::text
        FROM community_ids(home_country, CASE WHEN NOT home_country_only THEN culture_tags END) AS community_id
      ) AS community_ids
    FROM users
    WHERE id = ${viewer.id}`);
  if (paused) {
    throw new ApiError(
      'profile_paused',
      'A paused member cannot browse Discover',
    );
  }
  const filters = getEffectiveFilters(
    mergeFilters(DEFAULT_FILTERS, savedFilters),
    viewer.isPremium,
  );
  const cultureTags = await resolveCultureTags(
    context,
    filters.advanced.cultureTags,
  );
  return {
    origin,
    communityIds,
    viewerId: viewer.id,
    filters: mergeFilters(filters, { advanced: { cultureTags } }),
    now,
  };
}

function getScanStartsAt(chord: number): ScanStarts {
  const start = { chord, id: MIN_UUID };
  return { boosted: start, regular: start };
}

/** Within a band, all boosted members precede all regular members. */
function getScanStartsAfter(position: DiscoverPosition): ScanStarts {
  const band = getBandChords(position.distanceBand);
  return position.isBoosted
    ? { ...getScanStartsAt(band.start), boosted: position }
    : { ...getScanStartsAt(band.end), regular: position };
}

function toDiscoverCard(
  context: Context,
  row: NearestMemberRow,
  viewerId: string,
): DiscoverCard {
  return {
    id: row.id,
    firstName: row.firstName,
    age: calculateAge(row.birthDate, context.clock.now()),
    photoUrl:
      row.photoKey &&
      signMediaUrl(context, row.photoKey, 'thumbnail', { viewerId }),
    distanceBand: row.distanceBand,
    currentCountry: row.currentCountry,
    languages: row.languages,
    isVerified: row.isVerified,
    isBoosted: row.isBoosted,
  };
}

export async function listDiscoverCards(
  context: Context,
  viewer: DiscoverViewer,
  cursor?: string,
): Promise<Page<DiscoverCard>> {
  const position = paginator.decodeCursor(context, cursor);
  const firstPageTime =
    position?.firstPageTime ?? context.clock.now().getTime();
  const search = await loadSearch(context, viewer, new Date(firstPageTime));
  const starts = position ? getScanStartsAfter(position) : getScanStartsAt(0);
  return paginator.createPage(context, {
    rows: await findNearestMembers(context, search, starts),
    pageSize: DISCOVER_PAGE_SIZE,
    getPosition: ({ distanceBand, isBoosted, chord, id }) => ({
      distanceBand,
      isBoosted,
      chord,
      id,
      firstPageTime,
    }),
    toItem: row => toDiscoverCard(context, row, viewer.id),
  });
}

/** Returns the distance filter that covers the band of the nearest match beyond the current filter. */
export async function findWiderDistance(
  context: Context,
  viewer: DiscoverViewer,
): Promise<MaxDistance | null> {
  const search = await loadSearch(context, viewer, context.clock.now());
  const { filters } = search;
  if (filters.maxDistanceKm === 'any') {
    return null;
  }
  const [nearestMember] = await findNearestMembers(
    context,
    { ...search, filters: { ...filters, maxDistanceKm: 'any' } },
    getScanStartsAt(toChord(filters.maxDistanceKm)),
  );
  return nearestMember ? BAND_MAX_DISTANCES[nearestMember.distanceBand] : null;
}
