import { MAX_QUEUE_COUNT } from '@homefolk/contract/rules/moderation';
import type { Context } from '../../../context';
import { sql, type Sql } from '../../../db/sql';
import type { TimePosition } from '../../connections/newestFirst';

/** Matches the rows that follow `position` in ascending order, or all rows for the first page. */
export function isNewerThan(
  sortColumns: Sql,
  position: TimePosition | undefined,
): Sql {
  return position
    ? sql`(${sortColumns}) > (${position[0]}, ${position[1]})`
    : sql`true`;
}

export async function countQueueRows(
  { db }: Context,
  queue: Sql,
): Promise<number> {
  const { count } = await db.queryOne<{ count: number }>(
    sql`SELECT count(*) FROM (${queue} LIMIT ${MAX_QUEUE_COUNT}) AS queue`,
  );
  return count;
}
