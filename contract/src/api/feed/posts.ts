import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  FEED_SCOPES,
  FEED_SEARCH_LIMITS,
  MAX_POST_PHOTO_COUNT,
  POST_TEXT_LIMITS,
  POST_TOPICS,
} from '../../rules/feed';
import { HOUR_MS } from '../../rules/time';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../../schemas/common';
import { mediaKeySchema } from '../../schemas/mediaRef';
import { meetupInputSchema } from './meetups';
import { postSchema } from './postSchema';

const POST_RATE_LIMIT = { maxCount: 200, windowMs: HOUR_MS };

const postTextSchema = createTextSchema(POST_TEXT_LIMITS);
const postTopicSchema = z.enum(POST_TOPICS);
const postMediaKeysSchema = z.array(mediaKeySchema).max(MAX_POST_PHOTO_COUNT);
const likeStateSchema = postSchema.pick({ isLiked: true, likeCount: true });

export type LikeState = z.infer<typeof likeStateSchema>;

const newPostSchema = z.object({
  clientId: idSchema,
  text: postTextSchema,
  mediaKeys: postMediaKeysSchema.default([]).describe('Photos, or one video'),
  topic: postTopicSchema.nullish(),
  isQuestion: z.boolean().optional(),
  meetup: meetupInputSchema.nullish(),
});

export type NewPost = z.infer<typeof newPostSchema>;

const postChangesSchema = z
  .object({
    text: postTextSchema,
    mediaKeys: postMediaKeysSchema.describe('The attached media to keep'),
    topic: postTopicSchema.nullable(),
    meetup: meetupInputSchema.describe('Only for a post that is a meetup'),
  })
  .partial();

export type PostChanges = z.infer<typeof postChangesSchema>;

const feedQuerySchema = pageQuerySchema.extend({
  scope: z.enum(FEED_SCOPES).default('nearby'),
  topic: postTopicSchema.optional(),
  kind: z.literal('question').optional(),
  q: createTextSchema(FEED_SEARCH_LIMITS).optional(),
});

export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const postRoutes = defineRoutes({
  'GET /feed': {
    summary: "Posts from the caller's community, newest first",
    access: 'member',
    query: feedQuerySchema,
    response: createPageSchema(postSchema),
  },
  'POST /posts': {
    summary: 'Publish a post, question or meetup; idempotent on clientId',
    access: 'member',
    body: newPostSchema,
    response: postSchema,
    rateLimit: POST_RATE_LIMIT,
  },
  'GET /posts/:id': {
    summary: 'One post',
    access: 'member',
    params: idParamsSchema,
    response: postSchema,
  },
  'PATCH /posts/:id': {
    summary: "Edit the caller's post",
    access: 'member',
    params: idParamsSchema,
    body: postChangesSchema,
    response: postSchema,
    rateLimit: POST_RATE_LIMIT,
  },
  'DELETE /posts/:id': {
    summary: "Delete the caller's post",
    access: 'member',
    params: idParamsSchema,
  },
  'PUT /posts/:id/helpful-comment': {
    summary: "Mark the comment that answered the caller's question, or none",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ commentId: idSchema.nullable() }),
    response: postSchema,
  },
  'PUT /posts/:id/like': {
    summary: 'Like a post',
    access: 'member',
    params: idParamsSchema,
    response: likeStateSchema,
  },
  'DELETE /posts/:id/like': {
    summary: 'Withdraw a like',
    access: 'member',
    params: idParamsSchema,
    response: likeStateSchema,
  },
});
