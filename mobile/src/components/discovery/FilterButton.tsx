import {
  countActiveFilters,
  getEffectiveFilters,
} from '@homefolk/contract/rules/filters';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useIsOnline, useMe } from '../../queries';
import { useFilters } from '../../queries/discovery/useFilters';
import { IconButton, useSheets, useToast } from '../ui';
import { FilterSheet } from './FilterSheet';

export function FilterButton() {
  const { t } = useTranslation('discovery');
  const navigation = useAppNavigation();
  const { isPremium } = useMe();
  const isOnline = useIsOnline();
  const { showSheet } = useSheets();
  const { showError } = useToast();
  const query = useFilters();

  async function openFilterSheet() {
    const { data: filters, error } = query.data ? query : await query.refetch();
    if (!filters) {
      showError(error);
      return;
    }
    showSheet(close => (
      <FilterSheet
        savedFilters={filters}
        onUpgrade={() =>
          navigation.navigate('Upgrade', { reason: 'advanced_filters' })
        }
        onClose={close}
      />
    ));
  }

  return (
    <IconButton
      variant="raised"
      icon={SlidersHorizontal}
      label={t('filters.title')}
      badgeCount={
        query.data &&
        countActiveFilters(getEffectiveFilters(query.data, isPremium))
      }
      isDisabled={!query.data && !isOnline}
      onPress={openFilterSheet}
    />
  );
}
