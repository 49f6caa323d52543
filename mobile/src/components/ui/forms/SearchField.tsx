import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, sizes, spacing, useTheme } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { useSurface } from '../layout/surface';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';

interface SearchFieldProps extends Omit<BareTextInputProps, 'style'> {
  /** The placeholder and the accessible name. */
  label: string;
  containerStyle?: StyleProp<ViewStyle>;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  containerStyle,
  ...props
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surfaceStyle =
    useSurface() === 'card'
      ? [
          styles.outlined,
          { backgroundColor: colors.canvas, borderColor: colors.line },
        ]
      : [
          styles.raised,
          { backgroundColor: colors.card, borderColor: colors.line },
        ];

  return (
    <View style={[styles.field, surfaceStyle, containerStyle]}>
      <Icon icon={Search} color="inkSoft" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('clearSearch')}
          color="inkSoft"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.button,
  },
  raised: { borderWidth: StyleSheet.hairlineWidth, boxShadow: shadows.card },
  outlined: { borderWidth: 1 },
  input: { flex: 1, minHeight: sizes.search, paddingHorizontal: spacing.md },
});
