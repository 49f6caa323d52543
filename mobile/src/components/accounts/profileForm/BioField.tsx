import { BIO_LIMITS } from '@homefolk/contract/rules/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { TextField } from '../../ui';
import type { ProfileFieldsProps } from './validateProfileForm';

export function BioField({ form, errors, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      label={t('form.bio')}
      placeholder={t('form.bioPlaceholder')}
      value={form.bio}
      error={errors.bio}
      maxCharacters={BIO_LIMITS.max}
      multiline
      onChangeText={bio => onChange({ bio })}
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.md },
});
