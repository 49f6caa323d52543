import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { meTab } from './screens/accounts';
import { chatsTab } from './screens/chat';
import { requestsTab } from './screens/connections';
import { discoverTab } from './screens/discovery';
import { feedTab } from './screens/feed';

export const TABS = [
  {
    ...discoverTab,
    name: 'Discover',
    labelKey: 'tabs.discover',
    icon: Compass,
  },
  { ...feedTab, name: 'Feed', labelKey: 'tabs.feed', icon: Newspaper },
  {
    ...requestsTab,
    name: 'Requests',
    labelKey: 'tabs.requests',
    icon: UserPlus,
  },
  { ...chatsTab, name: 'Chats', labelKey: 'tabs.chats', icon: MessageCircle },
  { ...meTab, name: 'Me', labelKey: 'tabs.me', icon: UserRound },
] as const;

export type Tab = (typeof TABS)[number];
