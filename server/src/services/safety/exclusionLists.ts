import type { ExcludedMember, Page } from '@homefolk/contract';
import type { Context } from '../../context';
import { inlineLimit, sql, type Sql } from '../../db/sql';
import {
  getCreationPosition,
  isBeforePosition,
  type Position,
} from '../keyset';
import { isUnavailableTo } from '../members/exclusions';
import { createPaginator } from '../pagination';

const PAGE_SIZE = 30;

const paginator = createPaginator<Position>('excludedMembers');

type ExcludedMemberRow = Omit<ExcludedMember, 'createdAt'> & {
  createdAt: Date;
};

/**
 * Pages through `exclusions`, a query of (id, created_at). A member who is suspended, deleted or
 * has blocked the viewer has no name, so that the three look the same here too.
 */
export async function listExcludedMembers(
  context: Context,
  viewerId: string,
  exclusions: Sql,
  cursor: string | undefined,
): Promise<Page<ExcludedMember>> {
  const position = paginator.decodeCursor(context, cursor);
  const rows = await context.db.query<ExcludedMemberRow>(sql`
    SELECT id, created_at,
      (
        SELECT first_name FROM users
        WHERE users.id = exclusion.id AND NOT ${isUnavailableTo(viewerId)}
      ) AS first_name
    FROM (${exclusions}) AS exclusion (id, created_at)
    WHERE ${isBeforePosition(sql`created_at, id`, position)}
    ORDER BY created_at DESC, id DESC
    ${inlineLimit(PAGE_SIZE + 1)}`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => getCreationPosition(row),
    toItem: row => ({ ...row, createdAt: row.createdAt.toISOString() }),
  });
}
