import { randomUUID } from 'node:crypto';
import type {
  FeedQuery,
  MeetupInput,
  NewComment,
  NewPost,
  Post,
  PostComment,
} from '@homefolk/contract';
import { DAY_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../server/src/context';
import { sql } from '../../server/src/db/sql';
import type { TestMember } from './testServer';

type Caller = Pick<TestMember, 'api'>;

export function createPost(
  author: Caller,
  fields: Partial<NewPost> = {},
): Promise<Post> {
  return author.api.request('POST /posts', {
    body: { clientId: randomUUID(), text: 'Hello, everyone', ...fields },
  });
}

/** By default the meetup starts in a week, has no limit and needs no approval. */
export function createMeetupInput(
  fields: Partial<MeetupInput> = {},
): MeetupInput {
  return {
    title: 'Sunday picnic',
    startsAt: new Date(Date.now() + 7 * DAY_MS).toISOString(),
    timeZone: 'Europe/London',
    place: 'Platt Fields, by the lake',
    approveGuests: false,
    ...fields,
  };
}

export function createMeetup(
  host: Caller,
  fields: Partial<MeetupInput> = {},
): Promise<Post> {
  return createPost(host, { text: '', meetup: createMeetupInput(fields) });
}

export function joinMeetup(guest: Caller, postId: string): Promise<Post> {
  return guest.api.request('PUT /posts/:id/going', { params: { id: postId } });
}

export function createComment(
  author: Caller,
  postId: string,
  fields: Partial<NewComment> = {},
): Promise<PostComment> {
  return author.api.request('POST /posts/:id/comments', {
    params: { id: postId },
    body: { clientId: randomUUID(), text: 'Welcome!', ...fields },
  });
}

export function likePost(member: Caller, postId: string) {
  return member.api.request('PUT /posts/:id/like', { params: { id: postId } });
}

export function getPost(viewer: Caller, postId: string): Promise<Post> {
  return viewer.api.request('GET /posts/:id', { params: { id: postId } });
}

/** Pages through the feed to its end. */
export async function listFeedPostIds(
  viewer: Caller,
  query: Partial<FeedQuery> = {},
): Promise<string[]> {
  const { items, nextCursor } = await viewer.api.request('GET /feed', {
    query,
  });
  const laterIds = nextCursor
    ? await listFeedPostIds(viewer, { ...query, cursor: nextCursor })
    : [];
  return [...items.map(post => post.id), ...laterIds];
}

/** Inserts top-level comments "Comment 1" to "Comment `count`", without notifications. Returns their ids in order. */
export async function insertComments(
  { db, clock }: Context,
  {
    postId,
    authorId,
    count,
  }: { postId: string; authorId: string; count: number },
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(sql`
    INSERT INTO comments (post_id, author_id, client_id, thread_seq, seq, text, created_at)
    SELECT ${postId}, ${authorId}, gen_random_uuid(), seq, seq, 'Comment ' || number, ${clock.now()}
    FROM (
      SELECT number, nextval('comment_seq') AS seq FROM generate_series(1, ${count}::integer) AS number
    ) AS numbered
    RETURNING id`);
  return rows.map(row => row.id);
}
