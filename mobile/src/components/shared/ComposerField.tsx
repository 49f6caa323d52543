import {
  getTextLengthError,
  type TextLimits,
} from '@homefolk/contract/rules/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import {
  BareTextInput,
  CharacterCounter,
  Row,
  Text,
  type BareTextInputProps,
} from '../ui';

/** The counter appears at this fraction of the limit. */
const COUNTER_THRESHOLD = 0.9;
/** Far above the limit of a message. It bounds the stored draft. */
const MAX_DRAFT_LENGTH = 100_000;

interface ComposerFieldProps extends Pick<
  BareTextInputProps,
  'ref' | 'value' | 'autoFocus' | 'onChangeText'
> {
  /** The placeholder and the accessible name. */
  label: string;
  limits: TextLimits;
  leadingButton?: ReactNode;
  /** Sits inside the field, at its end. */
  innerButton?: ReactNode;
  submitButton: ReactNode;
}

export function ComposerField({
  label,
  limits,
  leadingButton,
  innerButton,
  submitButton,
  ...input
}: ComposerFieldProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { max } = limits;

  return (
    <>
      {input.value.length >= max * COUNTER_THRESHOLD && (
        <Row style={styles.notes}>
          {getTextLengthError(input.value, limits) === 'too_long' && (
            <Text
              role="alert"
              variant="secondary"
              color="alert"
              style={styles.error}
            >
              {t('fieldErrors.too_long', { max })}
            </Text>
          )}
          <CharacterCounter text={input.value} max={max} />
        </Row>
      )}
      <View style={styles.controls}>
        {leadingButton}
        <View
          style={[
            styles.field,
            { backgroundColor: colors.canvas, borderColor: colors.line },
          ]}
        >
          <BareTextInput
            {...input}
            multiline
            aria-label={label}
            placeholder={label}
            maxLength={MAX_DRAFT_LENGTH}
            style={styles.input}
          />
          {innerButton}
        </View>
        {submitButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  error: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingEnd: spacing.xs,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginStart: spacing.xs,
    marginEnd: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
