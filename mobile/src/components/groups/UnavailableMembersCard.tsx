import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useRouteMutation } from '../../queries';
import { SettingsCard, SettingsRow, useSheets, useToast } from '../ui';

/** Every admin has this card, because showing it only when needed would reveal a block. */
export function UnavailableMembersCard({ groupId }: { groupId: string }) {
  const { t } = useTranslation(['groups', 'common']);
  const { confirm } = useSheets();
  const { showError, showToast } = useToast();
  const removal = useRouteMutation('DELETE /groups/:id/unavailable-members', {
    onSuccess: () =>
      showToast(t('unavailableRemoval.done'), { kind: 'success' }),
    onError: showError,
  });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('unavailableRemoval.action'),
      message: t('unavailableRemoval.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ params: { id: groupId } });
    }
  }

  return (
    <SettingsCard>
      <SettingsRow
        icon={UserMinus}
        tone="neutral"
        title={t('unavailableRemoval.action')}
        onPress={confirmRemoval}
      />
    </SettingsCard>
  );
}
