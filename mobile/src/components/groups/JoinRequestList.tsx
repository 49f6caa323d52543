import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useIncomingRequests } from '../../queries/connections/requests';
import { IncomingRequestCard } from '../connections/IncomingRequestCard';
import { Button, SectionLabel } from '../ui';

const MAX_SHOWN_REQUESTS = 3;

/** The newest requests to join a group. The Requests tab has them all. */
export function JoinRequestList({ groupId }: { groupId: string }) {
  const { t } = useTranslation('groups');
  const navigation = useAppNavigation();
  const requests = useIncomingRequests(groupId).data?.items ?? [];

  if (requests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('join.requests')}</SectionLabel>
      {requests.slice(0, MAX_SHOWN_REQUESTS).map(request => (
        <IncomingRequestCard key={request.id} request={request} />
      ))}
      {requests.length > MAX_SHOWN_REQUESTS && (
        <Button
          label={t('join.seeAll')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Requests')}
        />
      )}
    </>
  );
}
