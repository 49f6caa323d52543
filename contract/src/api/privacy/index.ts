import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { createPageSchema, pageQuerySchema } from '../../schemas/common';

const exportItemSchema = z.object({
  section: z.string().describe('The kind of record, such as "messages"'),
  record: z.record(z.string(), z.unknown()),
});

const operatorSchema = z.object({ name: z.string(), email: z.string() });

export type ExportItem = z.infer<typeof exportItemSchema>;
export type Operator = z.infer<typeof operatorSchema>;

export const privacyRoutes = defineRoutes({
  'DELETE /me': {
    summary:
      'Delete the account. It is hidden at once and purged within 30 days',
    access: 'session',
  },
  'GET /me/export': {
    summary: 'The records held about the signed-in member, section by section',
    access: 'session',
    query: pageQuerySchema,
    response: createPageSchema(exportItemSchema),
  },
  'GET /operator': {
    summary: 'Who runs this server, and their published contact',
    access: 'public',
    response: operatorSchema,
  },
});
