import { AGE_FILTER_LIMITS } from '@homefolk/contract/rules/filters';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import { useMe } from '../../queries';
import { SectionLabel, SettingsCard, SwitchRow } from '../ui';
import { DistancePicker } from './DistancePicker';
import type { FilterFieldsProps } from './filterForm';
import { LanguagePicker } from './LanguagePicker';
import { LookingForPicker } from './LookingForPicker';
import { RangeFields } from './RangeFields';

export function BasicFilterFields({
  form,
  invalidFields,
  onChange,
}: FilterFieldsProps) {
  const { t } = useTranslation('discovery');
  const { formatNumber } = useFormatters();
  const me = useMe();

  return (
    <>
      <SectionLabel>{t('distance.title')}</SectionLabel>
      <DistancePicker
        value={form.maxDistanceKm}
        onChange={maxDistanceKm => onChange({ maxDistanceKm })}
      />
      <RangeFields
        labels={{ min: t('filters.ageFrom'), max: t('filters.ageTo') }}
        placeholders={{
          min: formatNumber(AGE_FILTER_LIMITS.min),
          max: formatNumber(AGE_FILTER_LIMITS.max),
        }}
        value={form.age}
        error={
          invalidFields.includes('age')
            ? t('filters.ageError', AGE_FILTER_LIMITS)
            : undefined
        }
        onChange={age => onChange({ age })}
      />
      <SectionLabel>{t('filters.languages')}</SectionLabel>
      <LanguagePicker
        value={form.languages}
        suggestions={me.languages}
        onChange={languages => onChange({ languages })}
      />
      <SectionLabel>{t('filters.lookingFor')}</SectionLabel>
      <LookingForPicker
        value={form.lookingFor}
        onChange={lookingFor => onChange({ lookingFor })}
      />
      <SettingsCard>
        <SwitchRow
          icon={BadgeCheck}
          title={t('filters.verifiedOnly')}
          subtitle={t('filters.alsoInFeed')}
          isOn={form.verifiedOnly}
          onChange={verifiedOnly => onChange({ verifiedOnly })}
        />
        <SwitchRow
          icon={House}
          title={t('filters.homeCountryOnly')}
          subtitle={t('filters.alsoInFeed')}
          isOn={form.homeCountryOnly}
          onChange={homeCountryOnly => onChange({ homeCountryOnly })}
        />
      </SettingsCard>
    </>
  );
}
