import { MEETUP_SCOPES, type MeetupScope } from '@homefolk/contract/rules/feed';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostList } from '../../components/feed/post/PostList';
import {
  Button,
  EmptyState,
  FloatingButton,
  Header,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useMeetups } from '../../queries/feed/useMeetups';

export function MeetupsScreen({ navigation }: ScreenProps<'Meetups'>) {
  const { t } = useTranslation('feed');
  const [scope, setScope] = useState<MeetupScope>('nearby');
  const meetups = useMeetups(scope);
  const isEmpty = meetups.data?.items.length === 0;
  const openComposer = () =>
    navigation.navigate('PostComposer', { kind: 'meetup' });

  return (
    <Screen header={<Header title={t('meetups.title')} />}>
      <PostList
        query={meetups}
        header={
          <SegmentedControl
            options={MEETUP_SCOPES.map(value => ({
              value,
              label: t(`scopes.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        }
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t('meetups.emptyTitle')}
            message={
              scope === 'mine'
                ? t('meetups.emptyMine')
                : t('meetups.emptyMessage')
            }
          >
            <Button label={t('meetups.plan')} onPress={openComposer} />
          </EmptyState>
        }
        hasFloatingButton
      />
      {!isEmpty && (
        <FloatingButton label={t('meetups.plan')} onPress={openComposer} />
      )}
    </Screen>
  );
}
