import { Conversation } from '../../components/chat/conversation/Conversation';
import { ConversationSkeleton } from '../../components/chat/conversation/ConversationSkeleton';
import {
  getVisibleData,
  Header,
  QueryPlaceholder,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useChannel } from '../../queries/chat/channels';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const query = useChannel(route.params.channelId);
  const channel = getVisibleData(query);

  return channel ? (
    <Conversation
      channel={channel}
      isChannelSettled={!query.isFetching}
      jumpRequest={route.params}
    />
  ) : (
    <Screen barColor="card" header={<Header />}>
      <QueryPlaceholder query={query} skeleton={<ConversationSkeleton />} />
    </Screen>
  );
}
