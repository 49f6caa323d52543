import type { Message } from '@homefolk/contract';
import type { ReactionEmoji } from '@homefolk/contract/rules/chat';
import { useMe } from '../../queries';
import { useSetReaction } from '../../queries/chat/reactions';
import { useToast } from '../ui';

/** A member has one reaction to a message. Choosing it again removes it. */
export function useOwnReaction({ id, reactions }: Message) {
  const viewerId = useMe().id;
  const { showError } = useToast();
  const { mutate } = useSetReaction(id, showError);
  const ownEmoji = reactions?.find(({ memberIds }) =>
    memberIds.includes(viewerId),
  )?.emoji;

  return {
    ownEmoji,
    toggleReaction: (emoji: ReactionEmoji) =>
      mutate({
        params: { id },
        body: { emoji: emoji === ownEmoji ? null : emoji },
      }),
  };
}
