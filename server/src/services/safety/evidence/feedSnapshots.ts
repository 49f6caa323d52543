import type { Context } from '../../../context';
import {
  findCommentEvidence,
  findPostEvidence,
  type FeedItem,
} from '../../feed/evidence';
import type { Snapshot, SnapshotItem } from './snapshot';

const CONTEXT_COMMENT_COUNT = 5;

export interface FeedTarget {
  targetType: 'post' | 'comment';
  targetId: string;
}

function toSnapshotItem(item: FeedItem): SnapshotItem {
  return { ...item, isDeleted: item.status !== 'visible' };
}

export async function takeFeedSnapshot(
  context: Context,
  { targetType, targetId }: FeedTarget,
): Promise<Snapshot | undefined> {
  const findEvidence =
    targetType === 'post' ? findPostEvidence : findCommentEvidence;
  const evidence = await findEvidence(context, targetId, CONTEXT_COMMENT_COUNT);
  return (
    evidence && {
      content: toSnapshotItem(evidence.item),
      revisions: evidence.revisions.map(revision => ({
        ...revision,
        authorId: evidence.item.authorId,
        createdAt: revision.replacedAt,
      })),
      before: evidence.itemsBefore.map(toSnapshotItem),
      after: evidence.itemsAfter.map(toSnapshotItem),
    }
  );
}
