import type { Channel } from '@homefolk/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useMe } from '../../../queries';
import type { UnsentMessage } from '../../../queries/chat/outboxSenders';
import { useUnsentMessages } from '../../../queries/chat/useUnsentMessages';
import { spacing } from '../../../theme';
import {
  Card,
  CountBadge,
  Icon,
  MemberName,
  Row,
  Text,
  useSheets,
} from '../../ui';
import { ChannelAvatar } from '../ChannelAvatar';
import { DeliveryMark, type DeliveryStatus } from '../DeliveryMark';
import { useChatLabels } from '../useChatLabels';
import { useMuteAction } from '../useMuteAction';
import { ChannelPreview } from './ChannelPreview';

function getDeliveryStatus(
  { lastMessage, peerReadSeq }: Channel,
  unsentMessage: UnsentMessage | undefined,
  viewerId: string,
): DeliveryStatus | null {
  if (unsentMessage) {
    return unsentMessage.status === 'failed' ? 'failed' : 'pending';
  }
  if (
    lastMessage?.senderId !== viewerId ||
    lastMessage.system ||
    lastMessage.deleted
  ) {
    return null;
  }
  return lastMessage.seq <= peerReadSeq ? 'read' : 'sent';
}

export const ChannelCard = memo(({ channel }: { channel: Channel }) => {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { showActions } = useSheets();
  const { formatTimeOrDay } = useFormatters();
  const name = useChatLabels().getChannelName(channel);
  const muteAction = useMuteAction(channel);
  const unsentMessage = useUnsentMessages(channel.id).at(-1);
  const status = getDeliveryStatus(channel, unsentMessage, useMe().id);
  const { unreadCount, isMuted } = channel;

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('Conversation', { channelId: channel.id })
      }
      onLongPress={() => showActions({ title: name, actions: [muteAction] })}
    >
      <ChannelAvatar channel={channel} />
      <View style={styles.lines}>
        <Row gap="xs">
          <MemberName name={name} isVerified={channel.peer?.isVerified} />
          {isMuted && (
            <View role="img" aria-label={t('muted')}>
              <Icon icon={BellOff} size={14} color="inkSoft" />
            </View>
          )}
          <Row gap="xs" style={styles.time}>
            {status && (
              <DeliveryMark
                status={status}
                color={status === 'failed' ? 'alert' : 'brand'}
              />
            )}
            <Text variant="secondary">
              {formatTimeOrDay(unsentMessage?.createdAt ?? channel.updatedAt)}
            </Text>
          </Row>
        </Row>
        <Row>
          <ChannelPreview channel={channel} unsentMessage={unsentMessage} />
          {unreadCount > 0 && (
            <View
              role="img"
              aria-label={t('list.unread', { total: unreadCount })}
            >
              <CountBadge count={unreadCount} isMuted={isMuted} />
            </View>
          )}
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.xxs },
  time: { flexGrow: 1, justifyContent: 'flex-end', paddingStart: spacing.xs },
});
