import type { GroupInvitation } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useRouteMutation } from '../../queries';
import { GROUP_RESOURCES } from '../../queries/groups/groups';
import { AnswerButtons } from '../connections/AnswerButtons';
import { Card, Text, useToast } from '../ui';
import { GroupRow } from './GroupRow';

export function InvitationCard({
  invitation,
}: {
  invitation: GroupInvitation;
}) {
  const { t } = useTranslation('groups');
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const input = { params: { id: invitation.id } };

  const accept = useRouteMutation('POST /group-invitations/:id/accept', {
    invalidates: [...GROUP_RESOURCES, 'requests'],
    onSuccess: group =>
      navigation.navigate('Conversation', { channelId: group.chatChannelId }),
    onError: showError,
  });
  const decline = useRouteMutation('POST /group-invitations/:id/decline', {
    invalidates: ['requests'],
    onError: showError,
  });

  return (
    <Card role="article">
      <GroupRow
        group={invitation.group}
        subtitle={t('invitation.from', { name: invitation.inviter.firstName })}
      />
      <Text>{t('invitation.message')}</Text>
      <AnswerButtons
        size="small"
        isAccepting={accept.isPending}
        isDeclining={decline.isPending}
        onAccept={() => accept.mutate(input)}
        onDecline={() => decline.mutate(input)}
      />
    </Card>
  );
}
