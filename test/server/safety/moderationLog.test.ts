import { beforeEach, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import {
  getReportDetail,
  penalizeMember,
  resolveReport,
  sendReport,
} from '../../support/safety';
import { setUpServer } from '../setUpServer';
import { createParties, DISMISSAL, purgeMember, WARNING } from './fixtures';

const server = await setUpServer();
let reporter;
let subject;
let moderator;

beforeEach(async () => {
  await server.context.db.execute(sql`DELETE FROM moderation_log`);
  ({ reporter, subject, moderator } = await createParties(server));
});

async function listLogEntries() {
  return (await moderator.api.request('GET /moderation/log')).items;
}

test('the log holds views and actions, newest first', async () => {
  const report = await sendReport(reporter, 'user', subject);
  await getReportDetail(moderator, report);
  await resolveReport(moderator, report, WARNING);

  const commonFields = {
    moderatorName: 'Grace',
    memberName: 'Tunde',
    reportId: report.id,
  };
  expect(await listLogEntries()).toMatchObject([
    { ...commonFields, event: 'warn', reason: WARNING.reason },
    { ...commonFields, event: 'report_viewed', reason: null },
  ]);
});

test('a refetch of an open report adds no entry', async () => {
  const report = await sendReport(reporter, 'user', subject);
  await getReportDetail(moderator, report);
  await getReportDetail(moderator, report);

  expect(await listLogEntries()).toHaveLength(1);
});

test("after the member's purge, an entry holds no name or content", async () => {
  await resolveReport(
    moderator,
    await sendReport(reporter, 'user', subject),
    WARNING,
  );
  await purgeMember(server, subject);

  expect(await listLogEntries()).toMatchObject([
    { event: 'warn', memberName: null, reportId: null, reason: null },
  ]);
});

test('a moderator does not see the entries of their own case', async () => {
  await penalizeMember(server, moderator, DISMISSAL);

  expect(await listLogEntries()).toEqual([]);
});
