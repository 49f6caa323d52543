import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorMessage } from '../../i18n';
import {
  Button,
  Notice,
  Sheet,
  useSheetDiscardGuard,
  type ButtonVariant,
} from '../ui';

export interface FormSheetProps {
  title: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  isValid: boolean;
  hasTypedText: boolean;
  /** The sheet closes once this resolves, and shows the error if it rejects. */
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  submitLabel,
  submitVariant,
  isValid,
  hasTypedText,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const getErrorMessage = useErrorMessage();
  const submission = useMutation({ mutationFn: onSubmit, onSuccess: onClose });
  const requestClose = useSheetDiscardGuard(hasTypedText);

  return (
    <Sheet
      title={title}
      onRequestClose={requestClose}
      footer={
        <>
          {submission.isError && (
            <Notice tone="alert" message={getErrorMessage(submission.error)} />
          )}
          <Button
            label={submitLabel}
            variant={submitVariant}
            isDisabled={!isValid}
            isLoading={submission.isPending}
            onPress={submission.mutate}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
