import { MAX_QUEUE_COUNT } from '@homefolk/contract/rules/moderation';
import type { Context } from '../../../context';
import { inlineLimit, sql, type Sql } from '../../../db/sql';

export async function countQueueRows(
  { db }: Context,
  queue: Sql,
): Promise<number> {
  const { count } = await db.queryOne<{ count: number }>(
    sql`SELECT count(*) FROM (${queue} ${inlineLimit(MAX_QUEUE_COUNT)}) AS queue`,
  );
  return count;
}
