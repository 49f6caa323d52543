import type { Group } from '@homefolk/contract';
import {
  MAX_GROUP_MEMBER_COUNT,
  type GroupRole,
} from '@homefolk/contract/rules/groups';
import Crown from 'lucide-react-native/icons/crown';
import Shield from 'lucide-react-native/icons/shield';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import { spacing } from '../../theme';
import {
  MemberRow,
  SectionLabel,
  SettingsCard,
  SettingsRow,
  StatusBadge,
} from '../ui';
import { useGroupMemberSheet } from './useGroupMemberSheet';

const ROLE_BADGES = {
  owner: { icon: Crown, tone: 'gold' },
  admin: { icon: Shield, tone: 'brand' },
} as const;

function RoleBadge({ role }: { role: GroupRole }) {
  const { t } = useTranslation('groups');
  return role === 'member' ? null : (
    <StatusBadge
      {...ROLE_BADGES[role]}
      label={t(`roles.${role}`)}
      style={styles.badge}
    />
  );
}

export function GroupMemberList({ group }: { group: Group }) {
  const { t } = useTranslation(['groups', 'errors']);
  const navigation = useAppNavigation();
  const me = useMe();
  const isAdmin = group.adminIds.includes(me.id);
  const isFull = group.members.length >= MAX_GROUP_MEMBER_COUNT;
  const showMemberSheet = useGroupMemberSheet(group.id, isAdmin);

  return (
    <>
      <SectionLabel>
        {t('memberCount', { count: group.members.length })}
      </SectionLabel>
      <SettingsCard>
        {isAdmin && (
          <SettingsRow
            icon={UserPlus}
            title={t('members.add')}
            subtitle={isFull ? t('errors:group_full') : undefined}
            isDisabled={isFull}
            onPress={() =>
              navigation.navigate('AddGroupMembers', { groupId: group.id })
            }
          />
        )}
        {group.members.map(member => (
          <View key={member.id} style={styles.row}>
            <MemberRow
              member={member}
              avatarSize={40}
              subtitle={member.id === me.id ? t('members.you') : undefined}
              trailing={<RoleBadge role={member.role} />}
              onPress={
                member.id === me.id ? undefined : () => showMemberSheet(member)
              }
            />
          </View>
        ))}
      </SettingsCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  badge: { alignSelf: 'center' },
});
