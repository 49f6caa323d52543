import type { ModerationLogEntry } from '@homefolk/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { LogEntryCard } from '../../components/safety/moderation/LogEntryCard';
import { EmptyState, Header, PagedList, Screen } from '../../components/ui';
import { useModerationLog } from '../../queries/safety/moderation';

function getEntryKey(entry: ModerationLogEntry) {
  return String(entry.id);
}

function renderEntry(entry: ModerationLogEntry) {
  return <LogEntryCard entry={entry} />;
}

export function ModerationLogScreen() {
  const { t } = useTranslation('safety');
  const log = useModerationLog();
  return (
    <Screen header={<Header title={t('log.title')} />}>
      <PagedList
        query={log}
        getKey={getEntryKey}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
