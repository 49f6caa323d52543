import type { QueueFilter, QueueItem } from '@homefolk/contract';
import {
  MAX_QUEUE_COUNT,
  QUEUE_REASONS,
} from '@homefolk/contract/rules/moderation';
import { REPORT_TARGET_TYPES } from '@homefolk/contract/rules/safety';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import {
  useModerationCounts,
  useReportQueue,
} from '../../../queries/safety/moderation';
import {
  Button,
  ChipGroup,
  EmptyState,
  PagedList,
  Row,
  SectionLabel,
  StatusBadge,
} from '../../ui';
import { TARGET_ICONS } from '../safetyIcons';
import { FilterChip } from './FilterChip';
import { SummaryCard } from './SummaryCard';

function getReportId(item: QueueItem) {
  return item.id;
}

function QueueItemCard({
  item,
  queueFilter,
}: {
  item: QueueItem;
  queueFilter: QueueFilter;
}) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  return (
    <SummaryCard
      icon={TARGET_ICONS[item.targetType]}
      title={item.memberName}
      subtitle={t(`targets.${item.targetType}`)}
      createdAt={item.createdAt}
      onPress={() =>
        navigation.navigate('ReportReview', { reportId: item.id, queueFilter })
      }
    >
      <Row canWrap>
        {item.reportCount > 1 && (
          <StatusBadge
            tone="alert"
            icon={Flag}
            label={t('queue.reportCount', { total: item.reportCount })}
          />
        )}
        {item.reasons.map(reason => (
          <StatusBadge
            key={reason}
            tone="gold"
            label={t(`reasons.${reason}`)}
          />
        ))}
      </Row>
    </SummaryCard>
  );
}

export function ReportQueueList({ header }: { header: ReactNode }) {
  const { t } = useTranslation(['safety', 'common']);
  const [filter, setFilter] = useState<QueueFilter>({});
  const queue = useReportQueue(filter);
  const counts = useModerationCounts(filter);
  const caseCount = counts.data?.caseCount ?? 0;
  const total =
    caseCount < MAX_QUEUE_COUNT
      ? caseCount
      : t('common:countOverflow', { max: MAX_QUEUE_COUNT });
  const renderItem = useCallback(
    (item: QueueItem) => <QueueItemCard item={item} queueFilter={filter} />,
    [filter],
  );

  return (
    <PagedList
      query={{
        ...queue,
        refetch: () => Promise.all([queue.refetch(), counts.refetch()]),
      }}
      getKey={getReportId}
      renderItem={renderItem}
      header={
        <>
          {header}
          <ChipGroup>
            <FilterChip
              title={t('queue.kind')}
              options={REPORT_TARGET_TYPES}
              value={filter.targetType}
              getLabel={option =>
                option ? t(`targets.${option}`) : t('queue.allKinds')
              }
              onChange={targetType => setFilter({ ...filter, targetType })}
            />
            <FilterChip
              title={t('decision.reason')}
              options={QUEUE_REASONS}
              value={filter.reason}
              getLabel={option =>
                option ? t(`reasons.${option}`) : t('queue.allReasons')
              }
              onChange={reason => setFilter({ ...filter, reason })}
            />
          </ChipGroup>
          {caseCount > 0 && (
            <SectionLabel>{t('queue.waiting', { total })}</SectionLabel>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={ShieldCheck}
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        >
          {(filter.targetType || filter.reason) && (
            <Button
              label={t('queue.clearFilters')}
              variant="tonal"
              onPress={() => setFilter({})}
            />
          )}
        </EmptyState>
      }
    />
  );
}
