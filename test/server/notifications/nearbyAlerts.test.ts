import { DAY_MS } from '@homefolk/contract/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import {
  NEARBY_BATCH_SIZE,
  sendNearbyAlertsJob,
} from '../../../server/src/services/notifications/nearbyAlerts';
import { signUpMember } from '../../support/accounts';
import { BERLIN, MANCHESTER } from '../../support/discovery';
import {
  getUnreadCount,
  listAllNotifications,
} from '../../support/notifications';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const { db } = server.context;
let resident;

beforeEach(async () => {
  await db.execute(sql`DELETE FROM users`);
  resident = await server.createMember({ location: MANCHESTER });
});

function sendAlerts(newcomer) {
  return sendNearbyAlertsJob.run(server.context, { newcomerId: newcomer.id });
}

async function addNewcomer(fields = {}) {
  const newcomer = await server.createMember({
    location: MANCHESTER,
    ...fields,
  });
  await sendAlerts(newcomer);
  return newcomer;
}

async function addNewcomersAtOnce(count) {
  const newcomers = await Promise.all(
    Array.from({ length: count }, () =>
      server.createMember({ location: MANCHESTER }),
    ),
  );
  await Promise.all(newcomers.map(sendAlerts));
}

test('onboarding alerts a nearby member from the same home country', async () => {
  const newcomer = await signUpMember(server);
  await server.waitForJobs();

  expect(await listAllNotifications(resident)).toMatchObject([
    { type: 'new_nearby_member', targetType: 'user', targetId: newcomer.id },
  ]);
});

test('a newcomer who declines the announcement alerts nobody', async () => {
  await signUpMember(server, { announcesJoin: false });
  await server.waitForJobs();

  expect(await listAllNotifications(resident)).toEqual([]);
});

test.each([
  ['from another home country', { homeCountry: 'GH' }],
  ['beyond the distance filter', { location: BERLIN }],
  ['with a paused profile', { paused: true }],
])('there is no alert for a newcomer %s', async (_, fields) => {
  await addNewcomer(fields);

  expect(await listAllNotifications(resident)).toEqual([]);
});

test('an alert disappears when the newcomer hides', async () => {
  const newcomer = await addNewcomer();

  await db.execute(
    sql`UPDATE users SET paused = true WHERE id = ${newcomer.id}`,
  );

  expect(await listAllNotifications(resident)).toEqual([]);
});

test('eight concurrent newcomers make three alerts and one summary', async () => {
  await addNewcomersAtOnce(8);

  const items = await listAllNotifications(resident);
  expect(items.map(item => item.targetType).sort()).toEqual([
    'discover',
    'user',
    'user',
    'user',
  ]);
});

test('a summary that was read stays read for the rest of the day', async () => {
  await addNewcomersAtOnce(4);
  await resident.api.request('PUT /notifications/read');

  await addNewcomer();

  expect(await getUnreadCount(resident)).toBe(0);
});

test('the limit starts again after a day', async () => {
  await addNewcomersAtOnce(4);
  await resident.api.request('PUT /notifications/read');
  server.clock.advanceBy(DAY_MS);

  await addNewcomersAtOnce(5);

  expect(await getUnreadCount(resident)).toBe(4);
});

test('a job that runs twice alerts once', async () => {
  const newcomer = await addNewcomer();
  await resident.api.request('PUT /notifications/read');

  await sendAlerts(newcomer);

  expect(await listAllNotifications(resident)).toMatchObject([{ read: true }]);
});

test('recipients beyond the first batch are alerted', async () => {
  await db.execute(sql`
    INSERT INTO users (home_country, max_distance_km, created_at, onboarded_at, last_active_at)
    SELECT 'NG', NULL, now(), now(), now() FROM generate_series(1, ${NEARBY_BATCH_SIZE}::integer)`);

  await addNewcomer();
  await server.waitForJobs();

  expect(await db.queryOne(sql`SELECT count(*) FROM notifications`)).toEqual({
    count: NEARBY_BATCH_SIZE + 1,
  });
});
