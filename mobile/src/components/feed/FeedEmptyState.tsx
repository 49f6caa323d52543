import Newspaper from 'lucide-react-native/icons/newspaper';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import type { FeedFilters } from '../../queries/feed/usePosts';
import { FirstDayActions } from '../discovery/FirstDayActions';
import { Button, EmptyState } from '../ui';

interface FeedEmptyStateProps {
  filters: FeedFilters;
  onChange: (changes: Partial<FeedFilters>) => void;
}

export function FeedEmptyState({ filters, onChange }: FeedEmptyStateProps) {
  const { t } = useTranslation('feed');
  const navigation = useAppNavigation();
  const { showVerifiedOnly } = useMe();

  const widenScopeButton = filters.scope === 'nearby' && (
    <Button
      label={t('lookEverywhere')}
      variant="secondary"
      onPress={() => onChange({ scope: 'everywhere' })}
    />
  );

  if (filters.q || filters.topic || filters.kind || showVerifiedOnly) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatches.title')}
        message={t('noMatches.message')}
      >
        <Button
          label={t('askQuestion')}
          onPress={() =>
            navigation.navigate('PostComposer', { kind: 'question' })
          }
        />
        {widenScopeButton}
      </EmptyState>
    );
  }
  return (
    <>
      <EmptyState
        icon={Newspaper}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        {widenScopeButton}
      </EmptyState>
      <FirstDayActions />
    </>
  );
}
