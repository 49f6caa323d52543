import type { MemberSummary } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useRouteMutation } from '../../queries';
import { GROUP_RESOURCES } from '../../queries/groups/groups';
import { useSheets, useToast } from '../ui';

/** Returns a function that removes a member after the admin confirms. */
export function useRemoveGroupMember(groupId: string) {
  const { t } = useTranslation(['groups', 'common']);
  const { confirm } = useSheets();
  const { showError } = useToast();
  const removal = useRouteMutation('DELETE /groups/:id/members/:userId', {
    invalidates: GROUP_RESOURCES,
    onError: showError,
  });

  return async (member: Pick<MemberSummary, 'id' | 'firstName'>) => {
    const isConfirmed = await confirm({
      title: t('removal.title', { name: member.firstName }),
      message: t('removal.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ params: { id: groupId, userId: member.id } });
    }
  };
}
