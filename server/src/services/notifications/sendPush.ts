import type { DeviceToken } from '@homefolk/contract';
import type { NotificationType } from '@homefolk/contract/rules/notifications';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../context';
import { enqueueJobs, type Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { removeDeviceToken } from './deviceTokens';
import { findNotification } from './listNotifications';
import { createPushContent, type PushRecipient } from './pushContent';
import { countUnreadNotifications } from './readState';

/** A like that another follows within this delay is not pushed, so a burst makes one push. */
const LIKE_PUSH_DELAY_MS = MINUTE_MS;

interface PushPayload {
  sessionId: string;
  notificationId: string;
}

/** Each attempt reads everything again, so a sign-out, a sanction, a block or reading cancels the push. */
async function sendPush(
  context: Context,
  { sessionId, notificationId }: PushPayload,
): Promise<void> {
  const recipient = await context.db.queryOptional<
    PushRecipient & DeviceToken
  >(sql`
    SELECT user_id, app_locale, shows_previews, token, platform, endpoint_id
    FROM device_tokens JOIN users ON users.id = user_id
    WHERE session_id = ${sessionId} AND users.status = 'active'`);
  if (!recipient) {
    return;
  }
  const { userId, token, platform, endpointId } = recipient;
  const notification = await findNotification(context, userId, notificationId);
  if (!notification || notification.read) {
    return;
  }
  const { unreadCount } = await countUnreadNotifications(context, userId);
  const outcome = await context.gateways.push?.sendPush({
    device: { token, platform, endpointId },
    notification: createPushContent(notification, recipient, unreadCount),
  });
  if (outcome === 'invalid_token') {
    await removeDeviceToken(context, token);
  }
}

export const sendPushJob: Job<PushPayload> = {
  name: 'send_push',
  // The last attempt is about half an hour after the first.
  maxAttempts: 8,
  dedicatedWorkerCount: 24,
  run: sendPush,
};

/** Adds a job for each device of each notified member, so that a retry repeats no other device's push. */
export async function enqueuePushes(
  context: Context,
  type: NotificationType,
  notifications: { userId: string; notificationId: string }[],
): Promise<void> {
  if (!context.gateways.push) {
    return;
  }
  await enqueueJobs(
    context,
    sendPushJob,
    sql`
      SELECT session_id AS "sessionId", "notificationId"
      FROM json_to_recordset(${JSON.stringify(notifications)}) AS notification ("userId" uuid, "notificationId" uuid)
      JOIN device_tokens ON user_id = "userId"`,
    {
      delayMs: type === 'like' ? LIKE_PUSH_DELAY_MS : 0,
      // Thousands of these are added at once, and must not delay messages.
      isLowPriority: type === 'new_nearby_member',
    },
  );
}
