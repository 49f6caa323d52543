import {
  countActiveFilters,
  DEFAULT_FILTERS,
  getEffectiveFilters,
} from '@homefolk/contract/rules/filters';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../queries';
import {
  useFilters,
  useUpdateFilters,
} from '../../queries/discovery/useFilters';
import { Button, EmptyState, useToast } from '../ui';
import { FirstDayActions } from './FirstDayActions';
import { WidenDistanceButton } from './WidenDistanceButton';

export function NoMatches() {
  const { t } = useTranslation('discovery');
  const { isPremium } = useMe();
  const { showError } = useToast();
  const { data: filters = DEFAULT_FILTERS } = useFilters();
  const update = useUpdateFilters(showError);
  const hasActiveFilters =
    countActiveFilters(getEffectiveFilters(filters, isPremium)) > 0;

  /** Keeps the distance, and any advanced filters that are saved but inactive. */
  function clearFilters() {
    update.mutate({
      body: {
        ...DEFAULT_FILTERS,
        maxDistanceKm: filters.maxDistanceKm,
        advanced: isPremium ? DEFAULT_FILTERS.advanced : {},
      },
    });
  }

  return (
    <>
      <EmptyState
        icon={Compass}
        title={t('empty.title')}
        message={hasActiveFilters ? t('empty.filtered') : t('empty.message')}
      >
        {filters.maxDistanceKm !== 'any' && (
          <WidenDistanceButton fallbackDistance="any" />
        )}
        {hasActiveFilters && (
          <Button
            variant="secondary"
            label={t('empty.clearFilters')}
            isLoading={update.isPending}
            onPress={clearFilters}
          />
        )}
      </EmptyState>
      <FirstDayActions />
    </>
  );
}
