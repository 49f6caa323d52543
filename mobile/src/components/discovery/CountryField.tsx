import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReferenceNames } from '../../data';
import { spacing } from '../../theme';
import {
  SectionLabel,
  SettingsCard,
  SettingsRow,
  Text,
  useSheets,
} from '../ui';
import { CountryFlag } from './CountryFlag';
import { CountryPickerSheet } from './CountryPickerSheet';

interface CountryFieldProps {
  label: string;
  value: string | null;
  error?: string | null;
  onChange: (countryCode: string) => void;
}

export function CountryField({
  label,
  value,
  error,
  onChange,
}: CountryFieldProps) {
  const { t } = useTranslation('discovery');
  const { getCountryName } = useReferenceNames();
  const { showSheet } = useSheets();

  function openPicker() {
    showSheet(close => (
      <CountryPickerSheet
        title={label}
        selected={value}
        onSelect={onChange}
        onClose={close}
      />
    ));
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <SettingsCard>
        {value ? (
          <SettingsRow
            title={getCountryName(value)}
            leading={<CountryFlag countryCode={value} />}
            onPress={openPicker}
          />
        ) : (
          <SettingsRow
            title={t('pickers.chooseCountry')}
            icon={Globe}
            onPress={openPicker}
          />
        )}
      </SettingsCard>
      {error ? (
        <Text
          variant="secondary"
          color="alert"
          role="alert"
          style={styles.error}
        >
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { paddingHorizontal: spacing.xs },
});
