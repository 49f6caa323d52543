import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReferenceNames } from '../../../data';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../theme';
import { IconButton, MemberRow, useSheets } from '../../ui';
import { useProfileLink } from '../useProfileLink';
import { PostMenu, type PostMenuProps } from './PostMenu';

export function PostHeader({ post, onHidden }: PostMenuProps) {
  const { t } = useTranslation(['feed', 'common']);
  const { formatRelativeTime } = useFormatters();
  const { getCountryName } = useReferenceNames();
  const { showSheet } = useSheets();
  const openProfile = useProfileLink(post.author);

  const details = [
    post.currentCountry && getCountryName(post.currentCountry),
    formatRelativeTime(post.createdAt),
    post.editedAt && t('edited'),
  ];

  function openMenu() {
    void showSheet(() => <PostMenu post={post} onHidden={onHidden} />);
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
          onPress={openMenu}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  moreButton: { marginEnd: -spacing.sm },
});
