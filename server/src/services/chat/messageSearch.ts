import type { Message, Page } from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { createPaginator } from '../pagination';
import { requireMembership } from './channelAccess';
import { loadMessages, visibleMessages } from './loadMessages';
import { limitRows } from './messageSql';

const PAGE_SIZE = 30;
const paginator = createPaginator<number>('messages');

interface ListRequest {
  viewerId: string;
  channelId: string;
  cursor?: string;
}

async function listNewestFirst(
  context: Context,
  { viewerId, channelId, cursor }: ListRequest,
  condition: Sql,
): Promise<Page<Message>> {
  await requireMembership(context, viewerId, channelId);
  const beforeSeq =
    paginator.decodeCursor(context, cursor) ?? Number.MAX_SAFE_INTEGER;
  const messages = await loadMessages(
    context,
    viewerId,
    channelId,
    sql`${visibleMessages} AND seq < ${beforeSeq} AND ${condition} ORDER BY seq DESC ${limitRows(PAGE_SIZE + 1)}`,
  );
  return paginator.createPage(context, {
    rows: messages.toReversed(),
    pageSize: PAGE_SIZE,
    getPosition: message => message.seq,
    toItem: message => message,
  });
}

/** Matches substrings rather than whole words, because Chinese has no spaces and Arabic joins prefixes. */
export function searchMessages(
  context: Context,
  { q, ...request }: ListRequest & { q: string },
): Promise<Page<Message>> {
  const patterns = foldForSearch(q)
    .split(' ')
    .filter(word => word !== '')
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return listNewestFirst(
    context,
    request,
    patterns.length > 0 ? sql`search_text LIKE ALL (${patterns})` : sql`false`,
  );
}

export function listSharedMedia(
  context: Context,
  request: ListRequest,
): Promise<Page<Message>> {
  return listNewestFirst(context, request, sql`media_key IS NOT NULL`);
}
