// Parts of member_visibility, for the queries that cannot join it.
import { sql, type Sql } from '../../db/sql';

/** A query of the active members whose content `viewerId` may not see. It can also hold inactive ones. */
export function selectExcludedMemberIds(viewerId: string): Sql {
  return sql`
    SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
    UNION ALL SELECT member_id FROM hidden_members WHERE viewer_id = ${viewerId}`;
}

/** A condition on `users`: the member is suspended, banned or deleted, or has blocked `viewerId`. */
export function isUnavailableTo(viewerId: string): Sql {
  return sql`(
    users.status <> 'active'
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = ${viewerId})
  )`;
}
