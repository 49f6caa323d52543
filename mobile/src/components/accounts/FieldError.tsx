import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';

/** The error of an input that is not a single TextField. */
export function FieldError({ message }: { message?: string }) {
  return message ? (
    <Text
      variant="secondary"
      color="alert"
      role="alert"
      aria-live="polite"
      style={styles.error}
    >
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.xs },
});
