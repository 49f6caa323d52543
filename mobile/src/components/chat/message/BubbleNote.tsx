import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../ui';
import { useBubblePalette } from './bubblePalette';

/** A line about the message that its sender did not write, such as "Forwarded". */
export function BubbleNote({ icon, text }: { icon: LucideIcon; text: string }) {
  const { softText } = useBubblePalette();
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={softText} />
      <Text variant="secondary" color={softText} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
