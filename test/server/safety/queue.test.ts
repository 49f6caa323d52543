import { REPORT_REASONS } from '@homefolk/contract/rules/safety';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { createGroup } from '../../support/connections';
import { createPost } from '../../support/feed';
import {
  createModerator,
  getReportDetail,
  penalizeMember,
  resolveReport,
  sendReport,
} from '../../support/safety';
import { setUpServer } from '../setUpServer';
import { createParties, DISMISSAL, listQueue, WARNING } from './fixtures';

const server = await setUpServer({
  settings: { RATE_LIMIT_MULTIPLIER: '100' },
});
let reporter;
let subject;
let moderator;

function deleteAllReports() {
  return server.context.db.execute(sql`DELETE FROM reports`);
}

beforeEach(async () => {
  await deleteAllReports();
  ({ reporter, subject, moderator } = await createParties(server));
});

test('reports on one target form one item', async () => {
  const firstReport = await sendReport(reporter, 'user', subject, {
    reason: 'spam',
  });
  await sendReport(await server.createMember(), 'user', subject, {
    reason: 'harassment',
  });

  expect(await listQueue(moderator)).toMatchObject([
    {
      id: firstReport.id,
      memberName: 'Tunde',
      reportCount: 2,
      reasons: ['harassment', 'spam'],
    },
  ]);
});

test('the queue pages oldest first without repeats', async () => {
  const reports = [];
  for (let index = 0; index < 33; index += 1) {
    reports.push(await sendReport(reporter, 'post', await createPost(subject)));
  }

  expect(await listQueue(moderator)).toMatchObject(reports);
});

test('under any filter, the queue, its count and nextReportId agree with the order of reporting', async () => {
  const targets = [
    { targetType: 'user', id: subject.id },
    { targetType: 'user', id: (await server.createMember()).id },
    { targetType: 'post', id: (await createPost(subject)).id },
    { targetType: 'post', id: (await createPost(subject)).id },
  ];
  const reasonArbitrary = fc.constantFrom(...REPORT_REASONS.slice(0, 3));
  const reportsArbitrary = fc.array(
    fc.record({ target: fc.constantFrom(...targets), reason: reasonArbitrary }),
    { maxLength: 8 },
  );
  const filterArbitrary = fc.record(
    { targetType: fc.constantFrom('user', 'post'), reason: reasonArbitrary },
    { requiredKeys: [] },
  );

  await fc.assert(
    fc.asyncProperty(
      reportsArbitrary,
      filterArbitrary,
      async (reports, query) => {
        await deleteAllReports();
        for (const { target, reason } of reports) {
          await sendReport(reporter, target.targetType, target, { reason });
          server.clock.advanceBy(SECOND_MS);
        }
        const matchingReports = reports
          .filter(({ reason }) => reason === (query.reason ?? reason))
          .filter(
            ({ target }) =>
              target.targetType === (query.targetType ?? target.targetType),
          );
        const expectedTargetIds = [
          ...new Set(matchingReports.map(({ target }) => target.id)),
        ];

        const queue = await listQueue(moderator, query);
        expect(queue.map(item => item.targetId)).toEqual(expectedTargetIds);
        expect(
          await moderator.api.request('GET /moderation/counts', { query }),
        ).toMatchObject({ caseCount: queue.length });
        for (const [index, { id }] of queue.entries()) {
          const { nextReportId } = await moderator.api.request(
            'GET /moderation/reports/:id',
            { params: { id }, query },
          );
          expect(nextReportId).toBe(queue[index + 1]?.id ?? null);
        }
      },
    ),
    { numRuns: 20 },
  );
});

test("the member's record holds earlier penalties, dismissals and other open cases", async () => {
  await penalizeMember(server, subject, WARNING);
  await penalizeMember(server, subject, DISMISSAL);
  await sendReport(reporter, 'post', await createPost(subject));

  const { member } = await getReportDetail(
    moderator,
    await sendReport(reporter, 'user', subject),
  );

  expect(member).toMatchObject({
    penalties: [WARNING],
    dismissedCaseCount: 1,
    otherOpenCaseCount: 1,
  });
});

test('a member who is no moderator cannot open the queue', async () => {
  await expect(listQueue(reporter)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("a case about a moderator is only in the other moderators' queues", async () => {
  await sendReport(reporter, 'user', moderator);

  expect(await listQueue(moderator)).toEqual([]);
  expect(await listQueue(await createModerator(server))).toHaveLength(1);
});

test('a moderator can neither read nor resolve their own case', async () => {
  const report = await sendReport(
    reporter,
    'post',
    await createPost(moderator),
  );

  await expect(getReportDetail(moderator, report)).rejects.toMatchObject({
    code: 'own_case',
  });
  await expect(
    resolveReport(moderator, report, DISMISSAL),
  ).rejects.toMatchObject({ code: 'own_case' });
});

test('a moderator cannot judge a group of which they are an admin', async () => {
  const group = await createGroup(subject, [reporter, moderator]);
  await server.context.db.execute(
    sql`UPDATE channel_members SET is_admin = true WHERE channel_id = ${group.id} AND user_id = ${moderator.id}`,
  );
  const report = await sendReport(reporter, 'group', group);

  await expect(
    resolveReport(moderator, report, DISMISSAL),
  ).rejects.toMatchObject({ code: 'own_case' });
});
