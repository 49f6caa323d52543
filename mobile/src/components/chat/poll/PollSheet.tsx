import {
  POLL_OPTION_LIMITS,
  POLL_QUESTION_LIMITS,
} from '@homefolk/contract/rules/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsCard, SwitchRow, TextField } from '../../ui';
import { ComposerSheet } from '../composer/ComposerSheet';
import type { QueueMessage } from '../composer/useQueueMessage';
import {
  setOptionField,
  validatePollForm,
  type PollFieldError,
} from './pollForm';

interface PollSheetProps {
  queueMessage: QueueMessage;
  onClose: () => void;
}

export function PollSheet({ queueMessage, onClose }: PollSheetProps) {
  const { t } = useTranslation('chat');
  const [question, setQuestion] = useState('');
  const [optionFields, setOptionFields] = useState(['', '']);
  const [allowsMultiple, setAllowsMultiple] = useState(false);
  const [isAnonymous, setIsAnonymous] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { options, questionError, optionErrors, isValid } = validatePollForm(
    question,
    optionFields,
  );

  function getErrorText(error: PollFieldError | null | undefined, max: number) {
    return isSubmitted && error
      ? t(`fieldErrors.${error}`, { max })
      : undefined;
  }

  async function queuePoll() {
    setIsSubmitted(true);
    return (
      isValid &&
      queueMessage({
        body: question,
        poll: { options, allowsMultiple, isAnonymous },
      })
    );
  }

  return (
    <ComposerSheet
      title={t('poll.create')}
      hasTypedText={question !== '' || options.length > 0}
      onSend={queuePoll}
      onClose={onClose}
    >
      <TextField
        label={t('poll.question')}
        value={question}
        error={getErrorText(questionError, POLL_QUESTION_LIMITS.max)}
        onChangeText={setQuestion}
      />
      {optionFields.map((field, index) => (
        <TextField
          key={index}
          label={t('poll.option', { position: index + 1 })}
          value={field}
          error={getErrorText(optionErrors[index], POLL_OPTION_LIMITS.max)}
          onChangeText={text =>
            setOptionFields(fields => setOptionField(fields, index, text))
          }
        />
      ))}
      <SettingsCard>
        <SwitchRow
          title={t('poll.allowMultiple')}
          isOn={allowsMultiple}
          onChange={setAllowsMultiple}
        />
        <SwitchRow
          title={t('poll.hideVoters')}
          isOn={isAnonymous}
          onChange={setIsAnonymous}
        />
      </SettingsCard>
    </ComposerSheet>
  );
}
