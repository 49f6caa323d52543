import type { Group } from '@homefolk/contract';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, MemberText, StatusBadge } from '../ui';
import { GroupAvatar } from './GroupAvatar';
import { useGroupName } from './useGroupName';

export function GroupHero({ group }: { group: Group }) {
  const { t } = useTranslation('groups');
  const getGroupName = useGroupName();

  return (
    <>
      <View style={styles.hero}>
        <GroupAvatar group={group} size={96} />
        <MemberText variant="heading" role="heading" align="center">
          {getGroupName(group)}
        </MemberText>
        {group.listed ? (
          <StatusBadge
            icon={Globe}
            label={t('openGroup')}
            style={styles.badge}
          />
        ) : (
          <StatusBadge
            icon={Lock}
            tone="neutral"
            label={t('privateGroup')}
            style={styles.badge}
          />
        )}
      </View>
      {group.description ? (
        <Card>
          <MemberText hasLinks>{group.description}</MemberText>
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  badge: { alignSelf: 'center' },
});
