import { useTranslation } from 'react-i18next';
import { useSession } from '../../queries';
import { useSheets } from '../ui';

/** Returns a function that signs out if the member confirms. */
export function useConfirmedSignOut() {
  const { t } = useTranslation('accounts');
  const { confirm } = useSheets();
  const { signOut } = useSession();

  return async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
