import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/app/TabHeader';

export function RequestsScreen() {
  const { t } = useTranslation('shell');
  return <TabHeader title={t('tabs.requests')} />;
}
