import { sql } from '../../../server/src/db/sql';

/** Every table, the job queue's included, with all of its rows as text. */
const tableDumps = sql`(
  SELECT table_schema, table_name::text,
    query_to_xml(format('SELECT * FROM %I.%I', table_schema, table_name), false, false, '')::text AS content
  FROM information_schema.tables
  WHERE table_type = 'BASE TABLE' AND table_schema NOT IN ('pg_catalog', 'information_schema')
  OFFSET 0
) AS dump`;

/** Returns `table: value` for each of `values` that a table holds, in any case. */
export async function searchTables({ context }, values: string[]) {
  const rows = await context.db.query(sql`
    SELECT table_name || ': ' || value AS match
    FROM ${tableDumps}, unnest(${values}::text[]) AS value
    WHERE strpos(lower(content), lower(value)) > 0`);
  return rows.map(row => row.match);
}

export function getTableChecksums({ context }) {
  return context.db.query(sql`
    SELECT table_name, md5(content) FROM ${tableDumps} WHERE table_schema = 'public' ORDER BY table_name`);
}

/** Returns the tables that have a foreign key to `users`. */
export async function listMemberTables({ context }) {
  const rows = await context.db.query(sql`
    SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass`);
  return rows.map(row => row.name);
}
