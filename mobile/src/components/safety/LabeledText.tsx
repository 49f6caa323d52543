import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { MemberText, Text } from '../ui';

interface LabeledTextProps {
  label: string;
  text: string | null | undefined;
}

/** Renders nothing if `text` is empty. */
export function LabeledText({ label, text }: LabeledTextProps) {
  return text ? (
    <View style={styles.entry}>
      <Text variant="label">{label}</Text>
      <MemberText align="start">{text}</MemberText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({ entry: { gap: spacing.xxs } });
