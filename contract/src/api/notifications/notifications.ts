import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  MAX_UNREAD_NOTIFICATION_COUNT,
  NOTIFICATION_EVENTS,
  NOTIFICATION_TARGET_TYPES,
  NOTIFICATION_TYPES,
  type NotificationEvent,
} from '../../rules/notifications';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';

export const notificationSchema = z
  .object({
    id: idSchema.describe("For unread messages, the channel's id"),
    type: z.enum(NOTIFICATION_TYPES),
    event: z.enum(Object.keys(NOTIFICATION_EVENTS) as NotificationEvent[]),
    targetType: z.enum(NOTIFICATION_TARGET_TYPES),
    targetId: idSchema,
    parentId: idSchema.nullable().describe("A comment's post"),
    actor: memberSummarySchema
      .nullable()
      .describe('The member who caused it, or the latest of several'),
    count: z
      .int()
      .describe(
        'The number of likes or unread messages that it groups, otherwise 1',
      ),
    groupName: z.string().nullable().describe("Set for a group's messages"),
    excerpt: z
      .string()
      .nullable()
      .describe(
        "The start of the target's text, title or name, while the caller may see it",
      ),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export type NotificationItem = z.infer<typeof notificationSchema>;

export const notificationListRoutes = defineRoutes({
  'GET /notifications': {
    summary: "The caller's notifications, newest first",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  'GET /notifications/unread': {
    summary: `The number of unread notifications, up to ${MAX_UNREAD_NOTIFICATION_COUNT}`,
    access: 'member',
    response: z.object({ unreadCount: z.int() }),
  },
  'PUT /notifications/read': {
    summary:
      'Mark all notifications as read. Messages stay unread in their chats',
    access: 'member',
  },
  'PUT /notifications/:id/read': {
    summary: 'Mark one notification as read',
    access: 'member',
    params: idParamsSchema,
  },
});
