import { FEED_SCOPES, FEED_SEARCH_LIMITS } from '@homefolk/contract/rules/feed';
import { useQueryClient } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { invalidateResources, useMe } from '../../queries';
import { useUpdateFilters } from '../../queries/discovery/useFilters';
import type { FeedFilters } from '../../queries/feed/usePosts';
import {
  Chip,
  ChipGroup,
  IconButton,
  Row,
  SearchField,
  SegmentedControl,
  useToast,
} from '../ui';
import { TopicChips } from './TopicChips';

interface FeedControlsProps {
  /** `q` is undefined while the search field is closed. */
  filters: FeedFilters;
  onChange: (changes: Partial<FeedFilters>) => void;
}

export const FeedControls = memo(({ filters, onChange }: FeedControlsProps) => {
  const { t } = useTranslation(['feed', 'common']);
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const { showVerifiedOnly } = useMe();
  const updateSavedFilters = useUpdateFilters(showError);
  const { scope, topic, kind, q } = filters;
  const isSearchOpen = q !== undefined;

  function toggleVerifiedOnly() {
    updateSavedFilters.mutate(
      { body: { verifiedOnly: !showVerifiedOnly } },
      { onSuccess: () => invalidateResources(queryClient, ['me', 'posts']) },
    );
  }

  return (
    <>
      <Row>
        <View style={styles.scopes}>
          <SegmentedControl
            options={FEED_SCOPES.map(value => ({
              value,
              label: t(`scopes.${value}`),
            }))}
            value={scope}
            onChange={value => onChange({ scope: value })}
          />
        </View>
        <IconButton
          icon={isSearchOpen ? SearchX : Search}
          label={isSearchOpen ? t('closeSearch') : t('common:search')}
          variant={isSearchOpen ? 'primary' : 'raised'}
          onPress={() => onChange({ q: isSearchOpen ? undefined : '' })}
        />
      </Row>
      {isSearchOpen && (
        <SearchField
          label={t('searchLabel')}
          value={q}
          autoFocus
          maxLength={FEED_SEARCH_LIMITS.max}
          onChangeText={text => onChange({ q: text })}
        />
      )}
      <ChipGroup isScrollable>
        <Chip
          label={t('common:verified')}
          isSelected={showVerifiedOnly}
          isDisabled={updateSavedFilters.isPending}
          onPress={toggleVerifiedOnly}
        />
        <Chip
          label={t('questions')}
          isSelected={kind === 'question'}
          onPress={() => onChange({ kind: kind ? undefined : 'question' })}
        />
        <TopicChips
          value={topic}
          onChange={value => onChange({ topic: value })}
        />
      </ChipGroup>
    </>
  );
});

const styles = StyleSheet.create({
  scopes: { flex: 1 },
});
