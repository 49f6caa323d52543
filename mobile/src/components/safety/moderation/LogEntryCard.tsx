import type { ModerationLogEntry } from '@homefolk/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import { MemberText } from '../../ui';
import { ACTION_ICON_PROPS } from '../safetyIcons';
import { useTimestampFormatter } from '../useTimestampFormatter';
import { SummaryCard } from './SummaryCard';

const EVENT_ICON_PROPS = {
  ...ACTION_ICON_PROPS,
  report_viewed: { icon: Eye, tone: 'neutral' },
  decision_lifted: { icon: ShieldCheck, tone: 'brand' },
  appeal_granted: { icon: Scale, tone: 'brand' },
  appeal_denied: { icon: Scale, tone: 'gold' },
  verification_viewed: { icon: Eye, tone: 'neutral' },
  verification_approved: { icon: BadgeCheck, tone: 'brand' },
  verification_rejected: { icon: BadgeX, tone: 'gold' },
  role_granted: { icon: KeyRound, tone: 'brand' },
  role_revoked: { icon: KeyRound, tone: 'gold' },
} as const;

export function LogEntryCard({ entry }: { entry: ModerationLogEntry }) {
  const { t } = useTranslation('safety');
  const formatTimestamp = useTimestampFormatter();
  const navigation = useAppNavigation();
  const { event, reportId, reason } = entry;
  const isOperatorEvent = event === 'role_granted' || event === 'role_revoked';
  const moderator = isOperatorEvent
    ? t('log.operator')
    : (entry.moderatorName ?? t('record.statuses.deleted'));
  const member = entry.memberName ?? t('record.statuses.deleted');
  const subtitleLines = [
    t('log.people', { member, moderator }),
    formatTimestamp(entry.createdAt),
  ];

  return (
    <SummaryCard
      {...EVENT_ICON_PROPS[event]}
      title={t(`events.${event}`)}
      subtitle={subtitleLines.join('\n')}
      onPress={
        reportId
          ? () => navigation.navigate('ReportReview', { reportId })
          : undefined
      }
    >
      {reason ? <MemberText numberOfLines={3}>{reason}</MemberText> : null}
    </SummaryCard>
  );
}
