import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { Row, SectionLabel, TextField } from '../../ui';
import { FieldError } from '../FieldError';
import type { DateParts } from './profileForm';
import { VisibilityNote } from './VisibilityNote';

const PARTS = [
  { name: 'day', length: 2 },
  { name: 'month', length: 2 },
  { name: 'year', length: 4 },
] as const;

interface BirthDateFieldProps {
  value: DateParts;
  error?: string;
  onChange: (value: DateParts) => void;
}

/** Three number fields, because a native date picker has a preset value and a time zone. */
export function BirthDateField({
  value,
  error,
  onChange,
}: BirthDateFieldProps) {
  const { t } = useTranslation('accounts');
  const inputs = useRef<(TextInput | null)[]>([]);

  return (
    <>
      <SectionLabel>{t('form.birthDate')}</SectionLabel>
      <Row role="group" aria-label={t('form.birthDate')}>
        {PARTS.map(({ name, length }, index) => (
          <TextField
            key={name}
            ref={input => {
              inputs.current[index] = input;
            }}
            label={t(`form.dateParts.${name}`)}
            placeholder={t(`form.dateParts.${name}`)}
            isLabelHidden
            value={value[name]}
            onChangeText={text => {
              onChange({ ...value, [name]: text });
              if (text.length === length) {
                inputs.current[index + 1]?.focus();
              }
            }}
            inputMode="numeric"
            autoComplete={Platform.select({
              native: `birthdate-${name}` as const,
            })}
            maxLength={length}
            selectTextOnFocus
            containerStyle={styles.part}
            style={styles.input}
          />
        ))}
      </Row>
      <FieldError message={error} />
      <VisibilityNote>{t('form.birthDateNote')}</VisibilityNote>
    </>
  );
}

const styles = StyleSheet.create({
  part: { flex: 1 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
