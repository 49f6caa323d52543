import { ChatsScreen } from '../../screens/chat/ChatsScreen';
import type { AreaNavigation, TabDefinition } from '../areaNavigation';

export const chatsTab: TabDefinition = { component: ChatsScreen };

export const chatNavigation: AreaNavigation = { screens: [] };
