import type { ModerationDecision } from '@homefolk/contract';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import {
  useDecisionList,
  type DecisionListName,
} from '../../../queries/safety/moderation';
import { EmptyState, MemberText, PagedList } from '../../ui';
import { ACTION_ICON_PROPS } from '../safetyIcons';
import { SummaryCard } from './SummaryCard';

interface DecisionListProps {
  listName: DecisionListName;
}

function DecisionCard({ decision }: { decision: ModerationDecision }) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const { action, reportId, appeal } = decision;
  const openAppeal = appeal?.status === 'open' ? appeal : undefined;
  return (
    <SummaryCard
      {...ACTION_ICON_PROPS[action]}
      title={decision.memberName}
      subtitle={t(`events.${action}`)}
      createdAt={(openAppeal ?? decision).createdAt}
      onPress={() => navigation.navigate('ReportReview', { reportId })}
    >
      <MemberText numberOfLines={2}>
        {openAppeal?.text ?? decision.reason}
      </MemberText>
    </SummaryCard>
  );
}

function getDecisionId(decision: ModerationDecision) {
  return decision.id;
}

function renderDecision(decision: ModerationDecision) {
  return <DecisionCard decision={decision} />;
}

export function DecisionList({ listName }: DecisionListProps) {
  const { t } = useTranslation('safety');
  const decisions = useDecisionList(listName);
  return (
    <PagedList
      query={decisions}
      getKey={getDecisionId}
      renderItem={renderDecision}
      empty={
        <EmptyState
          icon={Scale}
          title={t(`${listName}.emptyTitle`)}
          message={t(`${listName}.emptyMessage`)}
        />
      }
    />
  );
}
