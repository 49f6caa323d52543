import type { ModerationNotice } from '@homefolk/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppealButton, canAppeal } from '../../components/safety/AppealButton';
import { CommunityRulesRow } from '../../components/safety/CommunityRulesRow';
import { DecisionDetails } from '../../components/safety/DecisionDetails';
import { LabeledText } from '../../components/safety/LabeledText';
import {
  ACTION_ICON_PROPS,
  TARGET_ICONS,
} from '../../components/safety/safetyIcons';
import {
  Card,
  EmptyState,
  Header,
  Notice,
  QueryView,
  Row,
  Screen,
  SettingsCard,
  StatusBadge,
} from '../../components/ui';
import { useFormatters } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useNotice } from '../../queries/safety/notices';

function NoticeContent({ notice }: { notice: ModerationNotice }) {
  const { t } = useTranslation('safety');
  const { formatDate } = useFormatters();
  const { targetType, createdAt } = notice;

  if (notice.kind === 'penalty') {
    return (
      <>
        <View>
          {notice.liftedAt ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('notice.lifted')}
              message={formatDate(notice.liftedAt)}
            />
          ) : (
            <EmptyState
              {...ACTION_ICON_PROPS[notice.action]}
              title={t(`notice.penalties.${notice.action}`)}
              message={formatDate(createdAt)}
            />
          )}
        </View>
        {notice.liftedAt && notice.isContentRemoved && (
          <Notice tone="neutral" message={t('notice.notRestored')} />
        )}
        <DecisionDetails decision={notice} />
      </>
    );
  }
  return (
    <>
      <View>
        <EmptyState
          icon={ShieldCheck}
          title={t('notice.thanks')}
          message={t(`notice.outcomes.${notice.status}`)}
        />
      </View>
      <Card>
        <Row>
          <StatusBadge
            tone="neutral"
            icon={TARGET_ICONS[targetType]}
            label={t(`targets.${targetType}`)}
          />
        </Row>
        <LabeledText
          label={t('decision.reason')}
          text={t(`reasons.${notice.reason}`)}
        />
        <LabeledText label={t('decision.excerpt')} text={notice.comment} />
        <LabeledText label={t('notice.sentOn')} text={formatDate(createdAt)} />
      </Card>
    </>
  );
}

export function ModerationNoticeScreen({
  route,
}: ScreenProps<'ModerationNotice'>) {
  const { t } = useTranslation('safety');
  const { noticeId } = route.params;
  const query = useNotice(noticeId);
  const isAppealable = query.data?.kind === 'penalty' && canAppeal(query.data);

  return (
    <Screen
      isScrollable
      header={<Header title={t('notice.title')} />}
      footer={isAppealable && <AppealButton noticeId={noticeId} />}
    >
      <QueryView query={query}>
        {notice => (
          <>
            <NoticeContent notice={notice} />
            <SettingsCard>
              <CommunityRulesRow />
            </SettingsCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
