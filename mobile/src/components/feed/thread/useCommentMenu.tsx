import type { PostComment } from '@homefolk/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../queries';
import { useDeleteComment } from '../../../queries/feed/useComments';
import { useSafetyActions } from '../../safety/useSafetyActions';
import { useSheets, useToast, type SheetAction } from '../../ui';
import { useCopyActions } from '../../shared/useCopyActions';
import { EditCommentSheet } from './EditCommentSheet';

/** Returns a function that opens the comment's action sheet. */
export function useCommentMenu(comment: PostComment) {
  const { t } = useTranslation(['feed', 'common']);
  const { showActions, showSheet, confirm } = useSheets();
  const { showError } = useToast();
  const isOwn = useMe().id === comment.authorId;
  const copyActions = useCopyActions(comment.text);
  const safetyActions = useSafetyActions({
    targetType: 'comment',
    targetId: comment.id,
    member: comment.author,
  });
  const deleteComment = useDeleteComment(comment.postId);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('comment.deleteTitle'),
      message: t('cannotUndo'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteComment.mutateAsync({ params: { id: comment.id } });
    }
  }

  const ownActions: SheetAction[] = [
    {
      label: t('common:edit'),
      icon: Pencil,
      onPress: () =>
        showSheet(close => (
          <EditCommentSheet comment={comment} onClose={close} />
        )),
    },
    {
      label: t('common:delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmDeletion().catch(showError),
    },
  ];

  return function showCommentMenu() {
    const finalActions = isOwn ? ownActions : safetyActions;
    void showActions({ actions: [...copyActions, ...finalActions] });
  };
}
