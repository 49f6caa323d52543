import {
  getTextDirection,
  type TextDirection,
} from '@homefolk/contract/rules/text';
import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useDirection } from '../../../i18n';
import { MAX_TEXT_SCALE, useTheme } from '../../../theme';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  /** Fixes the direction, for a phone number or a code. By default it follows `value`. */
  direction?: TextDirection;
}

/** A themed TextInput without a frame. Its container shows the focus. */
export function BareTextInput({
  direction,
  style,
  ...props
}: BareTextInputProps) {
  const { colors, fonts, scheme } = useTheme();
  const layoutDirection = useDirection();
  const writingDirection =
    direction ?? getTextDirection(props.value) ?? layoutDirection;

  return (
    <TextInput
      placeholderTextColor={colors.inkSoft}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[
        styles.input,
        styles[writingDirection],
        { color: colors.ink, fontFamily: fonts.body },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: 16,
    fontWeight: '500',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike Text, TextInput aligns by physical side.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
