import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { useSurface } from '../layout/surface';
import { Text } from '../text/Text';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { CharacterCounter } from './CharacterCounter';

export interface TextFieldProps extends BareTextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Shows a grapheme counter. Longer text is flagged and never cut off. */
  maxCharacters?: number;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  maxCharacters,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const backgroundColor = useSurface() === 'card' ? colors.canvas : colors.card;
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.brand : colors.line;
  const note = error || hint;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      <BareTextInput
        aria-label={label}
        accessibilityHint={note}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor, borderColor: error ? colors.alert : focusColor },
          style,
        ]}
      />
      {note || maxCharacters ? (
        <View style={styles.notes}>
          <Text
            variant="secondary"
            color={error ? 'alert' : 'inkSoft'}
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            style={styles.note}
          >
            {note}
          </Text>
          {maxCharacters ? (
            <CharacterCounter text={props.value} max={maxCharacters} />
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  multiline: {
    minHeight: 128,
    maxHeight: 240,
    lineHeight: 22,
    verticalAlign: 'top',
  },
  notes: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  note: { flex: 1 },
});
