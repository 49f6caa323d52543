import type { MemberSummary } from '@homefolk/contract';
import { GUEST_STATUSES } from '@homefolk/contract/rules/feed';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestCard } from '../../components/feed/meetup/GuestCard';
import {
  EmptyState,
  Header,
  Notice,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useGuests } from '../../queries/feed/useMeetups';
import { usePost } from '../../queries/feed/usePosts';

const getGuestId = (guest: MemberSummary) => guest.id;

export function MeetupGuestsScreen({ route }: ScreenProps<'MeetupGuests'>) {
  const { postId } = route.params;
  const { t } = useTranslation(['feed', 'errors']);
  const [status, setStatus] = useState(route.params.status);
  const meetup = usePost(postId).data?.meetup;
  const guests = useGuests(postId, status);
  const isHostView = meetup?.viewerStatus === 'host';

  const renderGuest = useCallback(
    (guest: MemberSummary) => (
      <GuestCard
        key={guest.id}
        postId={postId}
        guest={guest}
        status={status}
        isHostView={isHostView}
      />
    ),
    [postId, status, isHostView],
  );

  const hostControls = isHostView && (
    <>
      <SegmentedControl
        options={GUEST_STATUSES.map(value => ({
          value,
          label: t(`guests.statuses.${value}`),
          badgeCount: value === 'requested' ? meetup.requestedCount : 0,
        }))}
        value={status}
        onChange={setStatus}
      />
      {meetup.isFull && (
        <Notice tone="gold" message={t('errors:meetup_full')} />
      )}
    </>
  );

  return (
    <Screen header={<Header title={t('guests.title')} />}>
      <PagedList
        query={guests}
        getKey={getGuestId}
        renderItem={renderGuest}
        header={hostControls}
        empty={
          <EmptyState
            icon={Users}
            title={t('guests.emptyTitle')}
            message={t('guests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
