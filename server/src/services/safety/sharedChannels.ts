import { sql, type Sql } from '../../db/sql';

/** A query of the kind of each channel that two members share. A direct channel outlives their connection. */
export function selectSharedChannels(
  userId: string,
  otherId: string | Sql,
): Sql {
  return sql`
    SELECT channels.kind
    FROM channel_members AS own
    JOIN channel_members AS other USING (channel_id)
    JOIN channels ON channels.id = channel_id
    WHERE own.user_id = ${userId} AND other.user_id = ${otherId}`;
}
