// SQL conditions on a row of connection_requests that has the alias `request`.
import {
  MAX_REQUESTS_PER_RECIPIENT,
  REQUEST_COOLDOWN_MS,
  REQUEST_LIFETIME_MS,
} from '@homefolk/contract/rules/requests';
import { addMilliseconds } from '@homefolk/contract/rules/time';
import { sql, type Sql } from '../../db/sql';

/** True from the moment of expiry, whether or not the expiry job has updated the status. */
export function isExpired(now: Date): Sql {
  return sql`(request.created_at <= ${addMilliseconds(now, -REQUEST_LIFETIME_MS)})`;
}

export function isBetween(userId: string, otherId: string): Sql {
  return sql`(request.from_id, request.to_id) IN ((${userId}, ${otherId}), (${otherId}, ${userId}))`;
}

/** `viewerId` is the recipient, or an admin of the group that the sender asks to join. */
export function isAddressedTo(viewerId: string): Sql {
  return sql`(
    request.to_id = ${viewerId}
    OR request.group_id = ANY (ARRAY(SELECT channel_id FROM channel_members WHERE user_id = ${viewerId} AND is_admin))
  )`;
}

/** `viewerId` can accept or decline the request. */
export function isIncoming(viewerId: string, now: Date): Sql {
  return sql`(
    request.status = 'pending' AND NOT ${isExpired(now)} AND ${isAddressedTo(viewerId)}
    AND (SELECT shows_content FROM member_visibility(${viewerId}, request.from_id))
  )`;
}

/** `senderId` sees the request as unanswered. */
export function isOutgoing(senderId: string, now: Date): Sql {
  return sql`(
    request.from_id = ${senderId} AND request.is_open AND NOT ${isExpired(now)}
    AND (request.to_id IS NULL OR (SELECT shows_content FROM member_visibility(${senderId}, request.to_id)))
  )`;
}

/** A column that is true while `senderId` may not ask the member or group that `isSameTarget` matches. */
export function selectIsInCooldown(
  senderId: string,
  isSameTarget: Sql,
  now: Date,
): Sql {
  const windowStart = addMilliseconds(now, -REQUEST_COOLDOWN_MS);
  return sql`(
    SELECT count(*) FILTER (WHERE request.declined_at > ${windowStart}) > 0
      OR count(*) FILTER (WHERE request.created_at > ${windowStart}) >= ${MAX_REQUESTS_PER_RECIPIENT}
    FROM connection_requests AS request
    WHERE request.from_id = ${senderId} AND ${isSameTarget}
  )`;
}
