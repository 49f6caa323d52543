import type { MessageQuote } from '@homefolk/contract';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Icon, IconButton, Row } from '../ui';
import { QuoteLines } from './QuoteLines';

interface ComposerPlateProps {
  icon: LucideIcon;
  title: string;
  message: Pick<MessageQuote, 'type' | 'body'>;
  cancelLabel: string;
  onCancel: () => void;
}

/** Shows, above the text field, the message that is being answered or edited. */
export function ComposerPlate({
  icon,
  title,
  message,
  cancelLabel,
  onCancel,
}: ComposerPlateProps) {
  const { colors } = useTheme();
  return (
    <Row gap="lg" style={styles.plate}>
      <Icon icon={icon} color="brand" />
      <View style={[styles.quote, { borderColor: colors.brand }]}>
        <QuoteLines title={title} message={message} />
      </View>
      <IconButton
        icon={X}
        label={cancelLabel}
        color="inkSoft"
        onPress={onCancel}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: { paddingStart: spacing.md, paddingEnd: spacing.xs },
  quote: { flex: 1, paddingStart: spacing.sm, borderStartWidth: 3 },
});
