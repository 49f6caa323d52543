import type { ModerationDecision, Page } from '@homefolk/contract';
import type { Context } from '../../../context';
import { inlineLimit, sql } from '../../../db/sql';
import {
  getCreationPosition,
  isAfterPosition,
  isBeforePosition,
  type Position,
} from '../../keyset';
import { createPaginator } from '../../pagination';
import { queryDecisions } from './decisionRows';
import { countQueueRows } from './queueSql';
import { isOwnCase } from './reportRows';
import { isSanctionInForce } from './sanctions';

const PAGE_SIZE = 30;

const appealPaginator = createPaginator<Position>('appeals');
const sanctionPaginator = createPaginator<Position>('sanctions');

export async function listOpenAppeals(
  context: Context,
  moderatorId: string,
  cursor?: string,
): Promise<Page<ModerationDecision>> {
  const position = appealPaginator.decodeCursor(context, cursor);
  const rows = await queryDecisions(
    context,
    sql`
      WHERE appeal.status = 'open' AND NOT ${isOwnCase(moderatorId)}
        AND ${isAfterPosition(sql`appeal.created_at, appeal.decision_id`, position)}
      ORDER BY appeal.created_at, appeal.decision_id
      ${inlineLimit(PAGE_SIZE + 1)}`,
  );
  return appealPaginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: decision => ({
      id: decision.id,
      sortedAt: (decision.appeal ?? decision).createdAt,
    }),
    toItem: decision => decision,
  });
}

export function countOpenAppeals(
  context: Context,
  moderatorId: string,
): Promise<number> {
  return countQueueRows(
    context,
    sql`
      SELECT FROM appeals AS appeal
      JOIN moderation_decisions AS decision ON decision.id = appeal.decision_id
      JOIN reports AS report ON report.id = decision.report_id
      WHERE appeal.status = 'open' AND NOT ${isOwnCase(moderatorId)}`,
  );
}

export async function listSanctions(
  context: Context,
  moderatorId: string,
  cursor?: string,
): Promise<Page<ModerationDecision>> {
  const position = sanctionPaginator.decodeCursor(context, cursor);
  const rows = await queryDecisions(
    context,
    sql`
      WHERE ${isSanctionInForce(context.clock.now())} AND NOT ${isOwnCase(moderatorId)}
        AND ${isBeforePosition(sql`decision.created_at, decision.id`, position)}
      ORDER BY decision.created_at DESC, decision.id DESC
      ${inlineLimit(PAGE_SIZE + 1)}`,
  );
  return sanctionPaginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: decision => getCreationPosition(decision),
    toItem: decision => decision,
  });
}
