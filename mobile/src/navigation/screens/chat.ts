import { ChatSync } from '../../components/chat/ChatSync';
import { useUnreadTotal } from '../../queries/chat/channels';
import { ChatsScreen } from '../../screens/chat/ChatsScreen';
import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { MessageSearchScreen } from '../../screens/chat/MessageSearchScreen';
import { SharedMediaScreen } from '../../screens/chat/SharedMediaScreen';
import {
  defineScreen,
  type AreaNavigation,
  type TabDefinition,
} from '../areaNavigation';

export const chatsTab: TabDefinition = {
  component: ChatsScreen,
  useBadgeCount: useUnreadTotal,
};

export const chatNavigation: AreaNavigation = {
  screens: [
    defineScreen('Conversation', ConversationScreen, {
      hasTabBar: false,
      getId: ({ params }) => params.channelId,
    }),
    defineScreen('MessageSearch', MessageSearchScreen, { hasTabBar: false }),
    defineScreen('SharedMedia', SharedMediaScreen, { hasTabBar: false }),
  ],
  backgroundComponents: [ChatSync],
};
