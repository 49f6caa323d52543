import { useChatSync } from '../../queries/chat/useChatSync';

export function ChatSync() {
  useChatSync();
  return null;
}
