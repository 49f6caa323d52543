import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';
import { useSheetLayer } from './SheetProvider';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: ConfirmOptions & { onConfirm: () => void }) {
  const { t } = useTranslation();
  const { close } = useSheetLayer();

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={close}
          />
        </>
      }
    >
      {message ? <Text color="inkSoft">{message}</Text> : null}
    </Sheet>
  );
}
