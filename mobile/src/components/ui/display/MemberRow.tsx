import type { MemberSummary } from '@homefolk/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';
import { Avatar } from './Avatar';
import { MemberName } from './MemberName';

interface MemberRowProps {
  member: Pick<MemberSummary, 'firstName' | 'avatarUrl' | 'isVerified'>;
  subtitle?: string;
  avatarSize?: number;
  /** Rendered outside the pressable area, so it can hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function MemberRow({
  member,
  subtitle,
  avatarSize,
  trailing,
  onPress,
}: MemberRowProps) {
  const identity = (
    <>
      <Avatar
        name={member.firstName}
        url={member.avatarUrl}
        size={avatarSize}
      />
      <View style={styles.text}>
        <MemberName name={member.firstName} isVerified={member.isVerified} />
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.identity} onPress={onPress}>
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
