import type {
  Checkpoint,
  Message,
  MessageChanges,
  MessagePage,
} from '../api/chat';

function getSeqRange({ items, hasOlder, hasNewer }: MessagePage) {
  return {
    minSeq: hasOlder ? (items[0]?.seq ?? Infinity) : 0,
    maxSeq: hasNewer ? (items[items.length - 1]?.seq ?? 0) : Infinity,
  };
}

/** Returns `items` itself if nothing in `incoming` is newer, and keeps unchanged messages' identity. */
function keepLatestVersions(items: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(items.map(message => [message.id, message]));
  let hasChanged = false;
  for (const message of incoming) {
    if (message.version > (messagesById.get(message.id)?.version ?? 0)) {
      messagesById.set(message.id, message);
      hasChanged = true;
    }
  }
  return hasChanged
    ? [...messagesById.values()].sort((first, second) => first.seq - second.seq)
    : items;
}

function getEarlierCheckpoint(
  first: Checkpoint,
  second: Checkpoint,
): Checkpoint {
  return first.counter <= second.counter ? first : second;
}

/**
 * Merges the payloads of `message:new`, `message:updated` and `message:deleted` into `loaded`.
 * Order and repetition do not matter. A message outside the loaded range is left for paging.
 */
export function mergeMessages(
  loaded: MessagePage,
  messages: Message[],
): MessagePage {
  const { minSeq, maxSeq } = getSeqRange(loaded);
  const items = keepLatestVersions(
    loaded.items,
    messages.filter(({ seq }) => seq >= minSeq && seq <= maxSeq),
  );
  return items === loaded.items ? loaded : { ...loaded, items };
}

/** Merges a catch-up result. Returns null if it is incomplete, and `loaded` must be fetched again. */
export function mergeChanges(
  loaded: MessagePage,
  changes: MessageChanges,
): MessagePage | null {
  return changes.isComplete
    ? {
        ...mergeMessages(loaded, changes.items),
        checkpoint: changes.checkpoint,
      }
    : null;
}

/**
 * Extends `loaded` with the page before or after it. Live events that arrived while `page` was in
 * flight were outside the loaded range, so the caller merges them again or catches up.
 */
export function mergeAdjacentPage(
  loaded: MessagePage,
  page: MessagePage,
  direction: 'older' | 'newer',
): MessagePage {
  return {
    items: keepLatestVersions(loaded.items, page.items),
    hasOlder: direction === 'older' ? page.hasOlder : loaded.hasOlder,
    hasNewer: direction === 'newer' ? page.hasNewer : loaded.hasNewer,
    checkpoint: getEarlierCheckpoint(loaded.checkpoint, page.checkpoint),
  };
}
