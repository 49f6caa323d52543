import { hideValue, sql, type Sql } from '../db/sql';

export const MIN_UUID = '00000000-0000-0000-0000-000000000000';

/** A row's sort key in a list that is ordered by a time, then by id. */
export interface Position {
  id: string;
  sortedAt: Date | string;
}

export function getCreationPosition(row: {
  id: string;
  createdAt: Date | string;
}): Position {
  return { id: row.id, sortedAt: row.createdAt };
}

/** A condition for a descending list. `columns` names the time and the id. */
export function isBeforePosition(columns: Sql, position?: Position): Sql {
  const sortedAt = hideValue(position?.sortedAt ?? 'infinity', 'timestamptz');
  return sql`(${columns}) < (${sortedAt}, ${position?.id ?? MIN_UUID})`;
}

/** A condition for an ascending list. `columns` names the time and the id. */
export function isAfterPosition(columns: Sql, position?: Position): Sql {
  const sortedAt = hideValue(position?.sortedAt ?? '-infinity', 'timestamptz');
  return sql`(${columns}) > (${sortedAt}, ${position?.id ?? MIN_UUID})`;
}
