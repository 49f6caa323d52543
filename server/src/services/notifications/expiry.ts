import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';

const RETENTION_MS = 30 * DAY_MS;
const BATCH_SIZE = 5000;

async function deleteExpiredNotifications({
  db,
  clock,
}: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -RETENTION_MS);
  let deletedCount: number;
  do {
    deletedCount = await db.execute(sql`
      DELETE FROM notifications
      WHERE id = ANY (ARRAY(SELECT id FROM notifications WHERE created_at < ${cutoff} LIMIT ${BATCH_SIZE}))`);
  } while (deletedCount === BATCH_SIZE);
}

export const deleteExpiredNotificationsJob: Job = {
  name: 'delete_expired_notifications',
  schedule: '37 * * * *',
  run: deleteExpiredNotifications,
};
