import type { Message, Page } from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import type { Context } from '../../context';
import { hideLimit, sql, type Sql } from '../../db/sql';
import { createPaginator } from '../pagination';
import { requireMembership } from './channelAccess';
import { loadMessages, visibleMessages } from './loadMessages';
import { DIRECT_SCAN_LENGTH, prepareSearchIndex } from './searchIndex';

const PAGE_SIZE = 30;
const paginator = createPaginator<number>('messages');

interface ListRequest {
  viewerId: string;
  channelId: string;
  cursor?: string;
}

function selectNewestMatches(condition: Sql): Sql {
  return sql`(${visibleMessages} AND ${condition} ORDER BY seq DESC ${hideLimit(PAGE_SIZE + 1)})`;
}

async function loadPage(
  context: Context,
  { viewerId, channelId }: ListRequest,
  selection: Sql,
): Promise<Page<Message>> {
  const messages = await loadMessages(context, viewerId, channelId, selection);
  return paginator.createPage(context, {
    rows: messages.toReversed(),
    pageSize: PAGE_SIZE,
    getPosition: message => message.seq,
    toItem: message => message,
  });
}

function toSubstringPattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Matches substrings rather than whole words, because Chinese has no spaces and Arabic joins prefixes. */
export async function searchMessages(
  context: Context,
  request: ListRequest & { q: string },
): Promise<Page<Message>> {
  const { viewerId, channelId, cursor } = request;
  const { counter, indexedSeq } = await prepareSearchIndex(
    context,
    viewerId,
    channelId,
  );
  const searchText = foldForSearch(request.q);
  if (searchText === '') {
    return { items: [], nextCursor: null };
  }
  const isMatch = sql`search_text LIKE ALL (${searchText.split(' ').map(toSubstringPattern)})`;
  const beforeSeq = paginator.decodeCursor(context, cursor) ?? counter + 1;
  const hasBigram = /\S\S/u.test(searchText);
  const boundarySeq = hasBigram
    ? Math.min(indexedSeq, beforeSeq - DIRECT_SCAN_LENGTH)
    : 0;
  const candidateSeqs = sql`ARRAY(
    SELECT seq FROM message_search_index
    WHERE ${boundarySeq > 0} AND bigrams @> (SELECT search_bigrams(${channelId}, ${searchText})) AND seq <= ${boundarySeq}
  )`;
  // A common word fills the page from the direct scan, and the index is then not read.
  return loadPage(
    context,
    request,
    sql`
    ${selectNewestMatches(sql`${isMatch} AND seq > ${boundarySeq} AND seq < ${beforeSeq}`)}
    UNION ALL
    ${selectNewestMatches(sql`${isMatch} AND seq = ANY (${candidateSeqs})`)}
    ${hideLimit(PAGE_SIZE + 1)}`,
  );
}

export async function listSharedMedia(
  context: Context,
  request: ListRequest,
): Promise<Page<Message>> {
  await requireMembership(context, request.viewerId, request.channelId);
  const beforeSeq =
    paginator.decodeCursor(context, request.cursor) ?? Number.MAX_SAFE_INTEGER;
  return loadPage(
    context,
    request,
    selectNewestMatches(sql`media_key IS NOT NULL AND seq < ${beforeSeq}`),
  );
}
