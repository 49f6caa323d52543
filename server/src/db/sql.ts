import { raw, type Sql } from 'sql-template-tag';

// In a sql`` template, a value becomes a bound parameter and a nested sql`` fragment is spliced in.
export { default as sql, empty as emptySql, type Sql } from 'sql-template-tag';

/** With a bound LIMIT, PostgreSQL overrates the cached plan's cost and plans each call again. */
export function inlineLimit(rowCount: number): Sql {
  return raw(`LIMIT ${rowCount.toFixed()}`);
}
