import type { ConnectionRequest } from '@homefolk/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import {
  useIncomingRequests,
  useOutgoingRequests,
} from '../../queries/connections/requests';
import { useGroupInvitations } from '../../queries/groups/groups';
import { InvitationCard } from '../groups/InvitationCard';
import { Button, EmptyState, PagedList } from '../ui';
import { IncomingRequestCard } from './IncomingRequestCard';
import { OutgoingRequestCard } from './OutgoingRequestCard';

export type RequestDirection = 'incoming' | 'outgoing';

function getRequestId(request: ConnectionRequest) {
  return request.id;
}

function renderIncomingRequest(request: ConnectionRequest) {
  return <IncomingRequestCard request={request} />;
}

function renderOutgoingRequest(request: ConnectionRequest) {
  return <OutgoingRequestCard request={request} />;
}

function NoRequests({ direction }: { direction: RequestDirection }) {
  const { t } = useTranslation('connections');
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon={direction === 'incoming' ? Inbox : SendHorizontal}
      title={t(`requests.empty.${direction}.title`)}
      message={t(`requests.empty.${direction}.message`)}
    >
      <Button
        label={t('findPeople')}
        onPress={() => navigation.navigate('Discover')}
      />
      <Button
        label={t('list.open')}
        variant="plain"
        onPress={() => navigation.navigate('Connections')}
      />
    </EmptyState>
  );
}

export function IncomingRequestList() {
  const requests = useIncomingRequests();
  const invitations = useGroupInvitations();
  const hasInvitations = invitations.length > 0;

  return (
    <PagedList
      query={requests}
      getKey={getRequestId}
      renderItem={renderIncomingRequest}
      header={
        hasInvitations &&
        invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))
      }
      empty={!hasInvitations && <NoRequests direction="incoming" />}
    />
  );
}

export function OutgoingRequestList() {
  const requests = useOutgoingRequests();
  return (
    <PagedList
      query={requests}
      getKey={getRequestId}
      renderItem={renderOutgoingRequest}
      empty={<NoRequests direction="outgoing" />}
    />
  );
}
