import type { Channel } from '@homefolk/contract';
import { CHAT_SEARCH_LIMITS } from '@homefolk/contract/rules/chat';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useChannels } from '../../../queries/chat/channels';
import { spacing } from '../../../theme';
import { EmptyState, PagedList, SearchField } from '../../ui';

interface ChannelListProps {
  renderChannel: (channel: Channel) => ReactNode;
  /** Shown to a member who has no chats. */
  empty?: ReactNode;
  gap?: number;
  hasFloatingButton?: boolean;
}

function getChannelId(channel: Channel) {
  return channel.id;
}

/** The member's chats under a search field. It fills its parent. */
export function ChannelList({
  renderChannel,
  empty,
  gap,
  hasFloatingButton,
}: ChannelListProps) {
  const { t } = useTranslation('chat');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const channels = useChannels(debouncedText);

  return (
    <>
      <SearchField
        label={t('list.search')}
        value={searchText}
        maxLength={CHAT_SEARCH_LIMITS.max}
        containerStyle={styles.search}
        onChangeText={setSearchText}
      />
      <PagedList
        query={channels}
        getKey={getChannelId}
        renderItem={renderChannel}
        gap={gap}
        hasFloatingButton={hasFloatingButton}
        empty={
          debouncedText ? (
            <EmptyState
              icon={SearchX}
              title={t('search.noMatch.title')}
              message={t('search.noMatch.message')}
            />
          ) : (
            empty
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
