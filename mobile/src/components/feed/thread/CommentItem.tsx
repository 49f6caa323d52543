import type { PostComment } from '@homefolk/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Reply from 'lucide-react-native/icons/reply';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n';
import { useSetHelpfulComment } from '../../../queries/feed/useComments';
import { sizes, spacing } from '../../../theme';
import {
  Icon,
  IconButton,
  Row,
  SelectionTouchable,
  Text,
  Touchable,
  useToast,
} from '../../ui';
import { useProfileLink } from '../useProfileLink';
import { CommentBubble } from './CommentBubble';
import { useCommentMenu } from './useCommentMenu';

interface CommentItemProps {
  comment: PostComment;
  isHelpful: boolean;
  /** The viewer asked the question that this comment answers. */
  canMarkHelpful: boolean;
  isHighlighted?: boolean;
  onReply: (comment: PostComment) => void;
}

function HelpfulToggle({
  comment,
  isHelpful,
}: Pick<CommentItemProps, 'comment' | 'isHelpful'>) {
  const { t } = useTranslation('feed');
  const { showError } = useToast();
  const { mutateAsync, isPending } = useSetHelpfulComment();
  const color = isHelpful ? 'brand' : 'inkSoft';

  function toggleHelpful() {
    mutateAsync({
      params: { id: comment.postId },
      body: { commentId: isHelpful ? null : comment.id },
    }).catch(showError);
  }

  return (
    <SelectionTouchable
      role="checkbox"
      aria-checked={isHelpful}
      disabled={isPending}
      style={styles.action}
      onPress={toggleHelpful}
    >
      <Icon icon={CircleCheck} size={16} color={color} />
      <Text variant="secondaryStrong" color={color}>
        {t('comment.markHelpful')}
      </Text>
    </SelectionTouchable>
  );
}

export const CommentItem = memo(function SentComment({
  comment,
  isHelpful,
  canMarkHelpful,
  isHighlighted,
  onReply,
}: CommentItemProps) {
  const { t } = useTranslation(['feed', 'common']);
  const { formatRelativeTime } = useFormatters();
  const openProfile = useProfileLink(comment.author);
  const showMenu = useCommentMenu(comment);
  const details = [
    formatRelativeTime(comment.createdAt),
    comment.editedAt && t('edited'),
  ];
  const isReply = comment.seq !== comment.threadSeq;
  const replyLabel = comment.parentAuthorName
    ? t('comment.replyTo', { name: comment.parentAuthorName })
    : t('comment.replyToMissing');

  return (
    <CommentBubble
      author={comment.author}
      text={comment.text}
      details={details.filter(Boolean).join(' · ')}
      replyLabel={isReply ? replyLabel : undefined}
      isNested={comment.isNested}
      isHighlighted={isHighlighted}
      isHelpful={isHelpful}
      onPressAuthor={openProfile}
      menuButton={
        <IconButton
          icon={Ellipsis}
          label={t('common:more')}
          color="inkSoft"
          onPress={showMenu}
        />
      }
    >
      <Row canWrap gap="xs" style={styles.actions}>
        <Touchable style={styles.action} onPress={() => onReply(comment)}>
          <Icon icon={Reply} size={16} color="inkSoft" />
          <Text variant="secondaryStrong" color="inkSoft">
            {t('comment.reply')}
          </Text>
        </Touchable>
        {canMarkHelpful && (
          <HelpfulToggle comment={comment} isHelpful={isHelpful} />
        )}
      </Row>
    </CommentBubble>
  );
});

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
