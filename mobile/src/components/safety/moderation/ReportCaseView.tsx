import type { ModerationReport, ReportDetail } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../theme';
import {
  Card,
  MemberText,
  Notice,
  Row,
  SectionLabel,
  StatusBadge,
  Text,
} from '../../ui';
import { DecisionDetails } from '../DecisionDetails';
import { ACTION_ICON_PROPS } from '../safetyIcons';
import { useTimestampFormatter } from '../useTimestampFormatter';
import { EvidenceSection } from './EvidenceSection';
import { MemberRecordCard } from './MemberRecordCard';

function ReportLine({ report }: { report: ModerationReport }) {
  const { t } = useTranslation('safety');
  const { formatRelativeTime } = useFormatters();
  return (
    <View style={styles.report}>
      <Row canWrap>
        <StatusBadge tone="gold" label={t(`reasons.${report.reason}`)} />
        <Text variant="secondary">{formatRelativeTime(report.createdAt)}</Text>
      </Row>
      {report.comment ? (
        <MemberText selectable>{report.comment}</MemberText>
      ) : null}
    </View>
  );
}

export function ReportCaseView({ detail }: { detail: ReportDetail }) {
  const { t } = useTranslation('safety');
  const formatTimestamp = useTimestampFormatter();
  const { content, revisions, member, decision } = detail;
  const { before, after } = detail.context;
  const memberName = member.firstName;

  return (
    <>
      {decision && (
        <>
          <Notice
            {...ACTION_ICON_PROPS[decision.action]}
            title={t(`events.${decision.action}`)}
            message={formatTimestamp(decision.createdAt)}
          />
          <DecisionDetails decision={decision} />
        </>
      )}
      {content ? (
        <EvidenceSection
          title={t('review.content')}
          items={[content]}
          memberName={memberName}
        />
      ) : (
        <Notice tone="neutral" message={t('review.erased')} />
      )}
      {revisions.length > 0 && (
        <EvidenceSection
          title={t('review.revisions')}
          items={revisions}
          memberName={memberName}
        />
      )}
      <SectionLabel>
        {t('queue.reportCount', { total: detail.reportCount })}
      </SectionLabel>
      <Card>
        {detail.reports.map(report => (
          <ReportLine key={report.id} report={report} />
        ))}
      </Card>
      {content && before.length + after.length > 0 && (
        <EvidenceSection
          title={t('review.context')}
          items={[...before, content, ...after]}
          memberName={memberName}
          highlightedId={content.id}
        />
      )}
      <SectionLabel>{t('record.title')}</SectionLabel>
      <MemberRecordCard member={member} />
    </>
  );
}

const styles = StyleSheet.create({ report: { gap: spacing.xs } });
