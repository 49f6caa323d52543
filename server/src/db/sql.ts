import sql, { raw, type Sql } from 'sql-template-tag';

// In a sql`` template, a value becomes a bound parameter and a nested sql`` fragment is spliced in.
export {
  default as sql,
  empty as emptySql,
  join as joinSql,
  type Sql,
} from 'sql-template-tag';

// PostgreSQL reuses a statement's generic plan only if its estimated cost is no higher than that of a
// plan for the actual values. Otherwise it plans every call. These functions make the two estimates equal.

/** For a constant `rowCount` only, because each value makes a separate prepared statement. */
export function inlineLimit(rowCount: number): Sql {
  return raw(`LIMIT ${rowCount.toFixed()}`);
}

/** A parameter whose value, or length as an array, the planner cannot read. */
export function hideValue(
  value: number | string | Date | readonly string[],
  type: 'bigint' | 'bigint[]' | 'text[]' | 'timestamptz' | 'uuid[]',
): Sql {
  return sql`(SELECT ${value}::${raw(type)})::${raw(type)}`;
}

/**
 * The planner expects an average range, and with a known limit it would sort all of a long one.
 * With a hidden `rowCount` it reads the index in order and stops early.
 */
export function hideLimit(rowCount: number): Sql {
  return sql`LIMIT ${hideValue(rowCount, 'bigint')}`;
}
