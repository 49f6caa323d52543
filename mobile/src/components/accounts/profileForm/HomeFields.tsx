import { useTranslation } from 'react-i18next';
import { CountryField } from '../../discovery/CountryField';
import { CultureTagPicker } from '../../discovery/CultureTagPicker';
import { SectionLabel } from '../../ui';
import { FieldError } from '../FieldError';
import type { ProfileFieldsProps } from './validateProfileForm';
import { VisibilityNote } from './VisibilityNote';

export function HomeFields({ form, errors, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation('accounts');
  return (
    <>
      <CountryField
        label={t('form.homeCountry')}
        value={form.homeCountry}
        error={errors.homeCountry}
        onChange={homeCountry => onChange({ homeCountry })}
      />
      <SectionLabel>{t('form.cultureTags')}</SectionLabel>
      <FieldError message={errors.cultureTags} />
      <CultureTagPicker
        value={form.cultureTags}
        homeCountry={form.homeCountry}
        onChange={cultureTags => onChange({ cultureTags })}
      />
      <VisibilityNote>{t('form.homeNote')}</VisibilityNote>
    </>
  );
}
