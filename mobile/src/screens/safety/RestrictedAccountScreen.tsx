import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutRow } from '../../components/accounts/SignOutRow';
import { AppealButton, canAppeal } from '../../components/safety/AppealButton';
import { CommunityRulesRow } from '../../components/safety/CommunityRulesRow';
import { DecisionDetails } from '../../components/safety/DecisionDetails';
import { LabeledText } from '../../components/safety/LabeledText';
import { ACTION_ICON_PROPS } from '../../components/safety/safetyIcons';
import { useTimestampFormatter } from '../../components/safety/useTimestampFormatter';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  Screen,
  SettingsCard,
  SettingsRow,
} from '../../components/ui';
import { useErrorMessage } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useSession } from '../../queries';
import { useSanctionNotice } from '../../queries/safety/notices';
import { useRestrictionCheck } from '../../queries/useRestrictionCheck';

/** The reason and the end date from the server's refusal, which are also available offline. */
function StoredRestriction() {
  const { t } = useTranslation('safety');
  const formatTimestamp = useTimestampFormatter();
  const { reason, until } = useSession().restriction ?? {};

  return reason || until ? (
    <Card>
      <LabeledText label={t('decision.reason')} text={reason} />
      <LabeledText
        label={t('decision.until')}
        text={until && formatTimestamp(until)}
      />
    </Card>
  ) : null;
}

export function RestrictedAccountScreen() {
  const { t } = useTranslation(['safety', 'accounts']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const restrictionCheck = useRestrictionCheck();
  const sanction = useSanctionNotice();
  const notice = sanction.data?.notice;
  const action =
    useSession().restriction?.status === 'banned' ? 'ban' : 'suspend';

  function refreshStatus() {
    void restrictionCheck.refetch();
    void sanction.refetch();
  }

  return (
    <Screen
      isScrollable
      footer={
        notice && canAppeal(notice) ? (
          <AppealButton noticeId={notice.id} />
        ) : (
          <Button
            label={t('restricted.checkAgain')}
            variant="secondary"
            icon={RefreshCw}
            isLoading={sanction.isFetching}
            onPress={refreshStatus}
          />
        )
      }
    >
      <View>
        <EmptyState
          {...ACTION_ICON_PROPS[action]}
          title={t(`notice.penalties.${action}`)}
          message={t(`restricted.messages.${action}`)}
        />
      </View>
      {notice ? <DecisionDetails decision={notice} /> : <StoredRestriction />}
      {sanction.isError && (
        <Notice tone="alert" message={getErrorMessage(sanction.error)} />
      )}
      <SettingsCard>
        <CommunityRulesRow />
        <SettingsRow
          icon={Download}
          title={t('accounts:settings.export')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <SignOutRow />
        <SettingsRow
          icon={Trash}
          tone="alert"
          title={t('accounts:settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsCard>
    </Screen>
  );
}
