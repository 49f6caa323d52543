import type { Message } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { radii, spacing, useTheme } from '../../../theme';
import { Text } from '../../ui';
import { useChatLabels } from '../useChatLabels';

export function DateSeparator({ day }: { day: string }) {
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  return (
    <View style={[styles.dayPill, { backgroundColor: colors.line }]}>
      <Text variant="secondary" role="heading" align="center">
        {formatDay(day)}
      </Text>
    </View>
  );
}

export function UnreadDivider() {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  return (
    <View style={[styles.divider, { backgroundColor: colors.brandWash }]}>
      <Text
        variant="secondaryStrong"
        role="heading"
        color="brand"
        align="center"
      >
        {t('conversation.unreadDivider')}
      </Text>
    </View>
  );
}

export function SystemLine({
  senderName,
  system,
}: Required<Pick<Message, 'senderName' | 'system'>>) {
  const { getSystemText } = useChatLabels();
  return (
    <Text variant="secondary" align="center" style={styles.systemLine}>
      {getSystemText(senderName, system)}
    </Text>
  );
}

const styles = StyleSheet.create({
  dayPill: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  divider: { marginTop: spacing.sm, paddingVertical: spacing.xs },
  systemLine: { paddingHorizontal: spacing.lg },
});
