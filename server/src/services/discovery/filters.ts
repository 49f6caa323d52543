import { isDeepStrictEqual } from 'node:util';
import type { FilterChanges, FilterPrefs } from '@homefolk/contract';
import {
  countAdvancedFilters,
  DEFAULT_FILTERS,
  isRangeOrdered,
  mergeFilters,
} from '@homefolk/contract/rules/filters';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { lockMembers } from '../members/memberLock';
import type { Viewer } from '../sessions/authenticate';

/** A column of `users` that holds the member's `FilterChanges` from the defaults. */
export const savedFiltersColumn = sql`discover_filters || jsonb_build_object(
  'maxDistanceKm', coalesce(to_jsonb(max_distance_km), '"any"'),
  'verifiedOnly', show_verified_only,
  'homeCountryOnly', home_country_only
)`;

export async function getFilters(
  { db }: Context,
  userId: string,
): Promise<FilterPrefs> {
  const { savedFilters } = await db.queryOne<{ savedFilters: FilterChanges }>(
    sql`SELECT ${savedFiltersColumn} AS saved_filters FROM users WHERE id = ${userId}`,
  );
  return mergeFilters(DEFAULT_FILTERS, savedFilters);
}

function assertRangeOrdered(
  minField: string,
  min: number | null,
  max: number | null,
): void {
  if (!isRangeOrdered(min, max)) {
    throw new ApiError(
      'invalid_input',
      `${minField} (${min}) exceeds the maximum (${max})`,
      {
        fields: { [minField]: 'exceeds_maximum' },
      },
    );
  }
}

/** Without premium, a member can keep or clear the advanced filters but not set them. */
export function updateFilters(
  context: Context,
  viewer: Pick<Viewer, 'id' | 'isPremium'>,
  changes: FilterChanges,
): Promise<FilterPrefs> {
  return runInTransaction(context, async transaction => {
    const { db, realtime } = transaction;
    await lockMembers(transaction, [viewer.id]);
    const previous = await getFilters(transaction, viewer.id);
    const filters = mergeFilters(previous, changes);
    const { maxDistanceKm, verifiedOnly, homeCountryOnly, ...discoverFilters } =
      filters;
    const { advanced } = filters;

    assertRangeOrdered('ageMin', filters.ageMin, filters.ageMax);
    assertRangeOrdered(
      'advanced.arrivalYearMin',
      advanced.arrivalYearMin,
      advanced.arrivalYearMax,
    );
    const isSettingAdvanced =
      countAdvancedFilters(advanced) > 0 &&
      !isDeepStrictEqual(advanced, previous.advanced);
    if (isSettingAdvanced && !viewer.isPremium) {
      throw new ApiError(
        'premium_required',
        'Advanced filters require premium',
      );
    }

    await db.execute(sql`
      UPDATE users
      SET max_distance_km = ${maxDistanceKm === 'any' ? null : maxDistanceKm},
        show_verified_only = ${verifiedOnly}, home_country_only = ${homeCountryOnly},
        discover_filters = ${JSON.stringify(discoverFilters)}
      WHERE id = ${viewer.id}`);
    if (
      verifiedOnly !== previous.verifiedOnly ||
      homeCountryOnly !== previous.homeCountryOnly
    ) {
      realtime.notifyDataChanged([viewer.id], ['me', 'posts']);
    }
    return filters;
  });
}
