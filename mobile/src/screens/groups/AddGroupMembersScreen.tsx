import type { Connection } from '@homefolk/contract';
import { MAX_GROUP_MEMBER_COUNT } from '@homefolk/contract/rules/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionPicker } from '../../components/connections/ConnectionPicker';
import { Button, Header, Screen, useToast } from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useIsOnline, useRouteMutation } from '../../queries';
import { GROUP_RESOURCES, useGroup } from '../../queries/groups/groups';

export function AddGroupMembersScreen({
  route,
  navigation,
}: ScreenProps<'AddGroupMembers'>) {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const isOnline = useIsOnline();
  const { showToast, showError } = useToast();
  const currentMemberIds = useGroup(groupId).data?.memberIds ?? [];
  const [selected, setSelected] = useState<Connection[]>([]);
  const memberIds = selected.map(connection => connection.member.id);

  const addition = useRouteMutation('POST /groups/:id/members', {
    invalidates: GROUP_RESOURCES,
    onSuccess({ invitedIds }) {
      showToast(
        invitedIds.length > 0 ? t('members.invited') : t('members.added'),
        { kind: 'success' },
      );
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError: showError,
  });

  return (
    <Screen
      header={<Header title={t('members.add')} />}
      footer={
        <Button
          label={t('members.addAction')}
          isDisabled={!isOnline || memberIds.length === 0}
          isLoading={addition.isPending}
          onPress={() =>
            addition.mutate({ params: { id: groupId }, body: { memberIds } })
          }
        />
      }
    >
      <ConnectionPicker
        selected={selected}
        excludedMemberIds={currentMemberIds}
        maxCount={MAX_GROUP_MEMBER_COUNT - currentMemberIds.length}
        onChange={setSelected}
      />
    </Screen>
  );
}
