import type { Context } from '../../context';
import { hideValue, sql } from '../../db/sql';

/**
 * Serializes changes to `userIds` and their relationships until the transaction ends.
 * Take this lock before a group's lock. The id order prevents deadlocks between pairs.
 */
export async function lockMembers(
  { db }: Context,
  userIds: readonly string[],
): Promise<void> {
  await db.execute(
    sql`SELECT FROM users WHERE id = ANY (${hideValue(userIds, 'uuid[]')}) ORDER BY id FOR NO KEY UPDATE`,
  );
}
