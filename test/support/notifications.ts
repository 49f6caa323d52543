import { randomUUID } from 'node:crypto';
import type {
  NotificationItem,
  NotificationSettings,
} from '@homefolk/contract';
import { sql } from '../../server/src/db/sql';
import type { TestMember, TestServer } from './testServer';
import { waitUntil } from './waitUntil';

type Caller = Pick<TestMember, 'api'>;

/** Pages through the member's notifications to their end. */
export async function listAllNotifications(
  member: Caller,
  cursor?: string,
): Promise<NotificationItem[]> {
  const { items, nextCursor } = await member.api.request('GET /notifications', {
    query: { cursor },
  });
  return nextCursor
    ? [...items, ...(await listAllNotifications(member, nextCursor))]
    : items;
}

export async function getUnreadCount(member: Caller): Promise<number> {
  const { unreadCount } = await member.api.request('GET /notifications/unread');
  return unreadCount;
}

export function updateNotificationSettings(
  member: Caller,
  body: Partial<NotificationSettings>,
) {
  return member.api.request('PATCH /me/notification-settings', { body });
}

/** Registers a phone for the member's session, and returns its push token. */
export async function registerDevice(
  member: Caller,
  token: string = randomUUID(),
): Promise<string> {
  await member.api.request('PUT /me/device-token', {
    body: { token, platform: 'android', endpointId: `endpoint:${token}` },
  });
  return token;
}

/** Makes every delayed job and retry due at once, until the queue is empty. */
export async function drainJobs({
  context: { db },
}: TestServer): Promise<void> {
  await waitUntil('the job queue is empty', async () => {
    const { jobIds } = await db.queryOne<{ jobIds: string[] }>(
      sql`SELECT ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts < max_attempts OR locked_at IS NOT NULL) AS job_ids`,
    );
    await db.execute(
      sql`SELECT FROM graphile_worker.reschedule_jobs(${jobIds}, run_at => now())`,
    );
    // Wakes the workers, which would otherwise wait for their poll interval.
    await db.execute(sql`SELECT pg_notify('jobs:insert', '')`);
    return jobIds.length === 0;
  });
}
