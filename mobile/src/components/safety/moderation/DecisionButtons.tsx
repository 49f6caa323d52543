import type { ModerationDecision } from '@homefolk/contract';
import {
  DECISION_REASON_LIMITS,
  type AppealOutcome,
} from '@homefolk/contract/rules/moderation';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../queries';
import { ButtonPair, Button, useSheets } from '../../ui';
import { StatementSheet } from '../StatementSheet';

type ReviewOutcome = AppealOutcome | 'lifted';

/** The buttons under a penalty that has not been lifted. */
export function DecisionButtons({
  decision,
}: {
  decision: ModerationDecision;
}) {
  const { t } = useTranslation('safety');
  const api = useApi();
  const { showSheet } = useSheets();
  const params = { id: decision.id };

  function sendOutcome(outcome: ReviewOutcome, reason: string) {
    return outcome === 'lifted'
      ? api.request('POST /moderation/decisions/:id/lift', {
          params,
          body: { reason },
        })
      : api.request('POST /moderation/decisions/:id/resolve-appeal', {
          params,
          body: { outcome, reason },
        });
  }

  function getButtonProps(outcome: ReviewOutcome) {
    const label = t(`review.outcomes.${outcome}`);
    const onPress = () =>
      showSheet(close => (
        <StatementSheet
          title={label}
          submitLabel={label}
          message={
            outcome === 'denied'
              ? t('review.denyMessage')
              : t('review.liftMessage')
          }
          label={t('penalty.message', { name: decision.memberName })}
          limits={DECISION_REASON_LIMITS}
          sendText={reason => sendOutcome(outcome, reason)}
          onClose={close}
        />
      ));
    return { label, onPress };
  }

  if (decision.appeal?.status === 'open') {
    return (
      <ButtonPair
        secondary={getButtonProps('denied')}
        primary={getButtonProps('granted')}
      />
    );
  }
  const liftButtonProps = getButtonProps('lifted');
  return <Button variant="secondary" {...liftButtonProps} />;
}
