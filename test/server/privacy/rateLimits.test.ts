import { routeTable } from '@homefolk/contract';
import { HOUR_MS } from '@homefolk/contract/rules/time';
import { expect, test } from 'vitest';
import { createModerator } from '../../support/safety';
import { setUpServer } from '../setUpServer';

const NETWORK_ADDRESS = '127.0.0.1';

const server = await setUpServer();
const moderator = await createModerator(server);

const writeRoutes = Object.keys(routeTable).filter(
  routeKey => !routeKey.startsWith('GET'),
);

/** The first use of an action fixes its limit, so this leaves `subject` no request. */
function exhaustLimit(routeKey, subject) {
  const limit = { maxCount: 1, windowMs: HOUR_MS };
  // A rejection means that the limit is already exhausted.
  return server.context.rateLimiter
    .consume(routeKey, subject, limit)
    .catch(() => {});
}

test.each([
  ...writeRoutes,
  'GET /users/:id',
  'GET /discover',
  'GET /me/export',
])('%s is rate limited', async routeKey => {
  const isPublic = routeTable[routeKey].access === 'public';
  await exhaustLimit(routeKey, isPublic ? NETWORK_ADDRESS : moderator.id);

  expect((await moderator.api.fetchRoute(routeKey)).status).toBe(429);
});

test.each([
  ['delete-account', 'POST /auth/code'],
  ['confirm-deletion', 'POST /auth/verify'],
])('the form at /%s shares the limit of %s', async (path, routeKey) => {
  await exhaustLimit(routeKey, NETWORK_ADDRESS);

  const response = await fetch(`${server.url}/${path}`, { method: 'POST' });

  expect(response.status).toBe(429);
});
