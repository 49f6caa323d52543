import type { OpenGroup, Page } from '@homefolk/contract';
import type { Context } from '../../context';
import { inlineLimit, sql, type Sql } from '../../db/sql';
import { isOutgoing } from '../connections/requestQueries';
import { cancelRequests } from '../connections/requestStatus';
import {
  getCreationPosition,
  isBeforePosition,
  type Position,
} from '../keyset';
import { isUnavailableTo } from '../members/exclusions';
import { createPaginator } from '../pagination';
import {
  selectGroupSummary,
  toGroupSummary,
  type GroupSummaryRow,
} from './groupSummary';

const PAGE_SIZE = 15;

const paginator = createPaginator<Position>('openGroups');

interface OpenGroupRow extends Omit<OpenGroup, 'name' | 'photo'> {
  summary: GroupSummaryRow;
  createdAt: Date;
}

/** Lists a group for the admin's community and current country. A listed group keeps its audience. */
export async function createListing(
  { db, clock }: Context,
  groupId: string,
  adminId: string,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO group_listings (group_id, community_key, country, created_at)
    SELECT ${groupId}, unnest(community_keys(home_country, culture_tags)), current_country, ${clock.now()}
    FROM users
    WHERE id = ${adminId} AND current_country IS NOT NULL
      AND NOT EXISTS (SELECT FROM group_listings WHERE group_id = ${groupId})`);
}

export async function removeListing(
  transaction: Context,
  groupId: string,
): Promise<void> {
  await transaction.db.execute(
    sql`DELETE FROM group_listings WHERE group_id = ${groupId}`,
  );
  await cancelRequests(
    transaction,
    'expired',
    sql`request.group_id = ${groupId}`,
  );
}

/**
 * An admin's block hides the group, as its owner's suspension does. The viewer's own blocks and reports
 * do not, because an outsider could use them to find out who the admins are.
 */
function hasAvailableAdmins(viewerId: string, groupId: string | Sql): Sql {
  return sql`NOT EXISTS (
    SELECT FROM groups AS listed_group
    JOIN channel_members AS admin ON admin.channel_id = listed_group.id AND admin.is_admin
    JOIN users ON users.id = admin.user_id
    WHERE listed_group.id = ${groupId}
      AND (users.status = 'active' OR users.id = listed_group.owner_id)
      AND ${isUnavailableTo(viewerId)}
    -- OFFSET keeps this a lookup for each group, not an anti-join over all groups.
    OFFSET 0
  )`;
}

/** A condition that is true if the group appears among the open groups of `viewerId`. */
export function isListedFor(viewerId: string, groupId: string | Sql): Sql {
  return sql`(EXISTS (
    SELECT FROM group_listings AS listing
    JOIN users AS listing_viewer ON listing_viewer.current_country = listing.country
    WHERE listing.group_id = ${groupId} AND listing_viewer.id = ${viewerId}
      AND listing.community_key = ANY (community_keys(listing_viewer.home_country, listing_viewer.culture_tags))
  ) AND ${hasAvailableAdmins(viewerId, groupId)})`;
}

/** Reads one page for each of the viewer's community keys, and merges them. */
export async function listOpenGroups(
  context: Context,
  viewerId: string,
  cursor?: string,
): Promise<Page<OpenGroup>> {
  const position = paginator.decodeCursor(context, cursor);
  const isMember = sql`EXISTS (SELECT FROM channel_members WHERE channel_id = page.id AND user_id = ${viewerId})`;
  const rows = await context.db.query<OpenGroupRow>(sql`
    SELECT page.id, page.created_at, groups.description,
      ${selectGroupSummary(sql`page.id`)} AS summary,
      (
        -- An outsider's count ignores blocks. Otherwise blocking someone would show whether they are a member.
        SELECT count(*) FROM channel_members AS membership
        WHERE channel_id = page.id
          AND (NOT ${isMember} OR (SELECT shows_content FROM member_visibility(${viewerId}, membership.user_id)))
      ) AS member_count,
      ${isMember} AS is_member,
      (
        SELECT request.id FROM connection_requests AS request
        WHERE request.group_id = page.id AND ${isOutgoing(viewerId, context.clock.now())}
      ) AS request_id
    FROM (
      SELECT DISTINCT newest.created_at, newest.group_id AS id
      FROM users AS viewer,
        unnest(community_keys(viewer.home_country, viewer.culture_tags)) AS viewer_key,
        LATERAL (
          SELECT listing.created_at, listing.group_id
          FROM group_listings AS listing
          WHERE listing.country = viewer.current_country AND listing.community_key = viewer_key
            AND ${isBeforePosition(sql`listing.created_at, listing.group_id`, position)}
            AND ${hasAvailableAdmins(viewerId, sql`listing.group_id`)}
            AND NOT EXISTS (
              SELECT FROM reports WHERE reporter_id = ${viewerId} AND target_id = listing.group_id AND status = 'open'
            )
          ORDER BY listing.created_at DESC, listing.group_id DESC
          ${inlineLimit(PAGE_SIZE + 1)}
        ) AS newest
      WHERE viewer.id = ${viewerId}
      ORDER BY newest.created_at DESC, id DESC
      ${inlineLimit(PAGE_SIZE + 1)}
    ) AS page
    JOIN groups USING (id)
    ORDER BY page.created_at DESC, page.id DESC`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => getCreationPosition(row),
    toItem: ({ summary, ...fields }) => ({
      ...fields,
      ...toGroupSummary(context, summary),
    }),
  });
}
