import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Icon, Row, Text } from '../../ui';

/** Says what other members see of the field above. */
export function VisibilityNote({ children }: { children: string }) {
  return (
    <Row style={styles.note}>
      <Icon icon={Eye} size={16} color="inkSoft" />
      <Text variant="secondary" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
