import type { Connection } from '@homefolk/contract';
import { MAX_GROUP_MEMBER_COUNT } from '@homefolk/contract/rules/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionPicker } from '../../components/connections/ConnectionPicker';
import { Button, Header, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation(['groups', 'common']);
  const [selected, setSelected] = useState<Connection[]>([]);
  const memberIds = selected.map(connection => connection.member.id);
  const hasSelection = memberIds.length > 0;

  return (
    <Screen
      header={<Header title={t('create.title')} />}
      footer={
        <Button
          label={hasSelection ? t('common:continue') : t('create.addLater')}
          variant={hasSelection ? 'primary' : 'secondary'}
          onPress={() =>
            navigation.navigate('NewGroupDetails', {
              memberIds,
              isListed: false,
            })
          }
        />
      }
    >
      <ConnectionPicker
        selected={selected}
        maxCount={MAX_GROUP_MEMBER_COUNT - 1}
        onChange={setSelected}
      />
    </Screen>
  );
}
