import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../../theme';
import { Card } from '../layout/Card';

/** A card of rows with a divider between each pair. */
export function SettingsCard({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          style={[
            styles.row,
            index > 0 && styles.divided,
            { borderColor: colors.line },
          ]}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: 1 },
});
