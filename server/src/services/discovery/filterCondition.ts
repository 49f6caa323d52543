import type { FilterPrefs } from '@homefolk/contract';
import { AGE_FILTER_LIMITS } from '@homefolk/contract/rules/filters';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { sql, type Sql } from '../../db/sql';

/** A value, computed once per query, that holds the last birth date of someone who is `age` at `now`. */
function selectLatestBirthDate(age: number, now: Date): Sql {
  const today = now.toISOString().slice(0, 10);
  return sql`(SELECT (${today}::date - make_interval(years => ${age}))::date)`;
}

/** The switch is a parameter, so that all combinations of filters share one prepared statement. */
function applyIf(isEnabled: boolean, condition: Sql): Sql {
  return sql`(NOT ${isEnabled} OR ${condition})`;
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
  return sql`
    ${applyIf(verifiedOnly, sql`is_verified`)}
    AND ${applyIf(recentlyActive, sql`is_recently_active`)}
    AND ${applyIf(ageMin > AGE_FILTER_LIMITS.min, sql`birth_date <= ${selectLatestBirthDate(ageMin, now)}`)}
    AND ${applyIf(ageMax < AGE_FILTER_LIMITS.max, sql`birth_date > ${selectLatestBirthDate(ageMax + 1, now)}`)}
    AND ${applyIf(arrivalYearMin !== null, sql`arrival_year >= ${arrivalYearMin}`)}
    AND ${applyIf(arrivalYearMax !== null, sql`arrival_year <= ${arrivalYearMax}`)}
    AND ${applyIf(languages.length > 0, sql`languages && ${languages}`)}
    AND ${applyIf(lookingFor.length > 0, sql`looking_for && ${lookingFor}`)}
    AND ${applyIf(cultureTags.length > 0, sql`tag_ids && ARRAY(SELECT * FROM community_ids(NULL, ${cultureTags}))`)}
    AND ${applyIf(profession !== null, sql`strpos(folded_profession, ${foldForSearch(profession ?? '')}) > 0`)}`;
}
