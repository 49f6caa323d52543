import type { Message } from '@homefolk/contract';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { Card, MemberName, MemberText, Row, Text } from '../ui';
import { useChatLabels } from './useChatLabels';

interface SearchResultCardProps {
  message: Message;
  onPress: () => void;
}

export function SearchResultCard({ message, onPress }: SearchResultCardProps) {
  const { formatTimeOrDay } = useFormatters();
  const { getSummary } = useChatLabels();

  return (
    <Card style={styles.card} onPress={onPress}>
      <Row style={styles.heading}>
        <MemberName name={message.senderName} />
        <Text variant="secondary">{formatTimeOrDay(message.sentAt)}</Text>
      </Row>
      <MemberText numberOfLines={3}>{getSummary(message)}</MemberText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { justifyContent: 'space-between' },
});
