import type { MemberFields } from '../../../dev/seed/insertMember';
import { sql } from '../../../server/src/db/sql';
import type { TestMember, TestServer } from '../../support/testServer';

/** Removes every post, so that a test can compare a whole feed. */
export async function deleteAllPosts({ context }: TestServer) {
  await context.db.execute(sql`DELETE FROM posts`);
}

export function createMembers(
  server: TestServer,
  count: number,
  fields?: Partial<MemberFields>,
) {
  return Promise.all(
    Array.from({ length: count }, () => server.createMember(fields)),
  );
}

export function listComments(viewer: TestMember, postId: string, query = {}) {
  return viewer.api.request('GET /posts/:id/comments', {
    params: { id: postId },
    query,
  });
}

export function updatePost(author: TestMember, postId: string, body: object) {
  return author.api.request('PATCH /posts/:id', {
    params: { id: postId },
    body,
  });
}

export function deletePost(author: TestMember, postId: string) {
  return author.api.request('DELETE /posts/:id', { params: { id: postId } });
}

export function deleteComment(author: TestMember, commentId: string) {
  return author.api.request('DELETE /comments/:id', {
    params: { id: commentId },
  });
}

export async function blockMember(
  { context }: TestServer,
  blocker: TestMember,
  blocked: TestMember,
) {
  await context.db.execute(
    sql`INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (${blocker.id}, ${blocked.id}, now())`,
  );
}

export async function setMemberStatus(
  { context }: TestServer,
  member: TestMember,
  status: string,
) {
  await context.db.execute(
    sql`UPDATE users SET status = ${status} WHERE id = ${member.id}`,
  );
}

/** Returns the events of the member's stored notifications, oldest first. */
export async function listNotificationEvents(
  { context }: TestServer,
  member: TestMember,
) {
  const rows = await context.db.query<{ event: string }>(
    sql`SELECT event FROM notifications WHERE user_id = ${member.id} ORDER BY created_at`,
  );
  return rows.map(row => row.event);
}
