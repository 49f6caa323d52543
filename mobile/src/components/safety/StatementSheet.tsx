import {
  getTextLengthError,
  type TextLimits,
} from '@homefolk/contract/rules/text';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateResources } from '../../queries';
import { Text } from '../ui';
import { FormSheet, type FormSheetProps } from './FormSheet';
import { LongTextField } from './LongTextField';

interface StatementSheetProps extends Pick<
  FormSheetProps,
  'title' | 'submitLabel' | 'onClose'
> {
  message: string;
  label: string;
  limits: TextLimits;
  sendText: (text: string) => Promise<unknown>;
}

/** A sheet with one required text: an appeal, the answer to it, or the reason for lifting a penalty. */
export function StatementSheet({
  message,
  label,
  limits,
  sendText,
  ...sheetProps
}: StatementSheetProps) {
  const queryClient = useQueryClient();
  const [text, setText] = useState('');

  async function submitText() {
    try {
      await sendText(text);
    } finally {
      // A refusal can mean that someone else has changed the decision.
      invalidateResources(queryClient, ['moderation']);
    }
  }

  return (
    <FormSheet
      {...sheetProps}
      isValid={!getTextLengthError(text, limits)}
      hasTypedText={text !== ''}
      onSubmit={submitText}
    >
      <Text color="inkSoft">{message}</Text>
      <LongTextField
        label={label}
        value={text}
        limits={limits}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
