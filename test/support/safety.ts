import type { Report, ReportInput, Resolution } from '@homefolk/contract';
import type { TestMember, TestServer } from './testServer';

type Caller = Pick<TestMember, 'api'>;

interface Identified {
  id: string;
}

export const SUSPENSION = {
  action: 'suspend',
  reason: 'Threats in messages',
  days: 7,
} as const;
export const BAN = { action: 'ban', reason: 'Repeated fraud' } as const;

export function createModerator(server: TestServer): Promise<TestMember> {
  return server.createMember({ firstName: 'Grace', role: 'moderator' });
}

export function blockMember(blocker: Caller, member: Identified) {
  return blocker.api.request('PUT /blocks/:userId', {
    params: { userId: member.id },
  });
}

export function sendReport(
  reporter: Caller,
  targetType: ReportInput['targetType'],
  target: Identified,
  fields: Partial<ReportInput> = {},
): Promise<Report> {
  return reporter.api.request('POST /reports', {
    body: { targetType, targetId: target.id, reason: 'spam', ...fields },
  });
}

export function getReportDetail(moderator: Caller, { id }: Identified) {
  return moderator.api.request('GET /moderation/reports/:id', {
    params: { id },
    query: {},
  });
}

export function resolveReport(
  moderator: Caller,
  { id }: Identified,
  resolution: Resolution,
) {
  return moderator.api.request('POST /moderation/reports/:id/resolve', {
    params: { id },
    body: resolution,
  });
}

/** A new member reports `member`, and a new moderator decides the report. Returns the decision. */
export async function penalizeMember(
  server: TestServer,
  member: Identified,
  resolution: Resolution,
) {
  const moderator = await createModerator(server);
  const report = await sendReport(await server.createMember(), 'user', member);
  await resolveReport(moderator, report, resolution);
  const { decision } = await getReportDetail(moderator, report);
  if (!decision) {
    throw new Error(`Report ${report.id} has no decision`);
  }
  return decision;
}

export function sendAppeal(
  member: Caller,
  { id }: Identified,
  text = 'Someone else used my phone.',
) {
  return member.api.request('POST /notices/:id/appeal', {
    params: { id },
    body: { text },
  });
}
