import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  GROUP_DESCRIPTION_LIMITS,
  GROUP_NAME_LIMITS,
  GROUP_ROLES,
  MAX_GROUP_MEMBER_COUNT,
} from '../../rules/groups';
import { HOUR_MS } from '../../rules/time';
import {
  createNameSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
} from '../../schemas/common';
import { mediaKeySchema, mediaRefSchema } from '../../schemas/mediaRef';
import { memberSummarySchema } from '../../schemas/memberSummary';

export const groupSummarySchema = z
  .object({
    id: idSchema,
    name: z.string().describe('Empty after a moderator cleared it'),
    photo: mediaRefSchema.nullable(),
  })
  .meta({ id: 'GroupSummary' });

export type GroupSummary = z.infer<typeof groupSummarySchema>;

const groupMemberSchema = memberSummarySchema.extend({
  role: z.enum(GROUP_ROLES),
});

export type GroupMember = z.infer<typeof groupMemberSchema>;

/** Members whom the viewer may not see are absent from every field. */
export const groupSchema = groupSummarySchema
  .extend({
    chatChannelId: idSchema,
    description: z.string(),
    listed: z.boolean(),
    ownerId: idSchema.nullable(),
    adminIds: z.array(idSchema),
    memberIds: z.array(idSchema),
    members: z.array(groupMemberSchema),
  })
  .meta({ id: 'Group' });

export type Group = z.infer<typeof groupSchema>;

export const groupMemberIdsSchema = z
  .array(idSchema)
  .max(MAX_GROUP_MEMBER_COUNT)
  .overwrite(ids => [...new Set(ids)]);

const groupChangesSchema = z
  .object({
    name: createNameSchema(GROUP_NAME_LIMITS),
    description: createTextSchema(GROUP_DESCRIPTION_LIMITS),
    photoKey: mediaKeySchema.nullable(),
    listed: z.boolean(),
  })
  .partial();

export type GroupChanges = z.infer<typeof groupChangesSchema>;

const newGroupSchema = groupChangesSchema.required({ name: true }).extend({
  memberIds: groupMemberIdsSchema,
  clientId: idSchema
    .optional()
    .describe('A repeated call with the same value returns the same group'),
});

export type NewGroup = z.infer<typeof newGroupSchema>;

export const groupRoutes = defineRoutes({
  'POST /groups': {
    summary: "Create a group with some of the member's connections",
    access: 'member',
    body: newGroupSchema,
    response: groupSchema,
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
  },
  'GET /groups/:id': {
    summary: 'A group that the member is in',
    access: 'member',
    params: idParamsSchema,
    response: groupSchema,
  },
  'PATCH /groups/:id': {
    summary: "Change a group's name, photo, description or listing (admins)",
    access: 'member',
    params: idParamsSchema,
    body: groupChangesSchema,
    response: groupSchema,
  },
});
