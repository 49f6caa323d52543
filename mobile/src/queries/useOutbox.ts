import { useMemo } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import type { OutboxEntry, OutboxInput } from '../state/outbox/outboxEntry';
import { selectOutboxEntries } from '../state/outbox/outboxSlice';
import { useAppSelector } from '../state/store';
import type { OutboxSender } from './outboxSender';

/** Returns the outbox's actions for `sender`. It does not re-render when entries change. */
export function useOutbox<Payload>(sender: OutboxSender<Payload>) {
  const { outbox } = useRuntime();
  return useMemo(
    () => ({
      enqueue: (input: OutboxInput<Payload>) =>
        outbox.enqueue(sender.kind, input),
      retry: outbox.retry,
      discard: outbox.discard,
    }),
    [outbox, sender.kind],
  );
}

/**
 * Returns the unsent entries of `sender`, oldest first, from one queue if `queueKey` is given. A
 * change to an entry is ignored if `areEntriesEqual` holds for its two versions.
 */
export function useOutboxEntries<Payload>(
  sender: OutboxSender<Payload>,
  queueKey?: string,
  areEntriesEqual: (
    previous: OutboxEntry,
    next?: OutboxEntry,
  ) => boolean = Object.is,
): OutboxEntry<Payload>[] {
  const isMatch = (entry: OutboxEntry): entry is OutboxEntry<Payload> =>
    entry.kind === sender.kind &&
    (queueKey === undefined || entry.queueKey === queueKey);
  return useAppSelector(
    state => selectOutboxEntries(state).filter(isMatch),
    (previous, next) =>
      previous.length === next.length &&
      previous.every((entry, index) => areEntriesEqual(entry, next[index])),
  );
}
