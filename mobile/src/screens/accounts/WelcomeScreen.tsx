import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

export function WelcomeScreen() {
  const { t } = useTranslation('shell');
  return <Text>{t('appName')}</Text>;
}
