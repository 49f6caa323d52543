import type { ChannelDetail, Message, MessageQuote } from '@homefolk/contract';
import { MAX_QUOTE_CHARACTERS } from '@homefolk/contract/rules/chat';
import { truncateText } from '@homefolk/contract/rules/text';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../device';
import { useAppNavigation } from '../../../navigation';
import { useReplyDraft } from '../../../queries/chat/drafts';
import { spacing, useTheme } from '../../../theme';
import { Screen, useSheets } from '../../ui';
import { EditComposer } from '../composer/EditComposer';
import { MessageComposer } from '../composer/MessageComposer';
import { MessageMenu } from '../menu/MessageMenu';
import {
  ConversationContext,
  type ConversationActions,
} from './ConversationContext';
import { ConversationHeader } from './ConversationHeader';
import type { MessageListHandle } from './MessageList';
import { MessageTimeline } from './MessageTimeline';
import { PinnedBar } from './PinnedBar';
import { useTimelineView } from './useTimelineView';

interface ConversationProps {
  channel: ChannelDetail;
  isChannelSettled: boolean;
  /** Each new object with a `messageId` causes one jump to that message. */
  jumpRequest: { messageId?: string };
}

function toQuote({
  id,
  senderId,
  senderName,
  type,
  body,
}: Message): MessageQuote {
  return {
    id,
    senderId,
    senderName,
    type,
    body: truncateText(body, MAX_QUOTE_CHARACTERS),
  };
}

export function Conversation({
  channel,
  isChannelSettled,
  jumpRequest,
}: ConversationProps) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { haptics } = useDevice();
  const { showSheet } = useSheets();
  const listRef = useRef<MessageListHandle>(null);
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  const [, setReplyTo] = useReplyDraft(channel.id);
  const timelineView = useTimelineView(channel.id);
  const { jumpTo } = timelineView;

  const showNewest = useCallback(() => listRef.current?.showNewest(), []);

  useEffect(() => {
    if (jumpRequest.messageId) {
      jumpTo({ kind: 'message', messageId: jumpRequest.messageId });
    }
  }, [jumpRequest, jumpTo]);

  const actions = useMemo<ConversationActions>(() => {
    function selectReplyTarget(message: Message) {
      setEditedMessage(null);
      setReplyTo(toQuote(message));
    }
    return {
      selectReplyTarget,
      jumpToMessage: messageId => jumpTo({ kind: 'message', messageId }),
      openMessageMenu(message) {
        haptics.playEffect('impact');
        void showSheet(() => (
          <MessageMenu
            message={message}
            onReply={selectReplyTarget}
            onEdit={setEditedMessage}
            onSenderHidden={
              channel.kind === 'direct' ? navigation.goBack : undefined
            }
          />
        ));
      },
    };
  }, [channel.kind, haptics, jumpTo, navigation, setReplyTo, showSheet]);

  return (
    <ConversationContext value={actions}>
      <Screen
        barColor="card"
        header={<ConversationHeader channel={channel} />}
        footerStyle={[styles.footer, { borderColor: colors.line }]}
        footer={
          editedMessage ? (
            <EditComposer
              key={editedMessage.id}
              message={editedMessage}
              onClose={() => setEditedMessage(null)}
            />
          ) : (
            <MessageComposer channelId={channel.id} onSend={showNewest} />
          )
        }
      >
        {channel.pinnedMessage && <PinnedBar message={channel.pinnedMessage} />}
        <MessageTimeline
          listRef={listRef}
          channel={channel}
          isChannelSettled={isChannelSettled}
          timelineView={timelineView}
        />
      </Screen>
    </ConversationContext>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
});
