import type { Message } from '@homefolk/contract';
import { createContext, useContext } from 'react';

/** What a message row can ask of its conversation. Every row re-renders when this value changes. */
export interface ConversationActions {
  jumpToMessage(messageId: string): void;
  selectReplyTarget(message: Message): void;
  openMessageMenu(message: Message): void;
}

export const ConversationContext = createContext<ConversationActions | null>(
  null,
);

export function useConversationActions(): ConversationActions {
  const actions = useContext(ConversationContext);
  if (!actions) {
    throw new Error(
      'useConversationActions must be called inside a ConversationContext',
    );
  }
  return actions;
}
