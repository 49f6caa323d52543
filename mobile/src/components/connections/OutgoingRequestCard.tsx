import type { ConnectionRequest } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { GroupRow } from '../groups/GroupRow';
import { Card, MemberRow, MemberText } from '../ui';
import { WithdrawButton } from './WithdrawButton';

export function OutgoingRequestCard({
  request,
}: {
  request: ConnectionRequest;
}) {
  const { t } = useTranslation('connections');
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const { id, member, group, note, createdAt } = request;
  const subtitle = `${t('requests.waiting')} · ${formatRelativeTime(createdAt)}`;

  return (
    <Card role="article">
      {member && (
        <MemberRow
          member={member}
          subtitle={subtitle}
          onPress={() =>
            navigation.navigate('Profile', { memberId: member.id })
          }
        />
      )}
      {group && <GroupRow group={group} subtitle={subtitle} />}
      <MemberText>{note}</MemberText>
      <WithdrawButton key={id} requestId={id} size="small" />
    </Card>
  );
}
