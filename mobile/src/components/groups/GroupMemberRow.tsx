import type { Group, GroupMember } from '@homefolk/contract';
import Crown from 'lucide-react-native/icons/crown';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useMe, useRouteMutation } from '../../queries';
import { GROUP_RESOURCES } from '../../queries/groups/groups';
import { spacing } from '../../theme';
import { useSafetyActions } from '../safety/useSafetyActions';
import {
  MemberRow,
  StatusBadge,
  useSheets,
  useToast,
  type SheetAction,
} from '../ui';
import { useRemoveGroupMember } from './useRemoveGroupMember';

const ROLE_BADGES = {
  owner: { icon: Crown, tone: 'gold' },
  admin: { icon: Shield, tone: 'brand' },
} as const;

function useAdminActions(groupId: string, member: GroupMember): SheetAction[] {
  const { t } = useTranslation('groups');
  const { showError } = useToast();
  const confirmRemoval = useRemoveGroupMember(groupId);
  const roleChange = useRouteMutation('PATCH /groups/:id/members/:userId', {
    invalidates: GROUP_RESOURCES,
    onError: showError,
  });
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

export function GroupMemberRow({
  group,
  member,
}: {
  group: Group;
  member: GroupMember;
}) {
  const { t } = useTranslation('groups');
  const navigation = useAppNavigation();
  const me = useMe();
  const { showActions } = useSheets();
  const adminActions = useAdminActions(group.id, member);
  const safetyActions = useSafetyActions({
    targetType: 'user',
    targetId: member.id,
    member,
  });
  const { role } = member;
  const isMe = member.id === me.id;
  const canManage = group.adminIds.includes(me.id) && role !== 'owner';

  function showMemberSheet() {
    void showActions({
      title: member.firstName,
      actions: [
        {
          label: t('members.viewProfile'),
          icon: UserRound,
          onPress: () =>
            navigation.navigate('Profile', { memberId: member.id }),
        },
        ...(canManage ? adminActions : []),
        ...safetyActions,
      ],
    });
  }

  return (
    <View style={styles.row}>
      <MemberRow
        member={member}
        avatarSize={40}
        subtitle={isMe ? t('members.you') : undefined}
        trailing={
          role !== 'member' && (
            <StatusBadge
              {...ROLE_BADGES[role]}
              label={t(`roles.${role}`)}
              style={styles.badge}
            />
          )
        }
        onPress={isMe ? undefined : showMemberSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  badge: { alignSelf: 'center' },
});
