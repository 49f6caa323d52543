import { addMilliseconds, HOUR_MS } from '@homefolk/contract/rules/time';
import { runInTransaction, type Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { createNotification } from '../notifications/createNotification';
import { isPostVisible } from './visibility';

const REMINDER_LEAD_TIME_MS = 3 * HOUR_MS;

function remindGuests(context: Context, postId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const guests = await transaction.db.query<{ userId: string }>(sql`
      UPDATE meetup_guests AS guest SET is_reminded = true
      FROM posts
      WHERE posts.id = guest.post_id AND guest.post_id = ${postId}
        AND guest.status = 'going' AND NOT guest.is_reminded
        AND ${isPostVisible(sql`guest.user_id`)}
      RETURNING guest.user_id`);
    await createNotification(transaction, {
      recipientIds: guests.map(guest => guest.userId),
      event: 'meetup_reminder',
      targetId: postId,
    });
  });
}

async function sendMeetupReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  const meetups = await context.db.query<{ postId: string }>(sql`
    SELECT post_id FROM meetups
    WHERE starts_at > ${now} AND starts_at <= ${addMilliseconds(now, REMINDER_LEAD_TIME_MS)}
      AND NOT is_cancelled
      AND EXISTS (
        SELECT FROM meetup_guests WHERE post_id = meetups.post_id AND status = 'going' AND NOT is_reminded
      )`);
  for (const { postId } of meetups) {
    await remindGuests(context, postId);
  }
}

export const sendMeetupRemindersJob: Job = {
  name: 'send_meetup_reminders',
  schedule: '*/5 * * * *',
  run: sendMeetupReminders,
};
