import type { NotificationItem } from '@homefolk/contract';
import { getNotificationSentence } from '@homefolk/contract/rules/notifications';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { radii, spacing, useTheme } from '../../theme';
import { Card, MemberText, Text } from '../ui';
import { NotificationPicture } from './NotificationPicture';
import { useOpenNotification } from './useOpenNotification';

export const NotificationCard = memo(
  ({ notification }: { notification: NotificationItem }) => {
    const { t } = useTranslation(['notificationText', 'notifications']);
    const { colors } = useTheme();
    const { formatRelativeTime } = useFormatters();
    const openNotification = useOpenNotification();
    const { key, values } = getNotificationSentence(
      notification,
      t('unnamedGroup'),
    );
    const { read, excerpt, createdAt } = notification;

    return (
      <Card style={styles.card} onPress={() => openNotification(notification)}>
        <NotificationPicture notification={notification} />
        <View style={styles.lines}>
          <Text variant={read ? 'body' : 'bodyStrong'}>
            {t(`events.${key}`, values)}
          </Text>
          {excerpt !== null && (
            <MemberText variant="secondary" align="start" numberOfLines={1}>
              {excerpt}
            </MemberText>
          )}
          <Text variant="secondary" color={read ? 'inkSoft' : 'brand'}>
            {formatRelativeTime(createdAt)}
          </Text>
        </View>
        {!read && (
          <View
            role="img"
            aria-label={t('notifications:unread')}
            style={[styles.unreadMark, { backgroundColor: colors.brand }]}
          />
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xxs, paddingStart: spacing.xs },
  unreadMark: { width: 10, height: 10, borderRadius: radii.pill },
});
