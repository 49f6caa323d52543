import type { Post } from '@homefolk/contract';
import { useIsFocused } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/app/TabHeader';
import { FeedControls } from '../../components/feed/FeedControls';
import { FeedEmptyState } from '../../components/feed/FeedEmptyState';
import { PostList } from '../../components/feed/post/PostList';
import { UnsentItems } from '../../components/feed/UnsentItems';
import {
  FloatingButton,
  IconButton,
  Screen,
  type PagedListRef,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppNavigation } from '../../navigation';
import { useFeed, type FeedFilters } from '../../queries/feed/usePosts';

export function FeedScreen() {
  const { t } = useTranslation(['feed', 'shell']);
  const navigation = useAppNavigation();
  const listRef = useRef<PagedListRef<Post>>(null);
  const [filters, setFilters] = useState<FeedFilters>({ scope: 'nearby' });
  const searchText = useDebouncedValue(filters.q?.trim() || undefined);
  const appliedFilters = { ...filters, q: searchText };
  const feed = useFeed(appliedFilters, useIsFocused());

  const changeFilters = useCallback(
    (changes: Partial<FeedFilters>) =>
      setFilters(current => ({ ...current, ...changes })),
    [],
  );

  const headerActions = (
    <>
      <IconButton
        icon={CalendarDays}
        label={t('meetups.title')}
        variant="raised"
        onPress={() => navigation.navigate('Meetups')}
      />
      <IconButton
        icon={Bookmark}
        label={t('saved.title')}
        variant="raised"
        onPress={() => navigation.navigate('SavedPosts')}
      />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader title={t('shell:tabs.feed')} actions={headerActions} />
      }
    >
      <PostList
        ref={listRef}
        query={feed}
        header={
          <>
            <FeedControls filters={filters} onChange={changeFilters} />
            <UnsentItems
              listedPosts={feed.data?.items ?? []}
              onPostQueued={() => listRef.current?.scrollToTop()}
            />
          </>
        }
        empty={
          <FeedEmptyState filters={appliedFilters} onChange={changeFilters} />
        }
        hasFloatingButton
      />
      <FloatingButton
        label={t('writePost')}
        onPress={() => navigation.navigate('PostComposer')}
      />
    </Screen>
  );
}
