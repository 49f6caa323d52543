import type { Context } from '../../../context';
import { createNotification } from '../../notifications/createNotification';

/** Points the member to a notice that is new or has changed. It names neither moderator nor reporter. */
export async function sendNotice(
  context: Context,
  memberId: string,
  noticeId: string,
): Promise<void> {
  await createNotification(context, {
    recipientIds: [memberId],
    event: 'moderation_notice',
    targetId: noticeId,
  });
  context.realtime.notifyDataChanged([memberId], ['moderation']);
}
