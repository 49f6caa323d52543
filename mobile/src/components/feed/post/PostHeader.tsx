import type { Post } from '@homefolk/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReferenceNames } from '../../../data';
import { useFormatters } from '../../../i18n';
import { useMe } from '../../../queries';
import { spacing } from '../../../theme';
import { useSafetyActions } from '../../safety/useSafetyActions';
import { IconButton, MemberRow, useSheets } from '../../ui';
import { useCopyActions } from '../../shared/useCopyActions';
import { useProfileLink } from '../useProfileLink';
import { useOwnPostActions } from './useOwnPostActions';
import { useSaveAction } from './useSaveAction';

interface PostHeaderProps {
  post: Post;
  /** Called after the viewer deletes the post, or reports or blocks its author. */
  onHidden?: () => void;
}

export function PostHeader({ post, onHidden }: PostHeaderProps) {
  const { t } = useTranslation(['feed', 'common']);
  const { formatRelativeTime } = useFormatters();
  const { getCountryName } = useReferenceNames();
  const { showActions } = useSheets();
  const isOwn = useMe().id === post.authorId;
  const openProfile = useProfileLink(post.author);
  const saveAction = useSaveAction(post);
  const copyActions = useCopyActions(post.text);
  const ownActions = useOwnPostActions(post, onHidden);
  const safetyActions = useSafetyActions({
    targetType: 'post',
    targetId: post.id,
    member: post.author,
    onHidden,
  });

  const details = [
    post.currentCountry && getCountryName(post.currentCountry),
    formatRelativeTime(post.createdAt),
    post.editedAt && t('edited'),
  ];

  function showPostActions() {
    const finalActions = isOwn ? ownActions : safetyActions;
    void showActions({
      actions: [saveAction, ...copyActions, ...finalActions],
    });
  }

  return (
    <MemberRow
      member={post.author}
      subtitle={details.filter(Boolean).join(' · ')}
      avatarSize={42}
      onPress={openProfile}
      trailing={
        <IconButton
          icon={Ellipsis}
          label={t('common:more')}
          color="inkSoft"
          style={styles.moreButton}
          onPress={showPostActions}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  moreButton: { marginEnd: -spacing.sm },
});
