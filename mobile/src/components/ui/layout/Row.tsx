import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  canWrap?: boolean;
}

export function Row({ gap = 'sm', canWrap, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        canWrap && styles.wrapped,
        { gap: spacing[gap] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap' },
});
