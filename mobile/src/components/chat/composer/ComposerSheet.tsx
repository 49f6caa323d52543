import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, useSheetDiscardGuard } from '../../ui';

interface ComposerSheetProps {
  title: string;
  hasTypedText: boolean;
  /** Resolves to true if the message was queued, which closes the sheet. */
  onSend: () => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a Send button, which asks before typed text is lost. */
export function ComposerSheet({
  title,
  hasTypedText,
  onSend,
  onClose,
  children,
}: ComposerSheetProps) {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const requestClose = useSheetDiscardGuard(hasTypedText);

  async function handleSend() {
    setIsSending(true);
    if (await onSend()) {
      onClose();
    } else {
      setIsSending(false);
    }
  }

  return (
    <Sheet
      title={title}
      onRequestClose={requestClose}
      footer={
        <Button
          label={t('send')}
          icon={SendHorizontal}
          isLoading={isSending}
          onPress={handleSend}
        />
      }
    >
      {children}
    </Sheet>
  );
}
