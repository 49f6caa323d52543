import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/common';

export const deviceSessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.describe('Accurate to an hour'),
  })
  .meta({ id: 'DeviceSession' });

export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const sessionRoutes = defineRoutes({
  'POST /auth/sign-out': {
    summary: 'Revoke the token, with its sockets and pushes',
    access: 'session',
  },
  'GET /me/sessions': {
    summary: "The member's signed-in devices, the current one first",
    access: 'account',
    response: createPageSchema(deviceSessionSchema),
  },
  'DELETE /me/sessions': {
    summary: 'Sign out every other device',
    access: 'account',
  },
  'DELETE /me/sessions/:id': {
    summary: 'Sign out one device',
    access: 'account',
    params: idParamsSchema,
  },
});
