import type { RouteResponse } from '@homefolk/contract';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { lockMembers } from '../members/memberLock';
import { connectPair } from './connectPair';
import { createRequest } from './createRequest';
import { getPairState } from './relationship';
import { getRequest } from './requestLists';

/** Sends an introduction. If the recipient has already sent one, this accepts theirs at no cost. */
export function sendRequest(
  context: Context,
  fromId: string,
  { toId, note }: { toId: string; note: string },
): Promise<RouteResponse<'POST /requests'>> {
  return runInTransaction(context, async transaction => {
    await lockMembers(transaction, [fromId, toId]);
    const pair = await getPairState(transaction, fromId, toId);
    if (pair.isSelf) {
      throw new ApiError(
        'invalid_input',
        "toId must not be the sender's own id",
        { fields: { toId: 'self' } },
      );
    }
    if (pair.chatChannelId) {
      throw new ApiError(
        'already_connected',
        'The sender is already connected with toId',
      );
    }
    if (pair.openRequest?.isOwn) {
      throw new ApiError(
        'request_pending',
        'A request to toId is already pending',
      );
    }
    if (pair.openRequest) {
      const chatChannelId = await connectPair(transaction, [fromId, toId], {
        fromId,
        note,
      });
      const crossedRequest = await getRequest(
        transaction,
        fromId,
        pair.openRequest.id,
      );
      return { ...crossedRequest, chatChannelId };
    }
    if (pair.restriction === 'too_soon') {
      throw new ApiError(
        'request_too_soon',
        'The cooldown for requests to toId has not ended',
      );
    }
    if (pair.restriction) {
      throw new ApiError(
        'cannot_request',
        'The request policy of toId excludes the sender',
      );
    }
    const request = await createRequest(transaction, { fromId, toId, note });
    return { ...request, chatChannelId: null };
  });
}
