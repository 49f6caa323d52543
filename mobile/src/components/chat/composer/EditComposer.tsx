import type { Message } from '@homefolk/contract';
import {
  MESSAGE_BODY_LIMITS,
  MESSAGE_CAPTION_LIMITS,
} from '@homefolk/contract/rules/chat';
import { getTextLengthError } from '@homefolk/contract/rules/text';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useEditDraft } from '../../../queries/chat/drafts';
import { useMessageMutation } from '../../../queries/chat/messages';
import { IconButton, useToast } from '../../ui';
import { ComposerField } from '../../shared/ComposerField';
import { ComposerPlate } from '../../shared/ComposerPlate';

interface EditComposerProps {
  message: Message;
  onClose: () => void;
}

/** Keeps its own draft, so the conversation's draft is still there after the edit. */
export function EditComposer({ message, onClose }: EditComposerProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { showError } = useToast();
  const [text, setText, clearText] = useEditDraft(message);
  const edit = useMessageMutation('PATCH /messages/:id', showError);
  const limits = message.mediaRef
    ? MESSAGE_CAPTION_LIMITS
    : MESSAGE_BODY_LIMITS;

  function closeEditor() {
    clearText();
    onClose();
  }

  function saveEdit() {
    edit.mutate(
      { params: { id: message.id }, body: { body: text } },
      { onSuccess: closeEditor },
    );
  }

  return (
    <>
      <ComposerPlate
        icon={Pencil}
        title={t('composer.editing')}
        message={message}
        cancelLabel={t('common:cancel')}
        onCancel={closeEditor}
      />
      <ComposerField
        autoFocus
        label={t('composer.message')}
        limits={limits}
        value={text}
        onChangeText={setText}
        submitButton={
          <IconButton
            icon={Check}
            label={t('common:save')}
            variant="primary"
            isDisabled={
              edit.isPending || getTextLengthError(text, limits) !== null
            }
            onPress={saveEdit}
          />
        }
      />
    </>
  );
}
