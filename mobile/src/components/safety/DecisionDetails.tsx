import type { ModerationDecision, PenaltyNotice } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { Card, Row, StatusBadge } from '../ui';
import { LabeledText } from './LabeledText';
import { TARGET_ICONS } from './safetyIcons';
import { useTimestampFormatter } from './useTimestampFormatter';

const APPEAL_TONES = {
  open: 'gold',
  granted: 'brand',
  denied: 'alert',
} as const;

/** What was decided, why and until when, followed by the appeal. */
export function DecisionDetails({
  decision,
}: {
  decision: PenaltyNotice | ModerationDecision;
}) {
  const { t } = useTranslation('safety');
  const formatTimestamp = useTimestampFormatter();
  const { targetType, presetReason, suspendedUntil, liftedAt, appeal } =
    decision;

  return (
    <>
      <Card>
        <Row canWrap>
          <StatusBadge
            tone="neutral"
            icon={TARGET_ICONS[targetType]}
            label={t(`targets.${targetType}`)}
          />
          {decision.isContentRemoved && (
            <StatusBadge tone="gold" label={t('decision.removed')} />
          )}
          {liftedAt && <StatusBadge label={t('decision.lifted')} />}
        </Row>
        {'excerpt' in decision && (
          <LabeledText label={t('decision.excerpt')} text={decision.excerpt} />
        )}
        <LabeledText
          label={t('decision.reason')}
          text={presetReason ? t(`presets.${presetReason}`) : decision.reason}
        />
        {suspendedUntil && !liftedAt && (
          <LabeledText
            label={t('decision.until')}
            text={formatTimestamp(suspendedUntil)}
          />
        )}
        {'moderatorName' in decision && (
          <LabeledText
            label={t('decision.moderator')}
            text={decision.moderatorName}
          />
        )}
        {appeal?.status !== 'granted' && (
          <LabeledText
            label={t('decision.liftReason')}
            text={decision.liftReason}
          />
        )}
      </Card>
      {appeal && (
        <Card>
          <Row>
            <StatusBadge
              tone={APPEAL_TONES[appeal.status]}
              label={t(`appeal.statuses.${appeal.status}`)}
            />
          </Row>
          <LabeledText label={t('appeal.title')} text={appeal.text} />
          <LabeledText label={t('appeal.response')} text={appeal.response} />
        </Card>
      )}
    </>
  );
}
