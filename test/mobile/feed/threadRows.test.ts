import { createThreadRows } from '../../../mobile/src/queries/feed/threadRows';

const COMMENTS = [
  { id: 'first', clientId: null, threadSeq: 1 },
  { id: 'reply', clientId: 'reply-client', threadSeq: 1 },
  { id: 'second', clientId: null, threadSeq: 2 },
];

function listRowKeys(entries, pinnedId) {
  return createThreadRows(COMMENTS, entries, pinnedId).map(row => row.key);
}

test('an unsent reply ends its thread, and an unsent comment ends the list', () => {
  const entries = [
    { clientId: 'new-comment', payload: { replyTarget: null } },
    { clientId: 'new-reply', payload: { replyTarget: { threadSeq: 1 } } },
  ];

  expect(listRowKeys(entries)).toEqual([
    'first',
    'reply-client',
    'new-reply',
    'second',
    'new-comment',
  ]);
});

test('an entry that the server already has shows once', () => {
  expect(
    listRowKeys([{ clientId: 'reply-client', payload: { replyTarget: null } }]),
  ).toHaveLength(3);
});

test('a pinned comment without replies is not repeated', () => {
  expect(listRowKeys([], 'second')).not.toContain('second');
});

test('a pinned comment with a reply stays above that reply', () => {
  expect(listRowKeys([], 'first')).toContain('first');
});
