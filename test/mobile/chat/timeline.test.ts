import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createTimelineRows } from '../../../mobile/src/components/chat/conversation/timelineRows';
import { fitsOfflineCache } from '../../../mobile/src/queries/offlineCache';
import type { UnsentMessage } from '../../../mobile/src/queries/chat/outboxSenders';
import { trimTimeline } from '../../../mobile/src/queries/chat/timeline';
import { buildMessage, buildTimeline, CHANNEL_ID } from './chatData';

const viewerId = randomUUID();
const sources = { viewerId, unsentMessages: [], unreadRange: null };

const unsentMessage: UnsentMessage = {
  clientId: randomUUID(),
  kind: 'message',
  queueKey: CHANNEL_ID,
  sequence: 1,
  createdAt: '2026-03-14T12:00:00.000Z',
  payload: { body: 'Hello' },
  media: [],
  uploadedMedia: [],
  uploadProgress: 0,
  status: 'sending',
  errorCode: null,
};

describe('createTimelineRows', () => {
  test('shows a message once when it is both stored and still in the outbox', () => {
    const stored = buildMessage(1, {
      senderId: viewerId,
      clientId: unsentMessage.clientId,
    });

    const rows = createTimelineRows({
      ...sources,
      timeline: buildTimeline([stored]),
      unsentMessages: [unsentMessage],
    });

    expect(rows.map(row => row.item)).toEqual([stored]);
  });

  test('omits unsent messages while newer messages are not loaded', () => {
    const timeline = buildTimeline([buildMessage(1)], { hasNewer: true });

    const rows = createTimelineRows({
      ...sources,
      timeline,
      unsentMessages: [unsentMessage],
    });

    expect(rows).toHaveLength(1);
  });

  test("puts the divider before the first unread message that is not the viewer's", () => {
    const timeline = buildTimeline([
      buildMessage(1),
      buildMessage(2, { senderId: viewerId }),
      buildMessage(3),
      buildMessage(4),
    ]);

    const rows = createTimelineRows({
      ...sources,
      timeline,
      unreadRange: { readSeq: 1, lastSeq: 4 },
    });

    expect(rows.map(row => row.isFirstUnread)).toEqual([
      false,
      false,
      true,
      false,
    ]);
  });

  test('marks the first message of each day', () => {
    const timeline = buildTimeline([
      buildMessage(1),
      buildMessage(2),
      buildMessage(3, { sentAt: '2026-03-15T12:00:00.000Z' }),
    ]);

    const rows = createTimelineRows({ ...sources, timeline });

    expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
  });
});

test('trimTimeline keeps a suffix that fits the offline cache, and records that older messages exist', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 300 }),
      fc.integer({ min: 1, max: 64_000 }),
      (messageCount, bodyLength) => {
        const body = 'a'.repeat(bodyLength);
        const items = Array.from({ length: messageCount }, (_, index) =>
          buildMessage(index + 1, { body }),
        );

        const trimmed = trimTimeline(buildTimeline(items));

        expect(fitsOfflineCache(trimmed)).toBe(true);
        expect(trimmed.items).toEqual(items.slice(-trimmed.items.length));
        expect(trimmed.hasOlder).toBe(trimmed.items.length < messageCount);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
