import { sql, type Sql } from '../../../db/sql';

/**
 * The queries of an export, by section name. Each selects a unique uuid as `page_key`, and names
 * its other columns one by one so that a new column is never exported by accident.
 */
export type ExportSections = Record<string, Sql>;

export function isReachable(userId: string, memberId: Sql): Sql {
  return sql`(SELECT is_reachable FROM member_visibility(${userId}, ${memberId}))`;
}

/** Null for a member who is blocked, suspended or deleted, so that the three look the same. */
export function selectFirstName(userId: string, memberId: Sql): Sql {
  return sql`(
    SELECT first_name FROM users AS named WHERE named.id = ${memberId} AND ${isReachable(userId, memberId)}
  )`;
}
