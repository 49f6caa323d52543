import type { MemberProfile } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { Card, MemberRow, Text } from '../ui';

export function MutualConnections({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation('connections');
  const navigation = useAppNavigation();

  if (profile.mutualConnectionCount === 0) {
    return null;
  }
  return (
    <Card>
      <Text variant="label" role="heading">
        {t('profile.mutualCount', { count: profile.mutualConnectionCount })}
      </Text>
      {profile.mutualConnections.map(member => (
        <MemberRow
          key={member.id}
          member={member}
          avatarSize={40}
          onPress={() => navigation.push('Profile', { memberId: member.id })}
        />
      ))}
    </Card>
  );
}
