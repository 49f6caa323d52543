import type { Post } from '@homefolk/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n';
import { useToggleLike } from '../../../queries/feed/useToggleLike';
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
import { useSaveAction } from './useSaveAction';

interface PostToolbarProps {
  post: Post;
  onComment: () => void;
}

export function PostToolbar({ post, onComment }: PostToolbarProps) {
  const { t } = useTranslation('feed');
  const { formatNumber } = useFormatters();
  const { showError } = useToast();
  const toggleLike = useToggleLike();
  const saveAction = useSaveAction(post);
  const likeColor = post.isLiked ? 'alert' : 'inkSoft';

  return (
    <Row style={styles.toolbar}>
      <SelectionTouchable
        role="checkbox"
        aria-checked={post.isLiked}
        aria-label={t('post.like', { total: post.likeCount })}
        style={styles.counter}
        onPress={() => toggleLike(post).catch(showError)}
      >
        <Icon icon={Heart} color={likeColor} isFilled={post.isLiked} />
        <Text variant="chip" color={likeColor}>
          {formatNumber(post.likeCount)}
        </Text>
      </SelectionTouchable>
      <Touchable
        aria-label={t('commentCount', { count: post.commentCount })}
        style={styles.counter}
        onPress={onComment}
      >
        <Icon icon={MessageCircle} color="inkSoft" />
        <Text variant="chip" color="inkSoft">
          {formatNumber(post.commentCount)}
        </Text>
      </Touchable>
      <IconButton
        icon={Bookmark}
        label={saveAction.label}
        color={post.isSaved ? 'brand' : 'inkSoft'}
        isFilled={post.isSaved}
        style={styles.save}
        onPress={saveAction.onPress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { margin: -spacing.sm },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  save: { marginStart: 'auto' },
});
