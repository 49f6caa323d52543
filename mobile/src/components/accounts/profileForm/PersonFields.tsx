import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';
import { BirthDateField } from './BirthDateField';
import type { ProfileFieldsProps } from './validateProfileForm';

export function PersonFields({ form, errors, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation('accounts');
  return (
    <>
      <TextField
        label={t('form.firstName')}
        value={form.firstName}
        error={errors.firstName}
        onChangeText={firstName => onChange({ firstName })}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField
        value={form.birthDate}
        error={errors.birthDate}
        onChange={birthDate => onChange({ birthDate })}
      />
    </>
  );
}
