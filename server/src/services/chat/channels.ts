import type {
  Channel,
  ChannelDetail,
  MessageQuote,
  Page,
} from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { emptySql, inlineLimit, sql, type Sql } from '../../db/sql';
import { isBeforePosition, type Position } from '../keyset';
import { signMediaUrl } from '../media/mediaUrls';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import { createPaginator } from '../pagination';
import { canPinColumn, joinViewerChannels } from './channelAccess';
import { toMessage, toQuote, type MessageRow } from './messageRows';
import {
  isMemberVisible,
  isMessageVisible,
  messageColumn,
  selectQuote,
  unreadCountColumn,
} from './messageSql';

const PAGE_SIZE = 30;
const paginator = createPaginator<Position>('channels');

interface ChannelRow extends Pick<
  Channel,
  'id' | 'kind' | 'unreadCount' | 'readSeq' | 'peerReadSeq' | 'isMuted'
> {
  name: string | null;
  photoKey: string | null;
  peer: MemberSummaryRow | null;
  lastMessage: MessageRow | null;
  updatedAt: Date;
}

interface ChannelDetailRow
  extends ChannelRow, Pick<ChannelDetail, 'isAdmin' | 'canPin'> {
  members: (MemberSummaryRow | null)[];
  pinnedMessage: MessageQuote | null;
}

/** The other member of a direct channel. Null for a group, or after that member is purged. */
const peerIdColumn = sql`(
  SELECT peer.user_id FROM channel_members AS peer
  WHERE channel.kind = 'direct' AND peer.channel_id = channel.id AND peer.user_id <> membership.user_id
)`;

const lastVisibleMessage = sql`(
  SELECT * FROM messages AS message WHERE ${isMessageVisible} ORDER BY message.seq DESC LIMIT 1
) AS message`;

/** A hidden member's message must not move a group up the viewer's list. */
const updatedAtColumn = sql`coalesce(
  CASE channel.kind WHEN 'direct' THEN channel.last_message_at ELSE (SELECT sent_at FROM ${lastVisibleMessage}) END,
  membership.joined_at
)`;

const channelColumns = sql`
  channel.id, channel.kind, channel.name, channel.photo_key, membership.read_seq, membership.is_muted,
  ${selectMemberSummary(sql`membership.user_id`, peerIdColumn)} AS peer,
  ${updatedAtColumn} AS updated_at,
  ${unreadCountColumn} AS unread_count,
  (SELECT ${messageColumn} FROM ${lastVisibleMessage}) AS last_message,
  coalesce((
    SELECT reader.read_seq
    FROM (
      SELECT user_id, read_seq FROM channel_members
      WHERE channel_id = channel.id AND user_id <> membership.user_id AND read_seq > joined_seq
      ORDER BY read_seq DESC
      OFFSET 0 -- Sorts first, so that visibility is checked only until one reader passes.
    ) AS reader
    WHERE ${isMemberVisible(sql`reader.user_id`)}
    ORDER BY reader.read_seq DESC
    LIMIT 1
  ), 0) AS peer_read_seq`;

function toChannel(
  context: Context,
  { name, photoKey, ...row }: ChannelRow,
  viewerId: string,
): Channel {
  return {
    ...row,
    peer: row.peer && toMemberSummary(context, row.peer, viewerId),
    group:
      row.kind === 'group'
        ? {
            id: row.id,
            name: name ?? '',
            photoUrl:
              photoKey &&
              signMediaUrl(context, photoKey, 'thumbnail', 'member'),
          }
        : null,
    lastMessage:
      row.lastMessage && toMessage(context, row.lastMessage, viewerId),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** A condition: the group's name, or the visible peer's name, contains `searchText`. */
function matchesName(searchText: string): Sql {
  const foldedText = foldForSearch(searchText);
  return sql`coalesce(strpos(channel.folded_name, ${foldedText}) > 0, (
    SELECT ${isMemberVisible(sql`peer_user.id`)}
    FROM users AS peer_user
    WHERE peer_user.id = ${peerIdColumn} AND strpos(peer_user.folded_first_name, ${foldedText}) > 0
  ))`;
}

export async function listChannels(
  context: Context,
  viewerId: string,
  { cursor, q }: { cursor?: string; q?: string },
): Promise<Page<Channel>> {
  const position = paginator.decodeCursor(context, cursor);
  const rows = await context.db.query<ChannelRow>(sql`
    SELECT ${channelColumns}
    FROM (
      SELECT id, updated_at
      FROM (
        SELECT channel.id, ${updatedAtColumn} AS updated_at
        FROM ${joinViewerChannels(viewerId)}
        ${q ? sql`WHERE ${matchesName(q)}` : emptySql}
        OFFSET 0 -- Computes updated_at once, for both the filter and the sort.
      ) AS candidate
      WHERE ${isBeforePosition(sql`updated_at, id`, position)}
      ORDER BY updated_at DESC, id DESC
      ${inlineLimit(PAGE_SIZE + 1)}
    ) AS page
    JOIN channels AS channel USING (id)
    JOIN channel_members AS membership ON (membership.channel_id, membership.user_id) = (page.id, ${viewerId})
    ORDER BY page.updated_at DESC, page.id DESC`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => ({ id: row.id, sortedAt: row.updatedAt }),
    toItem: row => toChannel(context, row, viewerId),
  });
}

export async function getChannel(
  context: Context,
  viewerId: string,
  channelId: string,
): Promise<ChannelDetail> {
  const row = await context.db.queryOptional<ChannelDetailRow>(sql`
    SELECT ${channelColumns}, membership.is_admin, ${canPinColumn} AS can_pin,
      ${selectQuote(sql`channel.pinned_message_id`)} AS pinned_message,
      (
        SELECT json_agg(${selectMemberSummary(viewerId, sql`member.user_id`)} ORDER BY member.joined_seq, member.user_id)
        FROM channel_members AS member
        WHERE member.channel_id = channel.id
      ) AS members
    FROM ${joinViewerChannels(viewerId)}
    WHERE channel.id = ${channelId}`);
  const { members, pinnedMessage, isAdmin, canPin, ...channel } = requireFound(
    row,
    'Channel',
  );
  return {
    ...toChannel(context, channel, viewerId),
    members: members
      .filter(member => member !== null)
      .map(member => toMemberSummary(context, member, viewerId)),
    pinnedMessage: pinnedMessage && toQuote(pinnedMessage),
    isAdmin,
    canPin,
  };
}
