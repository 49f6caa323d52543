import type { Meetup } from '@homefolk/contract';
import { isMeetupOpen } from '@homefolk/contract/rules/feed';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import { useIsOnline } from '../../../queries';
import {
  useJoinMeetup,
  useLeaveMeetup,
} from '../../../queries/feed/useMeetups';
import { Button, StatusBadge, useSheets, useToast } from '../../ui';

interface MeetupAttendanceProps {
  postId: string;
  meetup: Meetup;
}

/** The viewer's next step for a meetup, or the reason why there is none. */
export function MeetupAttendance({ postId, meetup }: MeetupAttendanceProps) {
  const { t } = useTranslation('feed');
  const navigation = useAppNavigation();
  const { showActions } = useSheets();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const joinMeetup = useJoinMeetup();
  const leaveMeetup = useLeaveMeetup();
  const { viewerStatus } = meetup;
  const params = { id: postId };

  function showLeaveAction() {
    void showActions({
      actions: [
        {
          label: t('meetup.leave'),
          icon: CalendarX,
          isDestructive: true,
          onPress: () => leaveMeetup.mutateAsync({ params }).catch(showError),
        },
      ],
    });
  }

  if (meetup.isCancelled) {
    return (
      <StatusBadge
        label={t('meetup.cancelled')}
        tone="alert"
        icon={CalendarX}
      />
    );
  }
  if (!isMeetupOpen(meetup, new Date())) {
    return <StatusBadge label={t('meetup.closed')} tone="neutral" />;
  }
  if (viewerStatus === 'host') {
    return meetup.requestedCount > 0 ? (
      <Button
        label={t('meetup.reviewRequests', { total: meetup.requestedCount })}
        icon={UserCheck}
        size="small"
        onPress={() =>
          navigation.navigate('MeetupGuests', { postId, status: 'requested' })
        }
      />
    ) : (
      <StatusBadge label={t('meetup.hosting')} />
    );
  }
  if (viewerStatus === 'declined') {
    return <StatusBadge label={t('meetup.declined')} tone="neutral" />;
  }
  if (viewerStatus !== null) {
    return (
      <Button
        label={t(`meetup.attendance.${viewerStatus}`)}
        icon={viewerStatus === 'going' ? Check : Clock}
        variant="tonal"
        size="small"
        isLoading={leaveMeetup.isPending}
        onPress={showLeaveAction}
      />
    );
  }
  if (meetup.isFull) {
    return <StatusBadge label={t('meetup.full')} tone="gold" />;
  }
  return (
    <Button
      label={meetup.approveGuests ? t('meetup.askToJoin') : t('meetup.join')}
      size="small"
      isLoading={joinMeetup.isPending}
      isDisabled={!isOnline}
      onPress={() => joinMeetup.mutateAsync({ params }).catch(showError)}
    />
  );
}
