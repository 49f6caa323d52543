import { createThreadRows } from '../../../mobile/src/queries/feed/threadRows';

const COMMENTS = [
  { id: 'first', clientId: null, threadSeq: 1, seq: 1 },
  { id: 'reply', clientId: 'reply-client', threadSeq: 1, seq: 3 },
  { id: 'second', clientId: null, threadSeq: 2, seq: 2 },
];

function listRowKeys(entries, helpfulComment = null) {
  return createThreadRows(COMMENTS, entries, helpfulComment).map(
    row => row.key,
  );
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

test('a helpful comment comes first, with its replies', () => {
  const entries = [
    { clientId: 'thanks', payload: { replyTarget: { threadSeq: 2 } } },
  ];

  expect(listRowKeys(entries, COMMENTS[2])).toEqual([
    'second',
    'thanks',
    'first',
    'reply-client',
  ]);
});

test('a helpful reply comes first, without its thread', () => {
  expect(listRowKeys([], COMMENTS[1])).toEqual([
    'reply-client',
    'first',
    'second',
  ]);
});
