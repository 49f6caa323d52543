import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { sql } from '../../../server/src/db/sql';

export function createMembers(server, count) {
  return Promise.all(
    Array.from({ length: count }, () => server.createMember()),
  );
}

export function createPremiumMember(server) {
  return server.createMember({
    premiumUntil: addMilliseconds(server.clock.now(), 30 * DAY_MS),
  });
}

export function answerRequest(member, answer, { id }) {
  return member.api.request(`POST /requests/:id/${answer}`, { params: { id } });
}

export async function listItems(member, routeKey, input = {}) {
  const { items } = await member.api.request(routeKey, input);
  return items;
}

export async function listAllPages(member, routeKey) {
  const items = [];
  let cursor;
  do {
    const page = await member.api.request(routeKey, { query: { cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function getProfile(viewer, { id }) {
  return viewer.api.request('GET /users/:id', { params: { id } });
}

export function listMessages(member, channelId) {
  return listItems(member, 'GET /channels/:id/messages', {
    params: { id: channelId },
  });
}

export function listNotifications(server, member) {
  return server.context.db.query(
    sql`SELECT event, actor_id, target_id, read FROM notifications WHERE user_id = ${member.id}`,
  );
}

export function updateMember(server, member, assignment) {
  return server.context.db.execute(
    sql`UPDATE users SET ${assignment} WHERE id = ${member.id}`,
  );
}

/** Returns the number of `calls` that succeeded (`ok`) or failed with each error code. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
