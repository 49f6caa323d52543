import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../queries';
import { ButtonPair, type ButtonProps } from '../ui';

interface AnswerButtonsProps {
  size?: ButtonProps['size'];
  isAccepting: boolean;
  isDeclining: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

export function AnswerButtons({
  size,
  isAccepting,
  isDeclining,
  onAccept,
  onDecline,
}: AnswerButtonsProps) {
  const { t } = useTranslation('connections');
  const isDisabled = !useIsOnline() || isAccepting || isDeclining;

  return (
    <ButtonPair
      secondary={{
        label: t('requests.decline'),
        size,
        isDisabled,
        isLoading: isDeclining,
        onPress: onDecline,
      }}
      primary={{
        label: t('requests.accept'),
        size,
        isDisabled,
        isLoading: isAccepting,
        onPress: onAccept,
      }}
    />
  );
}
