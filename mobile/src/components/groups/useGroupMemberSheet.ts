import type { GroupMember } from '@homefolk/contract';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useRouteMutation } from '../../queries';
import { GROUP_RESOURCES } from '../../queries/groups/groups';
import { useSheets, useToast, type SheetAction } from '../ui';
import { useRemoveGroupMember } from './useRemoveGroupMember';

/** Returns a function that opens the actions for another member of the group. */
export function useGroupMemberSheet(groupId: string, isViewerAdmin: boolean) {
  const { t } = useTranslation('groups');
  const navigation = useAppNavigation();
  const { showActions } = useSheets();
  const { showError } = useToast();
  const confirmRemoval = useRemoveGroupMember(groupId);
  const roleChange = useRouteMutation('PATCH /groups/:id/members/:userId', {
    invalidates: GROUP_RESOURCES,
    onError: showError,
  });

  function getAdminActions(member: GroupMember): SheetAction[] {
    if (!isViewerAdmin || member.role === 'owner') {
      return [];
    }
    const isAdmin = member.role === 'admin';
    return [
      {
        label: isAdmin ? t('members.revokeAdmin') : t('members.grantAdmin'),
        icon: isAdmin ? ShieldOff : Shield,
        onPress: () =>
          roleChange.mutate({
            params: { id: groupId, userId: member.id },
            body: { isAdmin: !isAdmin },
          }),
      },
      {
        label: t('removal.action'),
        icon: UserMinus,
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      },
    ];
  }

  return (member: GroupMember) =>
    showActions({
      title: member.firstName,
      actions: [
        {
          label: t('members.viewProfile'),
          icon: UserRound,
          onPress: () =>
            navigation.navigate('Profile', { memberId: member.id }),
        },
        ...getAdminActions(member),
      ],
    });
}
