import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { createTokenSchema } from '../../schemas/common';

const deviceTokenSchema = z.object({
  token: createTokenSchema(2048),
  platform: z.enum(['ios', 'android']),
  endpointId: createTokenSchema(2048).describe(
    "The push vendor's address for the phone",
  ),
});

export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const pushRoutes = defineRoutes({
  'PUT /me/device-token': {
    summary: "Receive pushes on this phone until the caller's session ends",
    access: 'member',
    body: deviceTokenSchema,
  },
});
