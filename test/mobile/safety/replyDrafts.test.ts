import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import {
  useReplyDraft,
  useTextDraft,
} from '../../../mobile/src/queries/chat/drafts';
import { useCommentReplyDraft } from '../../../mobile/src/queries/feed/drafts';
import { useBlockMember } from '../../../mobile/src/queries/safety/exclusions';
import { buildMessage, CHANNEL_ID, PEER } from '../chat/chatData';
import { renderHookWithProviders } from '../support/renderWithProviders';
import { createSignedInPhone } from '../support/testPhone';

const POST_ID = randomUUID();
const QUOTE = buildMessage(1);
const REPLY_TARGET = {
  id: randomUUID(),
  threadSeq: 1,
  authorId: PEER.id,
  authorName: PEER.firstName,
  text: 'Come by car',
};

const useMessageText = () => useTextDraft(CHANNEL_ID);
const useMessageQuote = () => useReplyDraft(CHANNEL_ID);
const useCommentQuote = () => useCommentReplyDraft(POST_ID);

async function readDraftAfterBlock(useTestedDraft, value, userId: string) {
  const phone = await createSignedInPhone();
  phone.api.handleRoute('PUT /blocks/:userId', () => undefined);
  const { result } = await renderHookWithProviders(() => {
    const [draft, setDraft] = useTestedDraft();
    return { draft, setDraft, block: useBlockMember() };
  }, phone);
  await act(async () => result.current.setDraft(value));
  await act(() => result.current.block.mutateAsync({ params: { userId } }));
  return result.current.draft;
}

describe('a reply to a message', () => {
  test('loses its quote when the sender is blocked', async () => {
    expect(
      await readDraftAfterBlock(useMessageQuote, QUOTE, PEER.id),
    ).toBeUndefined();
  });

  test('keeps its typed text when the sender is blocked', async () => {
    expect(await readDraftAfterBlock(useMessageText, 'No', PEER.id)).toBe('No');
  });

  test('keeps its quote when another member is blocked', async () => {
    expect(
      await readDraftAfterBlock(useMessageQuote, QUOTE, randomUUID()),
    ).toEqual(QUOTE);
  });
});

describe('a reply to a comment', () => {
  test('loses its quote when the author is blocked', async () => {
    expect(
      await readDraftAfterBlock(useCommentQuote, REPLY_TARGET, PEER.id),
    ).toBeNull();
  });

  test('keeps its quote when another member is blocked', async () => {
    expect(
      await readDraftAfterBlock(useCommentQuote, REPLY_TARGET, randomUUID()),
    ).toEqual(REPLY_TARGET);
  });

  test('loses a quote that was stored without an authorId', async () => {
    const target = { ...REPLY_TARGET, authorId: undefined };

    expect(
      await readDraftAfterBlock(useCommentQuote, target, PEER.id),
    ).toBeNull();
  });
});
