import type { VerificationSummary } from '@homefolk/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SettingsCard,
  SettingsRow,
} from '../../components/ui';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { usePagedRouteQuery } from '../../queries';

function RequestCard({ id, firstName, createdAt }: VerificationSummary) {
  const { navigate } = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  return (
    <SettingsCard>
      <SettingsRow
        leading={<Avatar name={firstName} url={null} size={44} />}
        title={firstName}
        subtitle={formatRelativeTime(createdAt)}
        onPress={() => navigate('VerificationReview', { requestId: id })}
      />
    </SettingsCard>
  );
}

const getRequestId = (request: VerificationSummary) => request.id;
const renderRequest = (request: VerificationSummary) => (
  <RequestCard {...request} />
);

export function VerificationQueueScreen() {
  const { t } = useTranslation('verification');
  const requests = usePagedRouteQuery({
    resource: 'moderation',
    route: 'GET /moderation/verifications',
    input: { query: {} },
  });
  return (
    <Screen header={<Header title={t('queue.title')} />}>
      <PagedList
        query={requests}
        getKey={getRequestId}
        renderItem={renderRequest}
        empty={
          <EmptyState
            icon={BadgeCheck}
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
