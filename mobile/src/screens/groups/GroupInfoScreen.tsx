import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { BlockedGroupMembers } from '../../components/groups/BlockedGroupMembers';
import { EditGroupButton } from '../../components/groups/EditGroupButton';
import { GroupExitCard } from '../../components/groups/GroupExitCard';
import { GroupHero } from '../../components/groups/GroupHero';
import { GroupMemberList } from '../../components/groups/GroupMemberList';
import { JoinRequestList } from '../../components/groups/JoinRequestList';
import { UnavailableMembersCard } from '../../components/groups/UnavailableMembersCard';
import {
  getVisibleData,
  Header,
  QueryPlaceholder,
  Screen,
  SettingsCard,
  SettingsRow,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useMe } from '../../queries';
import { useGroup } from '../../queries/groups/groups';

export function GroupInfoScreen({
  route,
  navigation,
}: ScreenProps<'GroupInfo'>) {
  const { t } = useTranslation('groups');
  const me = useMe();
  const query = useGroup(route.params.groupId);
  const group = getVisibleData(query);
  const isAdmin = group !== undefined && group.adminIds.includes(me.id);

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('info.title')}
          actions={isAdmin && <EditGroupButton group={group} />}
        />
      }
    >
      {group ? (
        <>
          <GroupHero group={group} />
          <SettingsCard>
            <SettingsRow
              icon={Images}
              title={t('info.sharedMedia')}
              onPress={() =>
                navigation.navigate('SharedMedia', {
                  channelId: group.chatChannelId,
                })
              }
            />
          </SettingsCard>
          {isAdmin && <JoinRequestList groupId={group.id} />}
          <GroupMemberList group={group} />
          {isAdmin && <BlockedGroupMembers groupId={group.id} />}
          {isAdmin && <UnavailableMembersCard groupId={group.id} />}
          <GroupExitCard group={group} />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
