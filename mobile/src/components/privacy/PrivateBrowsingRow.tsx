import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import { useUpdateMe } from '../../queries/accounts/useUpdateMe';
import { SettingsRow, SwitchRow, useToast } from '../ui';

export function PrivateBrowsingRow({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const me = useMe();
  const { showError } = useToast();
  const updateMe = useUpdateMe({ onError: showError });
  const content = {
    icon: EyeOff,
    tone: 'gold',
    title: t('me.privateBrowsing'),
    subtitle,
  } as const;

  return me.isPremium ? (
    <SwitchRow
      {...content}
      isOn={me.privateBrowsing}
      isDisabled={updateMe.isPending}
      onChange={privateBrowsing =>
        updateMe.mutate({ body: { privateBrowsing } })
      }
    />
  ) : (
    <SettingsRow
      {...content}
      isLocked
      onPress={() =>
        navigation.navigate('Upgrade', { reason: 'private_browsing' })
      }
    />
  );
}
