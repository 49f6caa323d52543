import type { Connection } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { ConnectionCard } from '../../components/connections/ConnectionCard';
import { ConnectionList } from '../../components/connections/ConnectionList';
import { Header, Screen } from '../../components/ui';

function renderConnection(connection: Connection) {
  return <ConnectionCard connection={connection} />;
}

export function ConnectionsScreen() {
  const { t } = useTranslation('connections');
  return (
    <Screen header={<Header title={t('list.title')} />}>
      <ConnectionList renderConnection={renderConnection} />
    </Screen>
  );
}
