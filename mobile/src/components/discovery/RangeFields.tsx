import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Row, Text, TextField } from '../ui';
import type { RangeText } from './filterForm';

const RANGE_BOUNDS = ['min', 'max'] as const;

interface RangeFieldsProps {
  labels: RangeText;
  placeholders?: RangeText;
  value: RangeText;
  error?: string;
  onChange: (value: RangeText) => void;
}

export function RangeFields({
  labels,
  placeholders,
  value,
  error,
  onChange,
}: RangeFieldsProps) {
  return (
    <View style={styles.range}>
      <Row gap="md" style={styles.fields}>
        {RANGE_BOUNDS.map(bound => (
          <TextField
            key={bound}
            label={labels[bound]}
            placeholder={placeholders?.[bound]}
            value={value[bound]}
            inputMode="numeric"
            onChangeText={text => onChange({ ...value, [bound]: text })}
            containerStyle={styles.field}
          />
        ))}
      </Row>
      {error !== undefined && (
        <Text variant="secondary" color="alert" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: spacing.sm, marginTop: spacing.sm },
  fields: { alignItems: 'flex-end' },
  field: { flex: 1 },
});
