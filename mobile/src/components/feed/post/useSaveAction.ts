import type { Post } from '@homefolk/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { useTranslation } from 'react-i18next';
import { useToggleSaved } from '../../../queries/feed/useSavedPosts';
import { useToast, type SheetAction } from '../../ui';

export function useSaveAction(post: Post): SheetAction {
  const { t } = useTranslation('feed');
  const { showError } = useToast();
  const toggleSaved = useToggleSaved();
  return {
    label: post.isSaved ? t('post.unsave') : t('post.save'),
    icon: post.isSaved ? BookmarkX : Bookmark,
    onPress: () => toggleSaved.mutateAsync(post).catch(showError),
  };
}
