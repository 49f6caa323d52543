import type { MemberRecord } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { Card, MemberRow, Row, SettingsRow, StatusBadge } from '../../ui';
import { ACTION_ICON_PROPS } from '../safetyIcons';

export function MemberRecordCard({ member }: { member: MemberRecord }) {
  const { t } = useTranslation('safety');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { age, status, otherOpenCaseCount, dismissedCaseCount, penalties } =
    member;

  return (
    <Card>
      <MemberRow
        member={{ ...member, avatarUrl: null }}
        subtitle={t('record.joined', { date: formatDate(member.joinedAt) })}
      />
      <Row canWrap>
        {status !== 'active' && (
          <StatusBadge tone="alert" label={t(`record.statuses.${status}`)} />
        )}
        {age !== null && (
          <StatusBadge tone="neutral" label={t('record.age', { age })} />
        )}
        {penalties.length === 0 && (
          <StatusBadge label={t('record.noPenalties')} />
        )}
        {otherOpenCaseCount > 0 && (
          <StatusBadge
            tone="gold"
            label={t('record.openCases', { total: otherOpenCaseCount })}
          />
        )}
        {dismissedCaseCount > 0 && (
          <StatusBadge
            tone="neutral"
            label={t('record.dismissedCases', { total: dismissedCaseCount })}
          />
        )}
      </Row>
      {penalties.length > 0 && (
        <View>
          {penalties.map(({ id, action, reportId, createdAt, liftedAt }) => (
            <SettingsRow
              key={id}
              icon={ACTION_ICON_PROPS[action].icon}
              tone={liftedAt ? 'neutral' : ACTION_ICON_PROPS[action].tone}
              title={t(`events.${action}`)}
              subtitle={liftedAt ? t('decision.lifted') : formatDate(createdAt)}
              onPress={() => navigation.push('ReportReview', { reportId })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
