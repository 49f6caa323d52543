import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { SettingsCard, SwitchRow, TextField } from '../../ui';
import type { ProfileFieldsProps } from './validateProfileForm';

export function BackgroundFields({
  form,
  errors,
  onChange,
}: ProfileFieldsProps) {
  const { t } = useTranslation('accounts');
  return (
    <>
      <TextField
        label={t('form.profession')}
        value={form.profession}
        error={errors.profession}
        onChangeText={profession => onChange({ profession })}
        containerStyle={styles.field}
      />
      {!form.bornHere && (
        <TextField
          label={t('form.arrivalYear')}
          value={form.arrivalYear}
          error={errors.arrivalYear}
          onChangeText={arrivalYear => onChange({ arrivalYear })}
          inputMode="numeric"
          maxLength={4}
          containerStyle={styles.field}
        />
      )}
      <SettingsCard>
        <SwitchRow
          title={t('form.bornHere')}
          isOn={form.bornHere}
          onChange={bornHere => onChange({ bornHere })}
        />
      </SettingsCard>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.md },
});
