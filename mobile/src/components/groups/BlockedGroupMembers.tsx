import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useBlockedGroupMembers } from '../../queries/groups/groups';
import { SectionLabel, SettingsCard, SettingsRow } from '../ui';
import { useRemoveGroupMember } from './useRemoveGroupMember';

/** Lets an admin remove members whom they no longer see in the member list. */
export function BlockedGroupMembers({ groupId }: { groupId: string }) {
  const { t } = useTranslation('groups');
  const members = useBlockedGroupMembers(groupId);
  const confirmRemoval = useRemoveGroupMember(groupId);

  if (members.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('members.blocked')}</SectionLabel>
      <SettingsCard>
        {members.map(member => (
          <SettingsRow
            key={member.id}
            icon={UserMinus}
            tone="neutral"
            title={member.firstName}
            subtitle={t('removal.action')}
            onPress={() => confirmRemoval(member)}
          />
        ))}
      </SettingsCard>
    </>
  );
}
