import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import type { Tone } from '../../../theme';
import { Card, IconTile, MemberText, Row, Text } from '../../ui';

interface SummaryCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
  createdAt?: string;
  onPress?: () => void;
  children?: ReactNode;
}

/** An item of the queue, the appeals, the sanctions or the log. */
export function SummaryCard({
  icon,
  tone,
  title,
  subtitle,
  createdAt,
  onPress,
  children,
}: SummaryCardProps) {
  const { formatRelativeTime } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <MemberText variant="rowTitle" align="start">
            {title}
          </MemberText>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        {createdAt ? (
          <Text variant="secondary">{formatRelativeTime(createdAt)}</Text>
        ) : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
