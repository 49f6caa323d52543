import { sql } from '../../../db/sql';
import {
  isReachable,
  selectFirstName,
  type ExportSections,
} from './exportSection';

export function selectSocialSections(userId: string): ExportSections {
  return {
    // A decline is silent, and the status of a request to an unreachable member would reveal a block.
    requestsSent: sql`
      SELECT id AS page_key, to_id AS member_id, ${selectFirstName(userId, sql`to_id`)}, group_id, note, created_at,
        CASE
          WHEN to_id IS NOT NULL AND NOT ${isReachable(userId, sql`to_id`)} THEN NULL
          WHEN is_open THEN 'pending'
          ELSE status
        END AS status
      FROM connection_requests WHERE from_id = ${userId}`,
    requestsReceived: sql`
      SELECT id AS page_key, from_id AS member_id, ${selectFirstName(userId, sql`from_id`)}, status, created_at
      FROM connection_requests
      WHERE to_id = ${userId} AND status <> 'withdrawn' AND ${isReachable(userId, sql`from_id`)}`,
    requestUsage: sql`
      SELECT user_id AS page_key, requests_sent, day_ends_at, time_zone FROM request_usage WHERE user_id = ${userId}`,
    connections: sql`
      SELECT member_id AS page_key, member_id, ${selectFirstName(userId, sql`member_id`)},
        chat_channel_id AS channel_id, created_at
      FROM member_connections
      WHERE user_id = ${userId} AND ${isReachable(userId, sql`member_id`)}`,
    chats: sql`
      SELECT channel_id AS page_key, channel_id, is_muted, joined_at AS created_at
      FROM channel_members WHERE user_id = ${userId}`,
    groups: sql`
      SELECT id AS page_key, id, name, description, is_admin, owner_id = user_id AS is_owner, joined_at
      FROM groups
      JOIN channels USING (id)
      JOIN channel_members ON channel_id = id
      WHERE user_id = ${userId}`,
    groupsLeft: sql`
      SELECT group_id AS page_key, group_id FROM group_departures WHERE user_id = ${userId}`,
    groupInvitationsSent: sql`
      SELECT id AS page_key, group_id, user_id AS member_id, created_at
      FROM group_invitations WHERE inviter_id = ${userId} AND ${isReachable(userId, sql`user_id`)}`,
    groupInvitationsReceived: sql`
      SELECT id AS page_key, group_id, inviter_id AS member_id, is_declined, created_at
      FROM group_invitations WHERE user_id = ${userId} AND ${isReachable(userId, sql`inviter_id`)}`,
  };
}
