import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { Row, Text, Touchable } from '../../ui';
import { DeliveryMark, type DeliveryStatus } from '../DeliveryMark';
import { useBubblePalette } from './bubblePalette';

interface BubbleFooterProps {
  sentAt: string;
  senderName: string;
  isEdited?: boolean;
  status?: DeliveryStatus;
  onOpenMenu?: () => void;
  /** Reactions, which share the line with the time. */
  children?: ReactNode;
}

/** The time is also a button for the long-press menu, for screen readers and switch access. */
export function BubbleFooter({
  sentAt,
  senderName,
  isEdited,
  status,
  onOpenMenu,
  children,
}: BubbleFooterProps) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const { softText } = useBubblePalette();
  const details = (
    <Row gap="xs" style={styles.details}>
      {isEdited && (
        <Text variant="caption" color={softText}>
          {t('message.edited')}
        </Text>
      )}
      <Text variant="caption" color={softText}>
        {formatTime(sentAt)}
      </Text>
      {status && <DeliveryMark status={status} color={softText} />}
    </Row>
  );

  return (
    <>
      {children ? (
        <Row gap="xs" canWrap style={styles.footer}>
          {children}
          {details}
        </Row>
      ) : (
        details
      )}
      {onOpenMenu && (
        <Touchable
          aria-label={t('message.options', { name: senderName })}
          style={styles.menuButton}
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { pointerEvents: 'box-none' },
  details: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingStart: spacing.sm,
    pointerEvents: 'none',
  },
  // It lies under the bubble's content, so that it takes no tap from a link or a photo.
  menuButton: {
    position: 'absolute',
    zIndex: -1,
    end: 0,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
