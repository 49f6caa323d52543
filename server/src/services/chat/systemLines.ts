import type { SystemEvent } from '@homefolk/contract/rules/chat';
import type { Context } from '../../context';
import { appendMessages } from './appendMessages';

interface SystemLines {
  channelId: string;
  event: SystemEvent;
  actorId: string;
  /** The members whom the actor added or removed. Each gets a line. */
  subjectIds?: readonly string[];
}

/** A line reaches the current members who may see both its actor and its subject. */
export function writeSystemLines(
  context: Context,
  { channelId, event, actorId, subjectIds }: SystemLines,
): Promise<void> {
  const line = { senderId: actorId, body: '', systemEvent: event };
  return appendMessages(
    context,
    channelId,
    subjectIds?.map(subjectId => ({ ...line, subjectId })) ?? [line],
  );
}
