import type { OpenGroup } from '@homefolk/contract';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { OpenGroupCard } from '../../components/groups/OpenGroupCard';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useOpenGroups } from '../../queries/groups/groups';

function getGroupId(group: OpenGroup) {
  return group.id;
}

function renderOpenGroup(group: OpenGroup) {
  return <OpenGroupCard group={group} />;
}

export function OpenGroupsScreen({ navigation }: ScreenProps<'OpenGroups'>) {
  const { t } = useTranslation('groups');
  const groups = useOpenGroups();

  function startOpenGroup() {
    navigation.navigate('NewGroupDetails', { memberIds: [], isListed: true });
  }

  return (
    <Screen
      header={
        <Header
          title={t('open.title')}
          actions={
            <IconButton
              icon={Plus}
              label={t('create.title')}
              onPress={startOpenGroup}
            />
          }
        />
      }
    >
      <PagedList
        query={groups}
        getKey={getGroupId}
        renderItem={renderOpenGroup}
        empty={
          <EmptyState
            icon={Users}
            title={t('open.empty.title')}
            message={t('open.empty.message')}
          >
            <Button label={t('open.start')} onPress={startOpenGroup} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
