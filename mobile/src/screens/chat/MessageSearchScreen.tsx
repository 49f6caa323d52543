import type { Message } from '@homefolk/contract';
import { CHAT_SEARCH_LIMITS } from '@homefolk/contract/rules/chat';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchResultCard } from '../../components/chat/SearchResultCard';
import {
  EmptyState,
  Header,
  PagedList,
  Screen,
  SearchField,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation';
import { getMessageId, useMessageSearch } from '../../queries/chat/messages';

export function MessageSearchScreen({
  route,
  navigation,
}: ScreenProps<'MessageSearch'>) {
  const { t } = useTranslation('chat');
  const { channelId } = route.params;
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText).trim();
  const results = useMessageSearch(channelId, debouncedText);

  const renderResult = useCallback(
    (message: Message) => (
      <SearchResultCard
        message={message}
        onPress={() =>
          navigation.popTo('Conversation', { channelId, messageId: message.id })
        }
      />
    ),
    [navigation, channelId],
  );

  return (
    <Screen
      header={
        <Header hasDivider={false}>
          <SearchField
            autoFocus
            label={t('search.title')}
            value={searchText}
            maxLength={CHAT_SEARCH_LIMITS.max}
            onChangeText={setSearchText}
          />
        </Header>
      }
    >
      {debouncedText === '' ? (
        <EmptyState
          icon={Search}
          title={t('search.title')}
          message={t('search.hint')}
        />
      ) : (
        <PagedList
          query={results}
          getKey={getMessageId}
          renderItem={renderResult}
          empty={
            <EmptyState
              icon={SearchX}
              title={t('search.noMatch.title')}
              message={t('search.noMatch.message')}
            />
          }
        />
      )}
    </Screen>
  );
}
