import { COMMENT_TEXT_LIMITS } from '@homefolk/contract/rules/feed';
import {
  getTextLengthError,
  normalizeText,
} from '@homefolk/contract/rules/text';
import Reply from 'lucide-react-native/icons/reply';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useOutbox } from '../../../queries';
import {
  commentSender,
  type ReplyTarget,
} from '../../../queries/feed/outboxSenders';
import { useDraft } from '../../../state/useDraft';
import { ComposerField } from '../../shared/ComposerField';
import { ComposerPlate } from '../../shared/ComposerPlate';
import { IconButton, useToast } from '../../ui';

interface CommentComposerProps {
  inputRef: RefObject<TextInput | null>;
  postId: string;
  replyTarget: ReplyTarget | null;
  onCancelReply: () => void;
  onSent: (clientId: string) => void;
}

function toQuote({ text }: ReplyTarget) {
  return { type: 'text', body: text } as const;
}

export function CommentComposer({
  inputRef,
  postId,
  replyTarget,
  onCancelReply,
  onSent,
}: CommentComposerProps) {
  const { t } = useTranslation(['feed', 'common']);
  const { showError } = useToast();
  const { enqueue } = useOutbox(commentSender);
  const [text, setText, clearText] = useDraft(`comment:${postId}`, '');

  async function sendComment() {
    inputRef.current?.clear();
    clearText();
    try {
      const payload = { postId, text: normalizeText(text), replyTarget };
      onSent(await enqueue({ queueKey: postId, payload }));
    } catch (error) {
      setText(text);
      showError(error);
    }
  }

  return (
    <>
      {replyTarget && (
        <ComposerPlate
          icon={Reply}
          title={t('comment.replyTo', { name: replyTarget.authorName })}
          message={toQuote(replyTarget)}
          cancelLabel={t('comment.cancelReply')}
          onCancel={onCancelReply}
        />
      )}
      <ComposerField
        ref={inputRef}
        label={t('comment.write')}
        limits={COMMENT_TEXT_LIMITS}
        value={text}
        onChangeText={setText}
        submitButton={
          <IconButton
            icon={SendHorizontal}
            label={t('common:send')}
            variant="primary"
            isDisabled={getTextLengthError(text, COMMENT_TEXT_LIMITS) !== null}
            onPress={sendComment}
          />
        }
      />
    </>
  );
}
