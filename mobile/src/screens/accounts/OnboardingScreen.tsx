import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

export function OnboardingScreen() {
  const { t } = useTranslation('errors');
  return <Text>{t('onboarding_required')}</Text>;
}
