import type { MemberSummary, Page } from '@homefolk/contract';
import type { GuestStatus } from '@homefolk/contract/rules/feed';
import { ApiError, requireFound } from '../../apiError';
import type { Context } from '../../context';
import { inlineLimit, sql } from '../../db/sql';
import { isAfterPosition, type Position } from '../keyset';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import { createPaginator } from '../pagination';
import { getPost } from './postRows';
import { isGuestVisible } from './visibility';

const GUEST_PAGE_SIZE = 50;

const paginator = createPaginator<Position>('meetup_guests');

interface GuestRow extends Position {
  firstName: string;
  /** Null for a guest whom the host has reported. */
  summary: MemberSummaryRow | null;
}

/** A host still sees the name of a guest whom they reported, so that they can remove that guest. */
function toGuest(
  context: Context,
  { id, firstName, summary }: GuestRow,
  viewerId: string,
): MemberSummary {
  return summary
    ? toMemberSummary(context, summary, viewerId)
    : {
        id,
        firstName,
        avatarUrl: null,
        isVerified: false,
        canOpenProfile: false,
      };
}

export async function listGuests(
  context: Context,
  viewerId: string,
  postId: string,
  query: { status: GuestStatus; cursor?: string },
): Promise<Page<MemberSummary>> {
  const cursor = paginator.decodeCursor(context, query.cursor);
  const post = await getPost(context, viewerId, postId);
  const { viewerStatus } = requireFound(post.meetup, 'Meetup');
  const canList =
    viewerStatus === 'host' ||
    (viewerStatus === 'going' && query.status === 'going');
  if (!canList) {
    throw new ApiError(
      'forbidden',
      `The caller may not list guests with status ${query.status}`,
    );
  }

  const rows = await context.db.query<GuestRow>(sql`
    SELECT guest.user_id AS id, guest.created_at AS sorted_at,
      (SELECT first_name FROM users WHERE users.id = guest.user_id),
      ${selectMemberSummary(viewerId, sql`guest.user_id`)} AS summary
    FROM meetup_guests AS guest
    JOIN posts ON posts.id = guest.post_id
    WHERE guest.post_id = ${postId} AND guest.status = ${query.status}
      AND ${isAfterPosition(sql`guest.created_at, guest.user_id`, cursor)}
      AND ${isGuestVisible(viewerId)}
    ORDER BY guest.created_at, guest.user_id
    ${inlineLimit(GUEST_PAGE_SIZE + 1)}`);
  return paginator.createPage(context, {
    rows,
    pageSize: GUEST_PAGE_SIZE,
    getPosition: ({ id, sortedAt }) => ({ id, sortedAt }),
    toItem: row => toGuest(context, row, viewerId),
  });
}
