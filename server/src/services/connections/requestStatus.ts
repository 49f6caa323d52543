import type { RequestStatus } from '@homefolk/contract/rules/requests';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import {
  markEventsRead,
  removeNotifications,
} from '../notifications/createNotification';

export interface ChangedRequest {
  id: string;
  fromId: string;
  groupId: string | null;
  note: string;
  /** The recipient, or the admins of the group. */
  recipientIds: string[];
}

export const changedRequestColumns = sql`
  request.id, request.from_id, request.group_id, request.note,
  CASE WHEN request.group_id IS NULL THEN ARRAY[request.to_id]
    ELSE ARRAY(SELECT user_id FROM channel_members WHERE channel_id = request.group_id AND is_admin)
  END AS recipient_ids`;

export function getRequestNotification({
  id,
  fromId,
  groupId,
}: ChangedRequest) {
  return {
    event: groupId ? 'group_join_requested' : 'request_received',
    targetId: groupId ?? id,
    actorId: fromId,
  } as const;
}

export function notifyRequestChanged(
  { realtime }: Context,
  { fromId, groupId, recipientIds }: ChangedRequest,
): void {
  realtime.notifyDataChanged(
    [fromId, ...recipientIds],
    ['requests', groupId ? 'groups' : 'profiles'],
  );
}

/** Gives `status` to the open requests that match `condition`, and returns them. */
export async function setRequestStatus(
  context: Context,
  status: RequestStatus,
  condition: Sql,
): Promise<ChangedRequest[]> {
  const requests = await context.db.query<ChangedRequest>(sql`
    UPDATE connection_requests AS request
    SET status = ${status}, responded_at = ${context.clock.now()}
    WHERE request.is_open AND (${condition})
    RETURNING ${changedRequestColumns}`);
  requests.forEach(request => notifyRequestChanged(context, request));
  return requests;
}

/** Accepts the open requests that match `condition`, and returns them. */
export async function markRequestsAccepted(
  transaction: Context,
  condition: Sql,
): Promise<ChangedRequest[]> {
  const requests = await setRequestStatus(transaction, 'accepted', condition);
  await markEventsRead(transaction, requests.map(getRequestNotification));
  return requests;
}

/** Ends the open requests that match `condition` without an answer, and returns their number. */
export async function cancelRequests(
  transaction: Context,
  status: 'withdrawn' | 'expired',
  condition: Sql,
): Promise<number> {
  const requests = await setRequestStatus(transaction, status, condition);
  await removeNotifications(transaction, requests.map(getRequestNotification));
  return requests.length;
}

/**
 * Takes the pending requests that match `condition` from their recipients, and returns their number.
 * The senders receive no event, and keep seeing them as pending. `declinedAt` starts their cooldown.
 */
export async function withholdRequests(
  transaction: Context,
  condition: Sql,
  { declinedAt }: { declinedAt: Date | null },
): Promise<number> {
  const requests = await transaction.db.query<ChangedRequest>(sql`
    UPDATE connection_requests AS request
    SET status = 'declined', responded_at = ${transaction.clock.now()}, declined_at = ${declinedAt}
    WHERE request.status = 'pending' AND (${condition})
    RETURNING ${changedRequestColumns}`);
  await removeNotifications(transaction, requests.map(getRequestNotification));
  for (const { recipientIds } of requests) {
    transaction.realtime.notifyDataChanged(recipientIds, [
      'requests',
      'profiles',
    ]);
  }
  return requests.length;
}
