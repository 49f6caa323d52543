import { sql } from '../../../server/src/db/sql';
import type { SeedStep } from '../seedStep';

/** Clears the unread counts and notifications of everything that earlier steps seeded. */
export const markHistoryRead: SeedStep = async ({ db }) => {
  await db.execute(
    sql`UPDATE channel_members SET read_seq = counter FROM channels WHERE channels.id = channel_id`,
  );
  await db.execute(
    sql`DELETE FROM notifications WHERE event = 'request_accepted'`,
  );
};
