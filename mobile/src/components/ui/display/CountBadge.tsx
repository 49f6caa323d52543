import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../../i18n';
import { radii, useTheme } from '../../../theme';
import { Text } from '../text/Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, isMuted, style }: CountBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();

  if (count <= 0) {
    return null;
  }
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isMuted ? colors.inkSoft : colors.brand },
        style,
      ]}
    >
      <Text variant="count" color="onBrand" align="center" numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT
          ? t('countOverflow', { max: MAX_DISPLAYED_COUNT })
          : formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
