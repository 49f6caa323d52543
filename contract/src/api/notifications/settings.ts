import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { NOTIFICATION_TYPES } from '../../rules/notifications';

const notificationSettingsSchema = z.object({
  types: z
    .partialRecord(z.enum(NOTIFICATION_TYPES), z.boolean())
    .describe('A type is on unless it is false here'),
  showsPreviews: z
    .boolean()
    .describe('Whether a push may quote a message or other text'),
});

export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationSettingsRoutes = defineRoutes({
  'GET /me/notification-settings': {
    summary: "The caller's notification settings",
    access: 'member',
    response: notificationSettingsSchema,
  },
  'PATCH /me/notification-settings': {
    summary: 'Change notification settings. An omitted type keeps its value',
    access: 'member',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
  },
});
