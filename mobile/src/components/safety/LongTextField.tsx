import {
  getTextLengthError,
  type TextLimits,
} from '@homefolk/contract/rules/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../ui';

interface LongTextFieldProps {
  label: string;
  value: string;
  limits: TextLimits;
  onChangeText: (text: string) => void;
}

export function LongTextField({ limits, ...props }: LongTextFieldProps) {
  const { t } = useTranslation('safety');
  const isTooLong = getTextLengthError(props.value, limits) === 'too_long';
  return (
    <TextField
      {...props}
      multiline
      maxCharacters={limits.max}
      error={isTooLong ? t('tooLong', { max: limits.max }) : null}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 92 } });
