import { sql, type Sql } from '../../db/sql';

/** The keyset position of a row in a list that is ordered by (created_at, id), descending. */
export type TimePosition = [createdAt: string, id: string];

export function getTimePosition(row: {
  createdAt: Date;
  id: string;
}): TimePosition {
  return [row.createdAt.toISOString(), row.id];
}

/** Matches the rows that follow `position`, or all rows for the first page. */
export function isOlderThan(
  sortColumns: Sql,
  position: TimePosition | undefined,
): Sql {
  return position
    ? sql`(${sortColumns}) < (${position[0]}, ${position[1]})`
    : sql`true`;
}
