import type { Group } from '@homefolk/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useMe, useRouteMutation } from '../../queries';
import { GROUP_RESOURCES } from '../../queries/groups/groups';
import { useSafetyActions } from '../safety/useSafetyActions';
import { SettingsCard, SettingsRow, useSheets, useToast } from '../ui';

export function GroupExitCard({ group }: { group: Group }) {
  const { t } = useTranslation('groups');
  const navigation = useAppNavigation();
  const me = useMe();
  const { confirm } = useSheets();
  const { showError } = useToast();
  const safetyActions = useSafetyActions({
    targetType: 'group',
    targetId: group.id,
  });
  const departure = useRouteMutation('DELETE /groups/:id/members/:userId', {
    invalidates: GROUP_RESOURCES,
    onSuccess: () => navigation.popToTop(),
    onError: showError,
  });

  async function confirmDeparture() {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message:
        group.ownerId === me.id ? t('leave.ownerMessage') : t('leave.message'),
      confirmLabel: t('leave.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      departure.mutate({ params: { id: group.id, userId: me.id } });
    }
  }

  return (
    <SettingsCard>
      {safetyActions.map(({ label, icon, onPress }) => (
        <SettingsRow
          key={label}
          icon={icon}
          tone="alert"
          title={label}
          onPress={onPress}
        />
      ))}
      <SettingsRow
        icon={LogOut}
        tone="alert"
        title={t('leave.action')}
        isDisabled={departure.isPending}
        onPress={confirmDeparture}
      />
    </SettingsCard>
  );
}
