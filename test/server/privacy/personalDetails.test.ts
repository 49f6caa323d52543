import { routeTable, serverEvents } from '@homefolk/contract';
import { expect, test, vi } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { joinChannel } from '../../support/chat';
import { setUpServer } from '../setUpServer';
import { sendProbe } from './routeProbes';
import {
  createScenario,
  PERSONAL_DETAILS,
  SCENARIO_SERVER_OPTIONS,
  SUBJECT_NAME,
} from './scenario';

const SESSION_ENDING_ROUTES = ['POST /auth/sign-out', 'DELETE /me'];

const server = await setUpServer(SCENARIO_SERVER_OPTIONS);

/** Returns a list that grows with every later response. */
function recordResponses() {
  const responses = [];
  const originalFetch = fetch;
  vi.stubGlobal('fetch', async (url, options) => {
    const response = await originalFetch(url, options);
    responses.push({
      source: `${options.method} ${url}`,
      authorization: options.headers?.Authorization,
      text: await response.clone().text(),
    });
    return response;
  });
  return responses;
}

/** Reads come first, because some writes remove what they would show. */
async function callEveryRoute(caller, ids) {
  const routeKeys = Object.keys(routeTable).filter(
    routeKey => !SESSION_ENDING_ROUTES.includes(routeKey),
  );
  const readKeys = routeKeys.filter(routeKey => routeKey.startsWith('GET'));
  for (const routeKey of new Set([...readKeys, ...routeKeys])) {
    await sendProbe(caller, routeKey, ids);
  }
}

const responses = recordResponses();
const { subject, friend, moderator, friendSocket, ids } =
  await createScenario(server);

await joinChannel(friendSocket, ids.channel);
const { socket } = await subject.connectSocket();
await socket.emitWithAck('channel:typing', { channelId: ids.channel });
for (const caller of [await server.createMember(), friend, moderator]) {
  await callEveryRoute(caller, ids);
}
vi.unstubAllGlobals();

const receivedByOthers = [
  ...responses.filter(
    ({ authorization }) =>
      authorization && authorization !== `Bearer ${subject.token}`,
  ),
  ...Object.keys(serverEvents).map(event => ({
    source: event,
    text: JSON.stringify(friendSocket.getEvents(event)),
  })),
];

// A latitude such as 53.8 could match the seconds of a timestamp, and a negative longitude cannot.
const position = await server.context.db.queryOne(sql`
  SELECT trunc(last_lng::numeric, 2)::text AS longitude, trunc(cell_lng::numeric, 2)::text AS cell_longitude,
    '"' || geohash5 AS geohash, ':' || city_id AS city_id
  FROM users WHERE id = ${subject.id}`);

function listSourcesWith(value) {
  return receivedByOthers
    .filter(({ text }) => text.includes(value))
    .map(({ source }) => source);
}

test.each([
  '/discover',
  '/users/',
  '/feed',
  '/channels',
  '/groups/',
  '/notifications',
  '/moderation/reports/',
  'message:new',
  'channel:typing',
])('the recording shows the subject in %s', source => {
  expect(listSourcesWith(SUBJECT_NAME)).toContainEqual(
    expect.stringContaining(source),
  );
});

test.each(Object.entries({ ...PERSONAL_DETAILS, ...position }))(
  "no response or event to another member holds the subject's %s",
  (_name, value) => {
    expect(listSourcesWith(value)).toEqual([]);
  },
);

test.each(['lat', 'lastLat', 'cellLat', 'distanceKm', 'lastActiveAt'])(
  "only a member's own export has the field %s",
  field => {
    const sources = listSourcesWith(`"${field}":`).filter(
      source => !source.endsWith('/me/export'),
    );

    expect(sources).toEqual([]);
  },
);
