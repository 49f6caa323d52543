import type { ConnectionRequest } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { createNotification } from '../notifications/createNotification';
import { consumeRequestAllowance } from './allowance';
import { getRequest } from './requestLists';
import { isExpired } from './requestQueries';
import {
  cancelRequests,
  changedRequestColumns,
  getRequestNotification,
  notifyRequestChanged,
  type ChangedRequest,
} from './requestStatus';

interface NewRequest {
  fromId: string;
  note: string;
  /** Exactly one of `toId` and `groupId` is set. */
  toId?: string;
  groupId?: string;
  /** Stores the request as `withholdRequests` leaves one. */
  isWithheld?: boolean;
}

/** Stores a request under the sender's caps and notifies its recipients. The caller holds the members' locks. */
export async function createRequest(
  transaction: Context,
  { fromId, toId, groupId, note, isWithheld = false }: NewRequest,
): Promise<ConnectionRequest> {
  const now = transaction.clock.now();
  await consumeRequestAllowance(transaction, fromId);
  // A request that the expiry job has not reached yet would violate the unique index on open requests.
  await cancelRequests(
    transaction,
    'expired',
    sql`request.from_id IN (${fromId}, ${toId}) AND ${isExpired(now)}`,
  );
  const request = await transaction.db.queryOne<ChangedRequest>(sql`
    INSERT INTO connection_requests AS request (from_id, to_id, group_id, note, status, created_at)
    VALUES (${fromId}, ${toId}, ${groupId}, ${note}, ${isWithheld ? 'declined' : 'pending'}, ${now})
    RETURNING ${changedRequestColumns}`);
  const recipientIds = isWithheld ? [] : request.recipientIds;
  await createNotification(transaction, {
    ...getRequestNotification(request),
    recipientIds,
  });
  notifyRequestChanged(transaction, { ...request, recipientIds });
  return getRequest(transaction, fromId, request.id);
}
