import type { Store } from '@homefolk/contract/rules/premium';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { Button, useToast } from '../ui';

const SUBSCRIPTION_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function ManageSubscriptionButton({ store }: { store: Store }) {
  const { t } = useTranslation('premium');
  const { links } = useDevice();
  const { showError } = useToast();
  return (
    <Button
      label={t('manage')}
      variant="secondary"
      icon={ExternalLink}
      onPress={() => links.openUrl(SUBSCRIPTION_URLS[store]).catch(showError)}
    />
  );
}
