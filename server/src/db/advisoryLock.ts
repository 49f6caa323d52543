import type { Context } from '../context';
import { sql } from './sql';

/** Makes transactions that lock the same `key` run one after another. */
export async function lockKey({ db }: Context, key: string): Promise<void> {
  await db.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
