import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../queries';
import { Button, Row, type ButtonProps } from '../ui';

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
  const sharedProps = { size, isDisabled, style: styles.button };

  return (
    <Row canWrap>
      <Button
        {...sharedProps}
        label={t('requests.decline')}
        variant="secondary"
        isLoading={isDeclining}
        onPress={onDecline}
      />
      <Button
        {...sharedProps}
        label={t('requests.accept')}
        isLoading={isAccepting}
        onPress={onAccept}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
