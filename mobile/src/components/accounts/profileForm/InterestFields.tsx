import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '../../discovery/LanguagePicker';
import { LookingForPicker } from '../../discovery/LookingForPicker';
import { SectionLabel } from '../../ui';
import { FieldError } from '../FieldError';
import type { ProfileFieldsProps } from './validateProfileForm';

export function InterestFields({ form, errors, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation('accounts');
  return (
    <>
      <SectionLabel>{t('form.languages')}</SectionLabel>
      <FieldError message={errors.languages} />
      <LanguagePicker
        value={form.languages}
        homeCountry={form.homeCountry}
        onChange={languages => onChange({ languages })}
      />
      <SectionLabel>{t('form.lookingFor')}</SectionLabel>
      <LookingForPicker
        value={form.lookingFor}
        onChange={lookingFor => onChange({ lookingFor })}
      />
    </>
  );
}
