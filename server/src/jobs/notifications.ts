import type { Job } from '../db/jobQueue';
import { deleteExpiredNotificationsJob } from '../services/notifications/expiry';
import {
  collectPushChannelsJob,
  enqueueMessagePushesJob,
} from '../services/notifications/messagePushes';
import { sendNearbyAlertsJob } from '../services/notifications/nearbyAlerts';
import { sendPushJob } from '../services/notifications/sendPush';

export const notificationsJobs: Job<unknown>[] = [
  collectPushChannelsJob,
  deleteExpiredNotificationsJob,
  enqueueMessagePushesJob,
  sendNearbyAlertsJob,
  sendPushJob,
];
