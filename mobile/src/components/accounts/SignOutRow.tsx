import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../ui';
import { useConfirmedSignOut } from './useConfirmedSignOut';

export function SignOutRow() {
  const { t } = useTranslation('accounts');
  const confirmSignOut = useConfirmedSignOut();
  return (
    <SettingsRow
      icon={LogOut}
      tone="alert"
      title={t('signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
