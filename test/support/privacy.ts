import type { ExportItem } from '@homefolk/contract';
import { DAY_MS } from '@homefolk/contract/rules/time';
import { sweepMedia } from '../../server/src/services/media/sweep';
import { enqueuePurgesJob } from '../../server/src/services/privacy/purge';
import type { TestMember, TestServer } from './testServer';

type Caller = Pick<TestMember, 'api'>;

export function deleteMember(member: Caller): Promise<void> {
  return member.api.request('DELETE /me');
}

/** Advances the clock by `dayCount` days, then runs the purge and the media sweep. */
export async function runPurge(
  server: TestServer,
  dayCount = 29,
): Promise<void> {
  server.clock.advanceBy(dayCount * DAY_MS);
  await enqueuePurgesJob.run(server.context);
  await server.waitForJobs();
  await sweepMedia(server.context);
}

/** Pages through the member's export to its end. */
export async function listAllExportItems(
  member: Caller,
  cursor?: string,
): Promise<ExportItem[]> {
  const { items, nextCursor } = await member.api.request('GET /me/export', {
    query: { cursor },
  });
  return nextCursor
    ? [...items, ...(await listAllExportItems(member, nextCursor))]
    : items;
}
