import type { Post } from '@homefolk/contract';
import { isMeetupOpen } from '@homefolk/contract/rules/feed';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import { useCancelMeetup } from '../../../queries/feed/useMeetups';
import { useDeletePost } from '../../../queries/feed/usePosts';
import { useSheets, useToast, type SheetAction } from '../../ui';

/** The action sheet rows that a post's author has. */
export function useOwnPostActions(
  post: Post,
  onDeleted?: () => void,
): SheetAction[] {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useAppNavigation();
  const { confirm } = useSheets();
  const { showError } = useToast();
  const deletePost = useDeletePost();
  const cancelMeetup = useCancelMeetup();
  const params = { id: post.id };
  const hasOpenMeetup =
    post.meetup !== null && isMeetupOpen(post.meetup, new Date());

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('post.deleteTitle'),
      message: hasOpenMeetup ? t('meetup.cancelMessage') : t('cannotUndo'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePost.mutateAsync({ params });
      onDeleted?.();
    }
  }

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('meetup.cancelTitle'),
      message: t('meetup.cancelMessage'),
      confirmLabel: t('meetup.cancel'),
      cancelLabel: t('common:back'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelMeetup.mutateAsync({ params });
    }
  }

  const editAction = {
    label: t('common:edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('EditPost', { postId: post.id }),
  };
  const cancelAction = {
    label: t('meetup.cancel'),
    icon: CalendarX,
    isDestructive: true,
    onPress: () => confirmCancellation().catch(showError),
  };
  const deleteAction = {
    label: t('common:delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => confirmDeletion().catch(showError),
  };
  return hasOpenMeetup
    ? [editAction, cancelAction, deleteAction]
    : [editAction, deleteAction];
}
