import type { Message, Reaction } from '@homefolk/contract';
import type { ReactionEmoji } from '@homefolk/contract/rules/chat';
import { useMutationState, type MutationState } from '@tanstack/react-query';
import { useMe } from '..';
import type { ApiInput } from '../../services/apiClient';
import { useMessageMutation } from './messages';

const REACTION_ROUTE = 'PUT /messages/:id/reaction';

type ReactionState = MutationState<
  Message,
  Error,
  ApiInput<typeof REACTION_ROUTE>
>;

export function useSetReaction(
  messageId: string,
  onError: (error: Error) => void,
) {
  return useMessageMutation(REACTION_ROUTE, onError, [
    REACTION_ROUTE,
    messageId,
  ]);
}

/** Returns `reactions` with `emoji` as the only reaction of `memberId`. Null removes theirs. */
function applyReaction(
  reactions: Reaction[],
  memberId: string,
  emoji: ReactionEmoji | null,
): Reaction[] {
  const isNewEmoji =
    emoji !== null && !reactions.some(reaction => reaction.emoji === emoji);
  const allReactions = isNewEmoji
    ? [...reactions, { emoji, memberIds: [] }]
    : reactions;
  return allReactions
    .map(reaction => {
      const otherIds = reaction.memberIds.filter(id => id !== memberId);
      return {
        emoji: reaction.emoji,
        memberIds:
          reaction.emoji === emoji ? [...otherIds, memberId] : otherIds,
      };
    })
    .filter(({ memberIds }) => memberIds.length > 0);
}

/** Returns `message` with the viewer's unconfirmed reaction. The cache is unchanged, so a failure needs no rollback. */
export function usePendingReaction(message: Message): Message {
  const viewerId = useMe().id;
  const input = useMutationState<ReactionState>({
    filters: { mutationKey: [REACTION_ROUTE, message.id], status: 'pending' },
  }).at(-1)?.variables;

  if (!input) {
    return message;
  }
  const reactions = applyReaction(
    message.reactions ?? [],
    viewerId,
    input.body.emoji,
  );
  return { ...message, reactions };
}
