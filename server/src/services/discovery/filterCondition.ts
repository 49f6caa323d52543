import type { FilterPrefs } from '@homefolk/contract';
import { AGE_FILTER_LIMITS } from '@homefolk/contract/rules/filters';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { joinSql, sql, type Sql } from '../../db/sql';

/** A value, computed once per query, that holds the last birth date of someone who is `age` at `now`. */
function selectLatestBirthDate(age: number, now: Date): Sql {
  const today = now.toISOString().slice(0, 10);
  return sql`(SELECT (${today}::date - make_interval(years => ${age}))::date)`;
}

type Filter = [isEnabled: boolean, condition: Sql];

/** Within a group the switches are parameters, which keeps the number of prepared statements small. */
function buildGroupCondition(filters: Filter[]): Sql {
  if (!filters.some(([isEnabled]) => isEnabled)) {
    return sql`true`;
  }
  return joinSql(
    filters.map(
      ([isEnabled, condition]) => sql`(NOT ${isEnabled} OR ${condition})`,
    ),
    ' AND ',
  );
}

/** A condition on `discovery_entries`. A list filter matches a member who has any of its values. */
export function buildFilterCondition(filters: FilterPrefs, now: Date): Sql {
  const { ageMin, ageMax, languages, lookingFor, verifiedOnly } = filters;
  const {
    cultureTags,
    arrivalYearMin,
    arrivalYearMax,
    profession,
    recentlyActive,
  } = filters.advanced;
  const basicCondition = buildGroupCondition([
    [verifiedOnly, sql`is_verified`],
    [
      ageMin > AGE_FILTER_LIMITS.min,
      sql`birth_date <= ${selectLatestBirthDate(ageMin, now)}`,
    ],
    [
      ageMax < AGE_FILTER_LIMITS.max,
      sql`birth_date > ${selectLatestBirthDate(ageMax + 1, now)}`,
    ],
    [languages.length > 0, sql`languages && ${languages}`],
    [lookingFor.length > 0, sql`looking_for && ${lookingFor}`],
  ]);
  const advancedCondition = buildGroupCondition([
    [recentlyActive, sql`is_recently_active`],
    [arrivalYearMin !== null, sql`arrival_year >= ${arrivalYearMin}`],
    [arrivalYearMax !== null, sql`arrival_year <= ${arrivalYearMax}`],
    [
      cultureTags.length > 0,
      sql`tag_ids && ARRAY(SELECT * FROM community_ids(NULL, ${cultureTags}))`,
    ],
    [
      profession !== null,
      sql`strpos(folded_profession, ${foldForSearch(profession ?? '')}) > 0`,
    ],
  ]);
  return sql`${basicCondition} AND ${advancedCondition}`;
}
