import type { FilterChanges, FilterPrefs } from '@homefolk/contract';
import { mergeFilters } from '@homefolk/contract/rules/filters';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useUpdateFilters } from '../../queries/discovery/useFilters';
import { Chip, ChipGroup, Sheet, useSheets, useToast } from '../ui';
import { DistancePicker } from './DistancePicker';
import { toggleValue } from '../shared/toggleValue';

export function QuickFilters({ savedFilters }: { savedFilters: FilterPrefs }) {
  const { t } = useTranslation(['discovery', 'common']);
  const navigation = useAppNavigation();
  const { showSheet } = useSheets();
  const { showError } = useToast();
  const update = useUpdateFilters(showError);
  const { maxDistanceKm, verifiedOnly, lookingFor } = update.isPending
    ? mergeFilters(savedFilters, update.variables.body ?? {})
    : savedFilters;

  function changeFilters(changes: FilterChanges) {
    update.mutate({ body: changes });
  }

  function openDistanceSheet() {
    showSheet(close => (
      <Sheet title={t('distance.title')}>
        <DistancePicker
          value={maxDistanceKm}
          onChange={distance => {
            close();
            changeFilters({ maxDistanceKm: distance });
          }}
        />
      </Sheet>
    ));
  }

  return (
    <ChipGroup isScrollable>
      <Chip
        role="button"
        label={
          maxDistanceKm === 'any'
            ? t('distance.any')
            : t('distance.within', { distance: maxDistanceKm })
        }
        isSelected={maxDistanceKm !== 'any'}
        onPress={openDistanceSheet}
      />
      <Chip
        label={t('common:verified')}
        isSelected={verifiedOnly}
        onPress={() => changeFilters({ verifiedOnly: !verifiedOnly })}
      />
      <Chip
        label={t('lookingFor.friends')}
        isSelected={lookingFor.includes('friends')}
        onPress={() =>
          changeFilters({ lookingFor: toggleValue(lookingFor, 'friends') })
        }
      />
      <Chip
        role="button"
        icon={UsersRound}
        label={t('firstDay.groups')}
        onPress={() => navigation.navigate('OpenGroups')}
      />
    </ChipGroup>
  );
}
