import { StyleSheet, View } from 'react-native';
import { spacing, type TextVariant } from '../../../theme';
import { MemberText } from '../text/MemberText';
import { VerifiedMark } from './VerifiedMark';

interface MemberNameProps {
  name: string;
  isVerified?: boolean;
  variant?: TextVariant;
}

export function MemberName({
  name,
  isVerified,
  variant = 'rowTitle',
}: MemberNameProps) {
  return (
    <View style={styles.row}>
      <MemberText variant={variant} numberOfLines={1} style={styles.name}>
        {name}
      </MemberText>
      {isVerified && <VerifiedMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexShrink: 1,
  },
  name: { flexShrink: 1 },
});
