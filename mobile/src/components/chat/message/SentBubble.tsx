import type { Message } from '@homefolk/contract';
import Ban from 'lucide-react-native/icons/ban';
import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { usePendingReaction } from '../../../queries/chat/reactions';
import { getMemberColor, useTheme } from '../../../theme';
import { MemberText } from '../../ui';
import { useConversationActions } from '../conversation/ConversationContext';
import { PollOptions } from '../poll/PollOptions';
import { Bubble } from './Bubble';
import { BubbleFooter } from './BubbleFooter';
import { BubbleMedia } from './BubbleMedia';
import { BubbleNote } from './BubbleNote';
import { BubbleQuote } from './BubbleQuote';
import { BubbleText } from './BubbleText';
import { Reactions } from './Reactions';
import { SwipeToReply } from './SwipeToReply';

interface SentBubbleProps {
  message: Message;
  isOwn: boolean;
  isRead: boolean;
  isHighlighted: boolean;
  hasSenderName: boolean;
}

export function SentBubble({
  message: confirmedMessage,
  isOwn,
  isRead,
  isHighlighted,
  hasSenderName,
}: SentBubbleProps) {
  const { t } = useTranslation('chat');
  const { scheme } = useTheme();
  const { openMessageMenu, selectReplyTarget } = useConversationActions();
  const message = usePendingReaction(confirmedMessage);
  const { mediaRef, poll, replyToId, isForwarded } = message;
  const ownStatus = isRead ? 'read' : 'sent';
  const openMenu = () => openMessageMenu(message);
  const senderName = hasSenderName && (
    <MemberText
      variant="secondaryStrong"
      align="start"
      numberOfLines={1}
      style={{ color: getMemberColor(message.senderName)[scheme] }}
    >
      {message.senderName}
    </MemberText>
  );

  if (message.deleted) {
    // What another member deleted can still be reported.
    const openReportMenu = isOwn ? undefined : openMenu;
    return (
      <Bubble isOwn={isOwn} onLongPress={openReportMenu}>
        {senderName}
        <BubbleNote icon={Ban} text={t('message.deleted')} />
        <BubbleFooter
          sentAt={message.sentAt}
          senderName={message.senderName}
          onOpenMenu={openReportMenu}
        />
      </Bubble>
    );
  }
  return (
    <SwipeToReply onReply={() => selectReplyTarget(message)}>
      <Bubble
        isOwn={isOwn}
        isHighlighted={isHighlighted}
        hasFixedWidth={Boolean(mediaRef ?? poll)}
        onLongPress={openMenu}
      >
        {senderName}
        {isForwarded && (
          <BubbleNote icon={Forward} text={t('message.forwarded')} />
        )}
        {replyToId !== undefined && (
          <BubbleQuote quote={message.replyTo} onLongPress={openMenu} />
        )}
        {mediaRef && (
          <BubbleMedia
            media={mediaRef}
            isFirstChild={!hasSenderName && !isForwarded && !replyToId}
            onLongPress={openMenu}
          />
        )}
        <BubbleText
          body={message.body}
          isPollQuestion={poll !== undefined}
          onLongPress={openMenu}
        />
        {poll && (
          <PollOptions
            key={message.id}
            message={message}
            poll={poll}
            onLongPress={openMenu}
          />
        )}
        <BubbleFooter
          sentAt={message.sentAt}
          senderName={message.senderName}
          isEdited={message.editedAt !== undefined}
          status={isOwn ? ownStatus : undefined}
          onOpenMenu={openMenu}
        >
          {message.reactions && <Reactions message={message} />}
        </BubbleFooter>
      </Bubble>
    </SwipeToReply>
  );
}
