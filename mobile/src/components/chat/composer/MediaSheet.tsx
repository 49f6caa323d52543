import { MESSAGE_CAPTION_LIMITS } from '@homefolk/contract/rules/chat';
import { getTextLengthError } from '@homefolk/contract/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalMedia } from '../../../device';
import { MediaGrid } from '../../media';
import { TextField } from '../../ui';
import { ComposerSheet } from './ComposerSheet';
import type { QueueMessage } from './useQueueMessage';

interface MediaSheetProps {
  media: LocalMedia[];
  queueMessage: QueueMessage;
  onClose: () => void;
}

/** Shows the chosen photos and videos before they are sent, and takes a caption. */
export function MediaSheet({ media, queueMessage, onClose }: MediaSheetProps) {
  const { t } = useTranslation('chat');
  const [caption, setCaption] = useState('');
  const isValid = getTextLengthError(caption, MESSAGE_CAPTION_LIMITS) === null;

  return (
    <ComposerSheet
      title={t('composer.preview')}
      hasTypedText={caption !== ''}
      onSend={async () => isValid && queueMessage({ body: caption, media })}
      onClose={onClose}
    >
      <MediaGrid items={media} style={styles.preview} />
      <TextField
        label={t('composer.caption')}
        value={caption}
        error={
          isValid
            ? undefined
            : t('fieldErrors.too_long', { max: MESSAGE_CAPTION_LIMITS.max })
        }
        onChangeText={setCaption}
      />
    </ComposerSheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: 220 },
});
