import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { COMMENT_TEXT_LIMITS } from '../../rules/feed';
import { HOUR_MS } from '../../rules/time';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';

const COMMENT_RATE_LIMIT = { maxCount: 1200, windowMs: HOUR_MS };

export const commentSchema = z
  .object({
    id: idSchema,
    clientId: idSchema.nullable().describe('Null except for the author'),
    postId: idSchema,
    authorId: idSchema,
    author: memberSummarySchema,
    text: z.string(),
    parentId: idSchema.nullable(),
    parentAuthorName: z
      .string()
      .nullable()
      .describe('Null if there is no parent that the viewer may see'),
    threadSeq: z
      .int()
      .describe('The seq of the top-level comment; the primary sort key'),
    seq: z.int().describe('The sort key within a thread'),
    isNested: z
      .boolean()
      .describe('A reply under a top-level comment that the viewer may see'),
    status: z.literal('visible'),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Comment' });

export type PostComment = z.infer<typeof commentSchema>;

const commentTextSchema = createTextSchema(COMMENT_TEXT_LIMITS);

const newCommentSchema = z.object({
  clientId: idSchema,
  text: commentTextSchema,
  parentId: idSchema.nullish(),
});

export type NewComment = z.infer<typeof newCommentSchema>;

const commentQuerySchema = pageQuerySchema.extend({
  around: idSchema
    .optional()
    .describe('Centres the page on this comment; ignored with a cursor'),
});

export type CommentQuery = z.infer<typeof commentQuerySchema>;

const commentPageSchema = createPageSchema(commentSchema).extend({
  previousCursor: z.string().nullable(),
});

export type CommentPage = z.infer<typeof commentPageSchema>;

export const commentRoutes = defineRoutes({
  'GET /posts/:id/comments': {
    summary: 'Comments from the oldest, each followed by its replies',
    access: 'member',
    params: idParamsSchema,
    query: commentQuerySchema,
    response: commentPageSchema,
  },
  'POST /posts/:id/comments': {
    summary: 'Comment or reply; idempotent on clientId',
    access: 'member',
    params: idParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
    rateLimit: COMMENT_RATE_LIMIT,
  },
  'PATCH /comments/:id': {
    summary: "Edit the caller's comment",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ text: commentTextSchema }),
    response: commentSchema,
    rateLimit: COMMENT_RATE_LIMIT,
  },
  'DELETE /comments/:id': {
    summary: "Delete the caller's comment; its replies stay",
    access: 'member',
    params: idParamsSchema,
  },
});
