import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useTheme, type Tone } from '../../../theme';
import { Text } from '../text/Text';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  children?: ReactNode;
}

/** A tinted note within a page or a sheet. */
export function Notice({
  message,
  title,
  tone = 'brand',
  icon = Info,
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      role={tone === 'alert' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="chip" color={foreground}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  content: { flex: 1, gap: spacing.xs },
});
