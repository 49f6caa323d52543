import type { GroupSummary } from '@homefolk/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberText, Row, Text } from '../ui';
import { GroupAvatar } from './GroupAvatar';
import { useGroupName } from './useGroupName';

interface GroupRowProps {
  group: GroupSummary;
  subtitle: string;
  trailing?: ReactNode;
}

export function GroupRow({ group, subtitle, trailing }: GroupRowProps) {
  const getGroupName = useGroupName();
  return (
    <Row gap="md">
      <GroupAvatar group={group} />
      <View style={styles.text}>
        <MemberText variant="rowTitle" align="start">
          {getGroupName(group)}
        </MemberText>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
