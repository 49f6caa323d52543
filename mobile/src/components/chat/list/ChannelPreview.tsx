import type { Channel, Message } from '@homefolk/contract';
import type { MessageType } from '@homefolk/contract/rules/chat';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../../queries';
import { useTextDraft } from '../../../queries/chat/drafts';
import type { UnsentMessage } from '../../../queries/chat/outboxSenders';
import { Icon, MemberText, Row, Text } from '../../ui';
import { useChatLabels } from '../useChatLabels';

const TYPE_ICONS: Partial<Record<MessageType, LucideIcon>> = {
  image: Camera,
  video: Video,
  poll: ChartColumn,
};

interface Preview {
  prefix?: string;
  icon?: LucideIcon;
  text: string;
}

interface ChannelPreviewProps {
  channel: Channel;
  unsentMessage?: UnsentMessage;
}

/** One line with the draft, or else the last unsent or sent message. */
export function ChannelPreview({
  channel,
  unsentMessage,
}: ChannelPreviewProps) {
  const { t } = useTranslation('chat');
  const { getSummary, getSystemText } = useChatLabels();
  const viewerId = useMe().id;
  const [draft] = useTextDraft(channel.id);
  const hasDraft = draft.trim() !== '';

  function getSenderPrefix({ senderId, senderName }: Message) {
    if (senderId === viewerId) {
      return t('list.ownPrefix');
    }
    return channel.group
      ? t('list.senderPrefix', { name: senderName })
      : undefined;
  }

  function createPreview(
    prefix: string | undefined,
    type: MessageType,
    body: string,
  ): Preview {
    return { prefix, icon: TYPE_ICONS[type], text: getSummary({ type, body }) };
  }

  function getPreview(): Preview {
    const message = channel.lastMessage;
    if (hasDraft) {
      return createPreview(t('list.draftPrefix'), 'text', draft);
    }
    if (unsentMessage) {
      const { media, payload } = unsentMessage;
      return createPreview(
        t('list.ownPrefix'),
        media[0]?.kind ?? 'text',
        payload.body,
      );
    }
    if (!message) {
      return { text: t('conversation.empty.title') };
    }
    if (message.system) {
      return { text: getSystemText(message.senderName, message.system) };
    }
    return message.deleted
      ? { text: t('message.deleted') }
      : createPreview(getSenderPrefix(message), message.type, message.body);
  }

  const { prefix, icon, text } = getPreview();
  return (
    <Row gap="xs" style={styles.fill}>
      {prefix !== undefined && (
        <Text
          variant="secondary"
          color={hasDraft ? 'alert' : 'ink'}
          numberOfLines={1}
          style={styles.prefix}
        >
          {prefix}
        </Text>
      )}
      {icon && <Icon icon={icon} size={14} color="inkSoft" />}
      <MemberText
        variant="secondary"
        align="start"
        numberOfLines={1}
        style={styles.fill}
      >
        {text}
      </MemberText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  prefix: { maxWidth: '50%' },
});
