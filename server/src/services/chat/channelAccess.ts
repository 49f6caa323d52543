import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';

export const canPinColumn = sql`(channel.kind = 'direct' OR membership.is_admin)`;

/**
 * The FROM item of the viewer's channels, aliased `membership` and `channel`. It omits the direct
 * channels of members whom the viewer blocked or reported; those members keep theirs.
 */
export function joinViewerChannels(viewerId: string): Sql {
  return sql`
    channel_members AS membership
    JOIN channels AS channel ON channel.id = membership.channel_id
      AND membership.user_id = ${viewerId}
      AND (channel.kind = 'group' OR channel.id <> ALL (ARRAY(
        SELECT channel_id FROM channel_members
        WHERE user_id = ANY (ARRAY(
          SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
          UNION ALL SELECT member_id FROM hidden_members WHERE viewer_id = ${viewerId}
        ))
      )))`;
}

/** Throws `not_found` unless the channel is one of the viewer's. */
export async function requireMembership(
  { db }: Context,
  viewerId: string,
  channelId: string,
): Promise<void> {
  requireFound(
    await db.queryOptional(
      sql`SELECT FROM ${joinViewerChannels(viewerId)} WHERE channel.id = ${channelId}`,
    ),
    'Channel',
  );
}
