import { z } from 'zod';
import { GUEST_STATUSES, POST_TOPICS } from '../../rules/feed';
import { idSchema, timestampSchema } from '../../schemas/common';
import { mediaRefSchema } from '../../schemas/mediaRef';
import { memberSummarySchema } from '../../schemas/memberSummary';
import { commentSchema } from './comments';

export const meetupSchema = z
  .object({
    title: z.string(),
    startsAt: timestampSchema,
    timeZone: z.string(),
    place: z.string().nullable().describe('Null except for host and guests'),
    limit: z.int().nullable().describe('Guests, not counting the host'),
    approveGuests: z.boolean(),
    isCancelled: z.boolean(),
    isFull: z.boolean(),
    goingCount: z.int().describe('The guests whom the viewer may see'),
    requestedCount: z.int().describe('Zero except for the host'),
    viewerStatus: z.enum(['host', ...GUEST_STATUSES]).nullable(),
  })
  .meta({ id: 'Meetup' });

export type Meetup = z.infer<typeof meetupSchema>;

export const postSchema = z
  .object({
    id: idSchema,
    clientId: idSchema.nullable().describe('Null except for the author'),
    authorId: idSchema,
    author: memberSummarySchema,
    text: z.string(),
    media: z.array(mediaRefSchema),
    homeCountry: z.string(),
    currentCountry: z.string().nullable().describe('Where it was written'),
    topic: z.enum(POST_TOPICS).nullable(),
    isQuestion: z.boolean(),
    helpfulComment: commentSchema.nullable(),
    meetup: meetupSchema.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    isSaved: z.boolean(),
    status: z.literal('visible'),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });

export type Post = z.infer<typeof postSchema>;
