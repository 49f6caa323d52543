import type { ConnectionRequest } from '@homefolk/contract';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useGroupName } from '../groups/useGroupName';
import { Card, MemberRow, MemberText, StatusBadge, Text } from '../ui';
import { RequestAnswerButtons } from './RequestAnswerButtons';
import { SafetyMenuButton } from './SafetyMenuButton';

export function IncomingRequestCard({
  request,
}: {
  request: ConnectionRequest;
}) {
  const { t } = useTranslation('groups');
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const getGroupName = useGroupName();
  const { id, member, group, note, createdAt } = request;

  if (!member) {
    return null;
  }
  return (
    <Card role="article">
      <MemberRow
        member={member}
        subtitle={formatRelativeTime(createdAt)}
        trailing={
          <SafetyMenuButton
            target={{ targetType: 'request', targetId: id, member }}
          />
        }
        onPress={() => navigation.navigate('Profile', { memberId: member.id })}
      />
      {group && (
        <StatusBadge
          icon={Users}
          label={t('join.incoming', { group: getGroupName(group) })}
        />
      )}
      <MemberText>{note}</MemberText>
      {group && <Text variant="secondary">{t('join.acceptHint')}</Text>}
      {/* The key resets the buttons' state when the list recycles this row. */}
      <RequestAnswerButtons
        key={id}
        requestId={id}
        isJoinRequest={group !== null}
        size="small"
      />
    </Card>
  );
}
