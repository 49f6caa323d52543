import type { Connection, Page } from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { emptySql, inlineLimit, sql, type Sql } from '../../db/sql';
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

const PAGE_SIZE = 30;

const paginator = createPaginator<Position>('connections');

interface ConnectionRow extends Omit<Connection, 'createdAt' | 'member'> {
  createdAt: Date;
  member: MemberSummaryRow;
}

/** The FROM and WHERE clauses for the connections that `viewerId` may see. */
function fromVisibleConnections(viewerId: string): Sql {
  return sql`
    FROM member_connections AS connection
    WHERE connection.user_id = ${viewerId}
      AND (SELECT shows_content FROM member_visibility(${viewerId}, connection.member_id))`;
}

function selectConnections(viewerId: string): Sql {
  return sql`
    SELECT id, user_a, user_b, chat_channel_id, created_at,
      ${selectMemberSummary(viewerId, sql`connection.member_id`)} AS member
    ${fromVisibleConnections(viewerId)}`;
}

function toConnection(
  context: Context,
  row: ConnectionRow,
  viewerId: string,
): Connection {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    member: toMemberSummary(context, row.member, viewerId),
  };
}

export async function getConnection(
  context: Context,
  viewerId: string,
  memberId: string,
): Promise<Connection | undefined> {
  const row = await context.db.queryOptional<ConnectionRow>(
    sql`${selectConnections(viewerId)} AND connection.member_id = ${memberId}`,
  );
  return row && toConnection(context, row, viewerId);
}

export async function listConnections(
  context: Context,
  viewerId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Connection>> {
  const position = paginator.decodeCursor(context, cursor);
  const nameFilter = q
    ? sql`AND strpos((SELECT folded_first_name FROM users WHERE id = connection.member_id), ${foldForSearch(q)}) > 0`
    : emptySql;
  const rows = await context.db.query<ConnectionRow>(sql`
    ${selectConnections(viewerId)} ${nameFilter} AND ${isBeforePosition(sql`created_at, id`, position)}
    ORDER BY created_at DESC, id DESC
    ${inlineLimit(PAGE_SIZE + 1)}`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => getCreationPosition(row),
    toItem: row => toConnection(context, row, viewerId),
  });
}

/** Throws `not_connected` unless each of the distinct `memberIds` is a connection of `viewerId`. */
export async function requireConnections(
  { db }: Context,
  viewerId: string,
  memberIds: readonly string[],
): Promise<void> {
  const { count } = await db.queryOne<{ count: number }>(
    sql`SELECT count(*) ${fromVisibleConnections(viewerId)} AND connection.member_id = ANY (${memberIds})`,
  );
  if (count < memberIds.length) {
    throw new ApiError(
      'not_connected',
      'Each of memberIds must be a connection of the caller',
    );
  }
}

export function notifyConnectionChanged(
  { realtime }: Context,
  userIds: string[],
): void {
  realtime.notifyDataChanged(userIds, [
    'connections',
    'profiles',
    'channels',
    'requests',
  ]);
}

/** Returns whether the two were connected. Their direct channel stays, and is reused if they connect again. */
export async function deleteConnection(
  { db }: Context,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const deletedCount = await db.execute(sql`
    DELETE FROM connections
    WHERE (user_a, user_b) IN ((${userId}, ${otherId}), (${otherId}, ${userId}))`);
  return deletedCount > 0;
}

/** Idempotent. The caller always gets the event, since its absence would tell a block from a suspension. */
export async function removeConnection(
  context: Context,
  userId: string,
  otherId: string,
): Promise<void> {
  const isDeleted = await deleteConnection(context, userId, otherId);
  notifyConnectionChanged(context, isDeleted ? [userId, otherId] : [userId]);
}
