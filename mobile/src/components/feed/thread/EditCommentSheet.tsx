import type { PostComment } from '@homefolk/contract';
import { COMMENT_TEXT_LIMITS } from '@homefolk/contract/rules/feed';
import { getTextLengthError } from '@homefolk/contract/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../i18n';
import { useUpdateComment } from '../../../queries/feed/useComments';
import { Button, Sheet, TextField, useSheetDiscardGuard } from '../../ui';

interface EditCommentSheetProps {
  comment: PostComment;
  onClose: () => void;
}

export function EditCommentSheet({ comment, onClose }: EditCommentSheetProps) {
  const { t } = useTranslation(['feed', 'common']);
  const getErrorMessage = useErrorMessage();
  const updateComment = useUpdateComment();
  const [text, setText] = useState(comment.text);
  const requestClose = useSheetDiscardGuard(text !== comment.text);

  function saveComment() {
    updateComment.mutate(
      { params: { id: comment.id }, body: { text } },
      { onSuccess: () => onClose() },
    );
  }

  return (
    <Sheet
      title={t('comment.edit')}
      onRequestClose={requestClose}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={getTextLengthError(text, COMMENT_TEXT_LIMITS) !== null}
          isLoading={updateComment.isPending}
          onPress={saveComment}
        />
      }
    >
      <TextField
        label={t('comment.edit')}
        isLabelHidden
        multiline
        autoFocus
        value={text}
        maxCharacters={COMMENT_TEXT_LIMITS.max}
        error={updateComment.error && getErrorMessage(updateComment.error)}
        onChangeText={setText}
      />
    </Sheet>
  );
}
