import type { TextDirection } from '@homefolk/contract/rules/text';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { LOCALE_DETAILS, useDirection, useLocale } from '../../../i18n';
import {
  getTextStyle,
  MAX_TEXT_SCALE,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../../theme';
import { getTextAlign, type TextAlignment } from './textAlignment';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextAlignment;
  /** The direction of the paragraph. Defaults to the layout direction. */
  direction?: TextDirection;
}

export function Text({
  variant = 'body',
  color,
  align = 'start',
  direction,
  style,
  ...props
}: TextProps) {
  const { colors, fonts } = useTheme();
  const { hasCapitals } = LOCALE_DETAILS[useLocale()];
  const layoutDirection = useDirection();
  const writingDirection = direction ?? layoutDirection;
  const definition = TEXT_VARIANTS[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={definition.maxScale ?? MAX_TEXT_SCALE}
      {...props}
      style={[
        getTextStyle(variant, fonts, hasCapitals),
        {
          color: colors[color ?? definition.color ?? 'ink'],
          textAlign: getTextAlign(align, writingDirection, layoutDirection),
          writingDirection,
        },
        style,
      ]}
    />
  );
}
