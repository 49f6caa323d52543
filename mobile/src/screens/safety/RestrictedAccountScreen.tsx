import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

export function RestrictedAccountScreen() {
  const { t } = useTranslation('errors');
  return <Text>{t('account_suspended')}</Text>;
}
