import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="label" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
});
