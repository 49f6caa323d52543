import type { Group } from '@homefolk/contract';
import { MAX_GROUP_MEMBER_COUNT } from '@homefolk/contract/rules/groups';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import { SectionLabel, SettingsCard, SettingsRow } from '../ui';
import { GroupMemberRow } from './GroupMemberRow';

export function GroupMemberList({ group }: { group: Group }) {
  const { t } = useTranslation(['groups', 'errors']);
  const navigation = useAppNavigation();
  const me = useMe();
  const isAdmin = group.adminIds.includes(me.id);
  const isFull = group.members.length >= MAX_GROUP_MEMBER_COUNT;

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
          <GroupMemberRow key={member.id} group={group} member={member} />
        ))}
      </SettingsCard>
    </>
  );
}
