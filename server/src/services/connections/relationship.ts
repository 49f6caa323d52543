import type { Relationship } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { isBetween, isExpired, selectIsInCooldown } from './requestQueries';

interface PairState {
  isSelf: boolean;
  chatChannelId: string | null;
  openRequest: {
    id: string;
    note: string;
    isOwn: boolean;
    isDeclined: boolean;
  } | null;
  restriction: Extract<Relationship, { state: 'restricted' }>['reason'] | null;
}

/** Throws `not_found` if `viewerId` may not open the profile of `memberId`. */
export async function getPairState(
  { db, clock }: Context,
  viewerId: string,
  memberId: string,
): Promise<PairState> {
  const now = clock.now();
  const pairState = await db.queryOptional<PairState>(sql`
    SELECT
      member.id = viewer.id AS is_self,
      (SELECT chat_channel_id FROM member_connections WHERE user_id = viewer.id AND member_id = member.id),
      (
        SELECT json_build_object(
          'id', request.id, 'note', request.note,
          'isOwn', request.from_id = viewer.id, 'isDeclined', request.status = 'declined'
        )
        FROM connection_requests AS request
        WHERE request.is_open AND NOT ${isExpired(now)} AND ${isBetween(viewerId, memberId)}
      ) AS open_request,
      CASE
        WHEN member.request_policy = 'nobody' THEN 'nobody'
        WHEN member.request_policy = 'verified' AND viewer.verification <> 'approved' THEN 'verified_only'
        WHEN ${selectIsInCooldown(viewerId, sql`request.to_id = member.id`, now)} THEN 'too_soon'
      END AS restriction
    FROM users AS viewer, users AS member
    WHERE viewer.id = ${viewerId} AND member.id = ${memberId}
      AND (SELECT shows_profile FROM member_visibility(${viewerId}, ${memberId}))`);
  return requireFound(pairState, 'Member');
}

export function toRelationship({
  isSelf,
  chatChannelId,
  openRequest,
  restriction,
}: PairState): Relationship {
  if (isSelf) {
    return { state: 'self' };
  }
  if (chatChannelId) {
    return { state: 'connected', chatChannelId };
  }
  if (!openRequest) {
    return restriction
      ? { state: 'restricted', reason: restriction }
      : { state: 'none' };
  }
  const { id: requestId, note, isOwn, isDeclined } = openRequest;
  if (isOwn) {
    return { state: 'outgoing', requestId, note };
  }
  return isDeclined
    ? { state: 'none' }
    : { state: 'incoming', requestId, note };
}
