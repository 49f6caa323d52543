import type { ConnectionRequest, Page } from '@homefolk/contract';
import type { Context } from '../../context';
import { emptySql, inlineLimit, sql, type Sql } from '../../db/sql';
import {
  selectGroupSummary,
  toGroupSummary,
  type GroupSummaryRow,
} from '../groups/groupSummary';
import {
  getCreationPosition,
  isBeforePosition,
  type Position,
} from '../keyset';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import { createPaginator } from '../pagination';
import { isIncoming, isOutgoing } from './requestQueries';

const PAGE_SIZE = 20;
const MAX_COUNTED_REQUESTS = 100;

const paginator = createPaginator<Position>('requests');

interface RequestRow extends Omit<
  ConnectionRequest,
  'createdAt' | 'member' | 'group'
> {
  createdAt: Date;
  member: MemberSummaryRow | null;
  group: GroupSummaryRow | null;
}

function selectRequests(viewerId: string): Sql {
  const otherMemberId = sql`CASE WHEN request.from_id = ${viewerId} THEN request.to_id ELSE request.from_id END`;
  return sql`
    SELECT request.id, request.from_id, request.to_id, request.note, request.created_at,
      CASE WHEN request.is_open THEN 'pending' ELSE request.status END AS status,
      ${selectMemberSummary(viewerId, otherMemberId)} AS member,
      ${selectGroupSummary(sql`request.group_id`)} AS "group"
    FROM connection_requests AS request`;
}

function toRequest(
  context: Context,
  row: RequestRow,
  viewerId: string,
): ConnectionRequest {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    member: row.member && toMemberSummary(context, row.member, viewerId),
    group: row.group && toGroupSummary(context, row.group),
  };
}

/** Does not check access: the caller knows that `viewerId` is a party to the request. */
export async function getRequest(
  context: Context,
  viewerId: string,
  requestId: string,
): Promise<ConnectionRequest> {
  const row = await context.db.queryOne<RequestRow>(
    sql`${selectRequests(viewerId)} WHERE request.id = ${requestId}`,
  );
  return toRequest(context, row, viewerId);
}

async function listRequests(
  context: Context,
  viewerId: string,
  condition: Sql,
  cursor?: string,
): Promise<Page<ConnectionRequest>> {
  const position = paginator.decodeCursor(context, cursor);
  const rows = await context.db.query<RequestRow>(sql`
    ${selectRequests(viewerId)}
    WHERE ${condition} AND ${isBeforePosition(sql`request.created_at, request.id`, position)}
    ORDER BY request.created_at DESC, request.id DESC
    ${inlineLimit(PAGE_SIZE + 1)}`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => getCreationPosition(row),
    toItem: row => toRequest(context, row, viewerId),
  });
}

export function listIncomingRequests(
  context: Context,
  viewerId: string,
  { groupId, cursor }: { groupId?: string; cursor?: string },
): Promise<Page<ConnectionRequest>> {
  const groupFilter = groupId
    ? sql`AND request.group_id = ${groupId}`
    : emptySql;
  const condition = sql`${isIncoming(viewerId, context.clock.now())} ${groupFilter}`;
  return listRequests(context, viewerId, condition, cursor);
}

export function listOutgoingRequests(
  context: Context,
  viewerId: string,
  cursor?: string,
): Promise<Page<ConnectionRequest>> {
  const condition = isOutgoing(viewerId, context.clock.now());
  return listRequests(context, viewerId, condition, cursor);
}

export function countIncomingRequests(
  { db, clock }: Context,
  viewerId: string,
): Promise<{ count: number }> {
  return db.queryOne(sql`
    SELECT count(*) FROM (
      SELECT FROM connection_requests AS request
      WHERE ${isIncoming(viewerId, clock.now())}
      ${inlineLimit(MAX_COUNTED_REQUESTS)}
    ) AS incoming`);
}
