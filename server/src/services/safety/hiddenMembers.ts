import type { ExcludedMember, Page } from '@homefolk/contract';
import { VISIBILITY_RESOURCES } from '@homefolk/contract/rules/safety';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { listExcludedMembers } from './exclusionLists';

export async function hideMember(
  { db, clock, realtime }: Context,
  viewerId: string,
  memberId: string,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO hidden_members (viewer_id, member_id, created_at)
    VALUES (${viewerId}, ${memberId}, ${clock.now()})
    ON CONFLICT DO NOTHING`);
  realtime.notifyDataChanged([viewerId], VISIBILITY_RESOURCES);
}

export async function unhideMember(
  { db, realtime }: Context,
  viewerId: string,
  memberId: string,
): Promise<void> {
  await db.execute(
    sql`DELETE FROM hidden_members WHERE viewer_id = ${viewerId} AND member_id = ${memberId}`,
  );
  realtime.notifyDataChanged([viewerId], VISIBILITY_RESOURCES);
}

export function listHiddenMembers(
  context: Context,
  viewerId: string,
  cursor?: string,
): Promise<Page<ExcludedMember>> {
  const hiddenMembers = sql`SELECT member_id, created_at FROM hidden_members WHERE viewer_id = ${viewerId}`;
  return listExcludedMembers(context, viewerId, hiddenMembers, cursor);
}
