import type { MemberSummary } from '@homefolk/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useRouteMutation } from '../../queries';
import { useSheets, useToast, type SheetAction } from '../ui';

export function useRemoveConnectionAction(
  member: Pick<MemberSummary, 'id' | 'firstName'>,
): SheetAction {
  const { t } = useTranslation(['connections', 'common']);
  const { confirm } = useSheets();
  const { showToast, showError } = useToast();
  const removal = useRouteMutation('DELETE /connections/:userId', {
    invalidates: ['connections', 'profiles', 'channels'],
    onSuccess: () => showToast(t('removal.done'), { kind: 'info' }),
    onError: showError,
  });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('removal.title', { name: member.firstName }),
      message: t('removal.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ params: { userId: member.id } });
    }
  }

  return {
    label: t('removal.action'),
    icon: UserMinus,
    isDestructive: true,
    onPress: confirmRemoval,
  };
}
