import { useTranslation } from 'react-i18next';
import { DecisionList } from '../../components/safety/moderation/DecisionList';
import { Header, Screen } from '../../components/ui';

export function SanctionsScreen() {
  const { t } = useTranslation('safety');
  return (
    <Screen header={<Header title={t('sanctions.title')} />}>
      <DecisionList listName="sanctions" />
    </Screen>
  );
}
