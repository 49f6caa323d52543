import type { ReportDetail } from '@homefolk/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { DecisionButtons } from '../../components/safety/moderation/DecisionButtons';
import { ReportButtons } from '../../components/safety/moderation/ReportButtons';
import { ReportCaseView } from '../../components/safety/moderation/ReportCaseView';
import { Header, IconButton, QueryView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useReportDetail } from '../../queries/safety/moderation';

function renderButtons(detail: ReportDetail, onResolved: () => void) {
  const { decision } = detail;
  if (!decision) {
    return <ReportButtons detail={detail} onResolved={onResolved} />;
  }
  const canLift = decision.action !== 'dismiss' && !decision.liftedAt;
  return canLift && <DecisionButtons decision={decision} />;
}

export function ReportReviewScreen({
  route,
  navigation,
}: ScreenProps<'ReportReview'>) {
  const { t } = useTranslation('safety');
  const { reportId, queueFilter } = route.params;
  const query = useReportDetail(reportId, queueFilter);
  const detail = query.data;
  const nextReportId = queueFilter && detail?.nextReportId;
  // Loads the next report ahead, so that it shows as soon as this one is decided.
  useReportDetail(nextReportId, queueFilter);

  function openNextReport() {
    if (nextReportId) {
      navigation.setParams({ reportId: nextReportId });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      key={reportId}
      isScrollable
      header={
        <Header
          title={detail && t(`targets.${detail.targetType}`)}
          actions={
            nextReportId && (
              <IconButton
                icon={ArrowRight}
                label={t('review.skip')}
                color="brand"
                onPress={openNextReport}
              />
            )
          }
        />
      }
      footer={detail && renderButtons(detail, openNextReport)}
    >
      <QueryView query={query}>
        {data => <ReportCaseView detail={data} />}
      </QueryView>
    </Screen>
  );
}
