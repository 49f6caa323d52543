import { shallowEqual } from 'react-redux';
import { useOutboxEntries } from '..';
import type { OutboxEntry } from '../../state/outbox/outboxEntry';
import { messageSender, type UnsentMessage } from './outboxSenders';

/** A message shows the same clock in every status but `failed`. */
function getDisplayedFields(entry?: OutboxEntry) {
  return {
    ...entry,
    status: entry?.status === 'failed' ? 'failed' : 'pending',
  };
}

/** Does not re-render as a message moves between `saving`, `pending` and `sending`. */
export function useUnsentMessages(channelId: string): UnsentMessage[] {
  return useOutboxEntries(messageSender, channelId, (previous, next) =>
    shallowEqual(getDisplayedFields(previous), getDisplayedFields(next)),
  );
}
