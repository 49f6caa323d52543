import type { Report } from '@homefolk/contract';
import type { Context } from '../../../context';
import { sql } from '../../../db/sql';
import { isAddressedTo } from '../../connections/requestQueries';
import { takeDescriptionSnapshot } from './descriptions';
import { takeFeedSnapshot } from './feedSnapshots';
import { takeMessageSnapshot } from './messageSnapshots';
import { ACCESS_QUERIES } from './reporterAccess';
import type { Snapshot, SnapshotItem } from './snapshot';

async function takeRequestSnapshot(
  { db }: Context,
  reporterId: string,
  requestId: string,
): Promise<Snapshot | undefined> {
  const content = await db.queryOptional<SnapshotItem>(sql`
    SELECT from_id AS author_id, note AS text, '{}'::uuid[] AS media_keys, created_at
    FROM connection_requests AS request
    WHERE id = ${requestId} AND ${isAddressedTo(reporterId)}`);
  return content && { content };
}

/** Returns undefined if the target does not exist, or if `reporterId` never had access to it. */
export async function takeSnapshot(
  context: Context,
  reporterId: string,
  { targetType, targetId }: Pick<Report, 'targetType' | 'targetId'>,
): Promise<Snapshot | undefined> {
  if (targetType === 'message') {
    return takeMessageSnapshot(context, reporterId, targetId);
  }
  if (targetType === 'request') {
    return takeRequestSnapshot(context, reporterId, targetId);
  }
  const selectAccess = ACCESS_QUERIES[targetType];
  if (!(await context.db.queryOptional(selectAccess(reporterId, targetId)))) {
    return undefined;
  }
  return targetType === 'user' || targetType === 'group'
    ? takeDescriptionSnapshot(context, { targetType, targetId })
    : takeFeedSnapshot(context, { targetType, targetId });
}
