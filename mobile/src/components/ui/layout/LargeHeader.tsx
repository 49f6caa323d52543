import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from '../text/Text';
import { Row } from './Row';
import { useLayoutDensity } from './useLayoutDensity';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a tab's first screen. The actions move above a title that leaves them no room. */
export function LargeHeader({ title, subtitle, actions }: LargeHeaderProps) {
  const { isNarrow } = useLayoutDensity();

  return (
    <View style={styles.header}>
      <Row gap="xs" style={styles.titleRow}>
        <Text
          variant={isNarrow ? 'mediumTitle' : 'largeTitle'}
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        <Row gap={isNarrow ? 'xs' : 'sm'}>{actions}</Row>
      </Row>
      {subtitle ? <Text color="inkSoft">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  titleRow: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1 },
});
