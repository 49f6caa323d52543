import type { OpenGroup } from '@homefolk/contract';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { NewRequestButton } from '../connections/NewRequestButton';
import { SafetyMenuButton } from '../connections/SafetyMenuButton';
import { WithdrawButton } from '../connections/WithdrawButton';
import { Button, Card, MemberText, StatusBadge } from '../ui';
import { GroupRow } from './GroupRow';
import { JoinGroupSheet } from './JoinGroupSheet';

function MembershipAction({ group }: { group: OpenGroup }) {
  const { t } = useTranslation(['groups', 'connections']);
  const navigation = useAppNavigation();

  if (group.isMember) {
    return (
      <Button
        label={t('open.openChat')}
        icon={MessageCircle}
        variant="secondary"
        size="small"
        onPress={() =>
          navigation.navigate('Conversation', { channelId: group.id })
        }
      />
    );
  }
  if (group.requestId) {
    return (
      <>
        <StatusBadge
          icon={Clock}
          tone="gold"
          label={t('connections:requests.waiting')}
        />
        <WithdrawButton requestId={group.requestId} size="small" />
      </>
    );
  }
  return (
    <NewRequestButton
      label={t('join.action')}
      variant="tonal"
      size="small"
      renderSheet={callbacks => <JoinGroupSheet {...callbacks} group={group} />}
    />
  );
}

export function OpenGroupCard({ group }: { group: OpenGroup }) {
  const { t } = useTranslation('groups');
  return (
    <Card role="article">
      <GroupRow
        group={group}
        subtitle={t('memberCount', { count: group.memberCount })}
        trailing={
          <SafetyMenuButton
            target={{ targetType: 'group', targetId: group.id }}
          />
        }
      />
      {group.description ? <MemberText>{group.description}</MemberText> : null}
      <MembershipAction key={group.id} group={group} />
    </Card>
  );
}
