import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { useAppNavigation } from '../../navigation';
import { SettingsCard, SettingsRow, useToast } from '../ui';

/** What a member can do before anyone is near or has accepted a request. */
export function FirstDayActions() {
  const { t } = useTranslation('discovery');
  const navigation = useAppNavigation();
  const { shareSheet } = useDevice();
  const { showError } = useToast();

  return (
    <SettingsCard>
      <SettingsRow
        icon={MessageCircleQuestionMark}
        title={t('firstDay.question')}
        subtitle={t('firstDay.questionHint')}
        onPress={() =>
          navigation.navigate('PostComposer', { kind: 'question' })
        }
      />
      <SettingsRow
        icon={UsersRound}
        title={t('firstDay.groups')}
        subtitle={t('firstDay.groupsHint')}
        onPress={() => navigation.navigate('OpenGroups')}
      />
      <SettingsRow
        icon={CalendarDays}
        title={t('firstDay.meetups')}
        subtitle={t('firstDay.meetupsHint')}
        onPress={() => navigation.navigate('Meetups')}
      />
      <SettingsRow
        icon={Share2}
        title={t('firstDay.invite')}
        subtitle={t('firstDay.inviteHint')}
        onPress={() =>
          shareSheet.shareText(t('firstDay.invitation')).catch(showError)
        }
      />
    </SettingsCard>
  );
}
