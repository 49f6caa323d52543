import { MESSAGE_BODY_LIMITS } from '@homefolk/contract/rules/chat';
import { getTextLengthError } from '@homefolk/contract/rules/text';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Reply from 'lucide-react-native/icons/reply';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useSocketEvent } from '../../../queries';
import { useReplyDraft, useTextDraft } from '../../../queries/chat/drafts';
import { useTypingReporter } from '../../../queries/chat/typing';
import { useMediaPicker } from '../../media';
import { IconButton, useSheets } from '../../ui';
import { PollSheet } from '../poll/PollSheet';
import { ComposerField } from '../../shared/ComposerField';
import { ComposerPlate } from '../../shared/ComposerPlate';
import { MediaSheet } from './MediaSheet';
import { useQueueMessage } from './useQueueMessage';

const MAX_ATTACHMENT_COUNT = 6;

interface MessageComposerProps {
  channelId: string;
  onSend: () => void;
}

function MessageComposerContent({ channelId, onSend }: MessageComposerProps) {
  const { t } = useTranslation(['chat', 'common', 'media']);
  const { showSheet } = useSheets();
  const pickMedia = useMediaPicker();
  const queueMessage = useQueueMessage(channelId, onSend);
  const reportTyping = useTypingReporter(channelId);
  const [text, setText, clearText] = useTextDraft(channelId);
  const [replyTo, , clearReplyTo] = useReplyDraft(channelId);
  const inputRef = useRef<TextInput>(null);
  const restoredReplyRef = useRef(replyTo);

  useEffect(() => {
    if (replyTo && replyTo !== restoredReplyRef.current) {
      inputRef.current?.focus();
    }
  }, [replyTo]);

  useSocketEvent('message:deleted', ({ id }) => {
    if (id === replyTo?.id) {
      clearReplyTo();
    }
  });

  function handleTextChange(newText: string) {
    if (newText === '') {
      clearText();
    } else {
      setText(newText);
      reportTyping();
    }
  }

  async function sendText() {
    // Clearing the native field also ends an input method's composition.
    inputRef.current?.clear();
    clearText();
    if (!(await queueMessage({ body: text }))) {
      setText(laterText => text + laterText);
    }
  }

  async function attachMedia() {
    const media = await pickMedia({
      kind: 'mixed',
      maxCount: MAX_ATTACHMENT_COUNT,
    });
    if (media.length > 0) {
      await showSheet(close => (
        <MediaSheet media={media} queueMessage={queueMessage} onClose={close} />
      ));
    }
  }

  function openPollSheet() {
    void showSheet(close => (
      <PollSheet queueMessage={queueMessage} onClose={close} />
    ));
  }

  return (
    <>
      {replyTo && (
        <ComposerPlate
          icon={Reply}
          title={t('composer.replyTo', { name: replyTo.senderName })}
          message={replyTo}
          cancelLabel={t('composer.cancelReply')}
          onCancel={clearReplyTo}
        />
      )}
      <ComposerField
        ref={inputRef}
        label={t('composer.message')}
        limits={MESSAGE_BODY_LIMITS}
        value={text}
        onChangeText={handleTextChange}
        leadingButton={
          <IconButton
            icon={Paperclip}
            label={t('media:picker.title.mixed')}
            color="inkSoft"
            onPress={attachMedia}
          />
        }
        innerButton={
          text === '' && (
            <IconButton
              icon={ChartColumn}
              label={t('poll.create')}
              color="inkSoft"
              onPress={openPollSheet}
            />
          )
        }
        submitButton={
          <IconButton
            icon={SendHorizontal}
            label={t('common:send')}
            variant="primary"
            isDisabled={getTextLengthError(text, MESSAGE_BODY_LIMITS) !== null}
            onPress={sendText}
          />
        }
      />
    </>
  );
}

export const MessageComposer = memo(MessageComposerContent);
