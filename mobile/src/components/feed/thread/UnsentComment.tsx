import { useTranslation } from 'react-i18next';
import {
  commentSender,
  type CommentPayload,
} from '../../../queries/feed/outboxSenders';
import type { OutboxEntry } from '../../../state/outbox/outboxEntry';
import { UnsentStatus } from '../UnsentStatus';
import { useOwnSummary } from '../useOwnSummary';
import { CommentBubble } from './CommentBubble';

export function UnsentComment({
  entry,
}: {
  entry: OutboxEntry<CommentPayload>;
}) {
  const { t } = useTranslation('feed');
  const author = useOwnSummary();
  const { text, replyTarget } = entry.payload;

  return (
    <CommentBubble
      author={author}
      text={text}
      replyLabel={
        replyTarget
          ? t('comment.replyTo', { name: replyTarget.authorName })
          : undefined
      }
      isNested={replyTarget !== null}
    >
      <UnsentStatus sender={commentSender} entry={entry} />
    </CommentBubble>
  );
}
