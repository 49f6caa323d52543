import type { DiscoverCard } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDiscoverCards } from '../../queries/discovery/useDiscover';
import { useFilters } from '../../queries/discovery/useFilters';
import { sizes, spacing } from '../../theme';
import { PagedList, SectionLabel, useLayoutDensity } from '../ui';
import { FirstDayActions } from './FirstDayActions';
import { MemberCard, MemberGridSkeleton } from './MemberCard';
import { NoMatches } from './NoMatches';
import { QuickFilters } from './QuickFilters';
import { WidenDistanceButton } from './WidenDistanceButton';

function getCardKey(card: DiscoverCard) {
  return card.id;
}

function renderCard(card: DiscoverCard) {
  return <MemberCard card={card} />;
}

function EndOfResults() {
  const { t } = useTranslation('discovery');
  return (
    <View style={styles.endOfResults}>
      <WidenDistanceButton variant="tonal" />
      <SectionLabel>{t('firstDay.title')}</SectionLabel>
      <FirstDayActions />
    </View>
  );
}

export function MemberGrid() {
  const { hasLargeText } = useLayoutDensity();
  const cards = useDiscoverCards();
  const { data: filters } = useFilters();
  const hasAllPages = Boolean(cards.data?.items.length) && !cards.hasNextPage;

  return (
    <PagedList
      query={cards}
      columnCount={hasLargeText ? 1 : 2}
      getKey={getCardKey}
      renderItem={renderCard}
      header={
        <View style={styles.quickFilters}>
          {filters && <QuickFilters savedFilters={filters} />}
        </View>
      }
      skeleton={<MemberGridSkeleton />}
      empty={<NoMatches />}
      footer={hasAllPages && <EndOfResults />}
    />
  );
}

const styles = StyleSheet.create({
  quickFilters: { minHeight: sizes.touchTarget },
  endOfResults: { gap: spacing.md },
});
