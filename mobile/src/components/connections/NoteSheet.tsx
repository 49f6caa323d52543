import { REQUEST_NOTE_LIMITS } from '@homefolk/contract/rules/requests';
import { getTextLengthError } from '@homefolk/contract/rules/text';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n';
import { invalidateResources, useIsOnline, useMe } from '../../queries';
import {
  REQUEST_RESOURCES,
  useRequestAllowance,
} from '../../queries/connections/requests';
import { isApiError } from '../../services/apiError';
import { useDraft } from '../../state/useDraft';
import { Button, Notice, Sheet, TextField } from '../ui';
import type { RequestCap } from './useRequestCap';

const REQUEST_CAPS: RequestCap[] = ['daily_cap', 'pending_cap'];

export interface NoteSheetCallbacks {
  onClose: () => void;
  onCapReached: (cap: RequestCap) => void;
}

interface NoteSheetProps extends NoteSheetCallbacks {
  /** The member or group that is asked. An unsent note is kept under this id. */
  targetId: string;
  title: string;
  submitLabel: string;
  sendNote: (note: string) => Promise<void>;
  children: ReactNode;
}

function useAllowanceHint(): string | undefined {
  const { t } = useTranslation('connections');
  const { isPremium } = useMe();
  const { data } = useRequestAllowance();
  return data && !isPremium
    ? t('note.allowance', {
        remaining: data.remainingToday,
        limit: data.dailyLimit,
      })
    : undefined;
}

/** The form that an introduction and a request to join a group share. */
export function NoteSheet({
  targetId,
  title,
  submitLabel,
  sendNote,
  onClose,
  onCapReached,
  children,
}: NoteSheetProps) {
  const { t } = useTranslation('connections');
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const allowanceHint = useAllowanceHint();
  const [note, setNote, clearNote] = useDraft(`requestNote:${targetId}`, '');
  const lengthError = getTextLengthError(note, REQUEST_NOTE_LIMITS);
  const { min, max } = REQUEST_NOTE_LIMITS;

  const submission = useMutation({
    mutationFn: () => sendNote(note),
    onSuccess() {
      onClose();
      clearNote();
    },
    onError(error) {
      const cap = REQUEST_CAPS.find(code => isApiError(error, code));
      if (cap) {
        onClose();
        onCapReached(cap);
      }
    },
    onSettled: () => invalidateResources(queryClient, REQUEST_RESOURCES),
  });

  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={submitLabel}
          icon={SendHorizontal}
          isDisabled={lengthError !== null || !isOnline}
          isLoading={submission.isPending}
          onPress={submission.mutate}
        />
      }
    >
      {children}
      <TextField
        label={t('note.label')}
        isLabelHidden
        multiline
        placeholder={t('note.placeholder')}
        value={note}
        onChangeText={setNote}
        maxCharacters={max}
        hint={
          note && lengthError === 'too_short'
            ? t('note.tooShort', { min })
            : allowanceHint
        }
        error={lengthError === 'too_long' ? t('tooLong', { max }) : null}
      />
      {!isOnline && <Notice tone="gold" message={t('note.offline')} />}
      {isOnline && submission.isError && (
        <Notice tone="alert" message={getErrorMessage(submission.error)} />
      )}
    </Sheet>
  );
}
