import Activity from 'lucide-react-native/icons/activity';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../queries';
import {
  SectionLabel,
  SettingsCard,
  SettingsRow,
  SwitchRow,
  Text,
  TextField,
} from '../ui';
import { CultureTagPicker } from './CultureTagPicker';
import type { FilterFieldsProps } from './filterForm';
import { RangeFields } from './RangeFields';

const ADVANCED_FILTERS = [
  { name: 'culture', icon: Tags },
  { name: 'arrivalYear', icon: PlaneLanding },
  { name: 'profession', icon: BriefcaseBusiness },
  { name: 'recentlyActive', icon: Activity },
] as const;

export function AdvancedFilterFields({
  form,
  invalidFields,
  onChange,
}: FilterFieldsProps) {
  const { t } = useTranslation('discovery');
  const { homeCountry } = useMe();

  return (
    <>
      <SectionLabel>{t('advancedFilters.culture')}</SectionLabel>
      <CultureTagPicker
        value={form.cultureTags}
        homeCountry={homeCountry}
        onChange={cultureTags => onChange({ cultureTags })}
      />
      <RangeFields
        labels={{ min: t('filters.arrivedFrom'), max: t('filters.arrivedTo') }}
        placeholders={{ min: t('filters.anyYear'), max: t('filters.anyYear') }}
        value={form.arrivalYear}
        error={
          invalidFields.includes('arrivalYear')
            ? t('filters.yearError')
            : undefined
        }
        onChange={arrivalYear => onChange({ arrivalYear })}
      />
      <TextField
        label={t('advancedFilters.profession')}
        placeholder={t('filters.anyProfession')}
        value={form.profession}
        error={
          invalidFields.includes('profession')
            ? t('filters.professionError')
            : undefined
        }
        onChangeText={profession => onChange({ profession })}
      />
      <SettingsCard>
        <SwitchRow
          icon={Activity}
          title={t('advancedFilters.recentlyActive')}
          subtitle={t('filters.recentlyActiveHint')}
          isOn={form.recentlyActive}
          onChange={recentlyActive => onChange({ recentlyActive })}
        />
      </SettingsCard>
    </>
  );
}

interface LockedFiltersProps {
  hasSavedValues: boolean;
  onPress: () => void;
}

export function LockedAdvancedFilters({
  hasSavedValues,
  onPress,
}: LockedFiltersProps) {
  const { t } = useTranslation('discovery');
  return (
    <>
      <SectionLabel>{t('filters.premium')}</SectionLabel>
      {hasSavedValues && (
        <Text variant="secondary">{t('filters.savedForPremium')}</Text>
      )}
      <SettingsCard>
        {ADVANCED_FILTERS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone="gold"
            title={t(`advancedFilters.${name}`)}
            isLocked
            onPress={onPress}
          />
        ))}
      </SettingsCard>
    </>
  );
}
