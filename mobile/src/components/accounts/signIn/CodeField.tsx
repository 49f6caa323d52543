import { CODE_LENGTH, extractDigits } from '@homefolk/contract/rules/signIn';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../../../i18n';
import { radii, spacing, useTheme } from '../../../theme';
import { BareTextInput, Text } from '../../ui';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One input lies over the digit cells, so that autofill, paste and screen readers see a single field. */
export function CodeField({ code, hasError, onChange }: CodeFieldProps) {
  const { t } = useTranslation('accounts');
  const { colors } = useTheme();
  const isRightToLeft = useDirection() === 'rtl';

  function getBorderColor(index: number) {
    if (hasError) {
      return colors.alert;
    }
    return index === code.length ? colors.brand : colors.line;
  }

  return (
    <View>
      <View
        aria-hidden
        style={[styles.cells, isRightToLeft && styles.reversed]}
      >
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {
                backgroundColor: colors.card,
                borderColor: getBorderColor(index),
              },
            ]}
          >
            <Text variant="title" align="center">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <BareTextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={text =>
          onChange(extractDigits(text).slice(0, CODE_LENGTH))
        }
        direction="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // `caretHidden` would also disable Android's Paste menu.
        cursorColor={colors.transparent}
        selectionColor={colors.transparent}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          { color: colors.transparent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  // Numbers read left to right in every script.
  reversed: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 2,
    borderRadius: radii.field,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, fontSize: 1 },
});
