import type { ChannelDetail, Message } from '@homefolk/contract';
import { useEffect } from 'react';
import { invalidateResources, useMe, useSocketEvent } from '..';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  cacheLastMessage,
  cacheLastMessageChange,
  cacheUnreadState,
  CHANNEL_LIST_KEY,
  countsAsUnread,
  findListedChannel,
  getChannelKey,
  UNREAD_TOTAL_KEY,
  updateChannel,
} from './channelCache';
import { cacheMessage, subscribeToMessages } from './timeline';
import { useBatchedRefetch } from '../useBatchedRefetch';

/** Applies live chat events to the cached conversations, chats list and unread total. */
export function useChatSync(): void {
  const { socket, queryClient } = useRuntime();
  const viewerId = useMe().id;
  const refetchList = useBatchedRefetch(CHANNEL_LIST_KEY);
  const refetchUnreadTotal = useBatchedRefetch(UNREAD_TOTAL_KEY);

  function handleMessageChange(message: Message) {
    cacheLastMessageChange(queryClient, message);
    const queryKey = getChannelKey(message.channelId);
    const channel = queryClient.getQueryData<ChannelDetail>(queryKey);
    if (message.deleted || channel?.pinnedMessage?.id === message.id) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  useEffect(
    () =>
      subscribeToMessages(socket, message =>
        cacheMessage(queryClient, message),
      ),
    [socket, queryClient],
  );
  useSocketEvent('message:new', message => {
    const channel = findListedChannel(queryClient, message.channelId);
    const isOutOfOrder = message.seq < (channel?.lastMessage?.seq ?? 0);
    cacheLastMessage(queryClient, message, viewerId);
    if (!channel || isOutOfOrder) {
      refetchList();
    }
    if (countsAsUnread(message, viewerId) && !channel?.isMuted) {
      refetchUnreadTotal();
    }
  });
  useSocketEvent('message:updated', handleMessageChange);
  useSocketEvent('message:deleted', message => {
    handleMessageChange(message);
    const channel = findListedChannel(queryClient, message.channelId);
    if (
      countsAsUnread(message, viewerId) &&
      message.seq > (channel?.readSeq ?? 0)
    ) {
      refetchList();
      refetchUnreadTotal();
    }
  });
  useSocketEvent('channel:unread', state => {
    cacheUnreadState(queryClient, state);
    // A response in flight may predate this read position.
    if (queryClient.isFetching({ queryKey: UNREAD_TOTAL_KEY }) > 0) {
      refetchUnreadTotal();
    }
  });
  useSocketEvent('channel:read', ({ channelId, peerReadSeq }) =>
    updateChannel(queryClient, channelId, channel => ({
      peerReadSeq: Math.max(channel.peerReadSeq, peerReadSeq),
    })),
  );
  // A conversation can open before the first handshake. A reconnect already refetches everything.
  useSocketEvent('connected', ({ isReconnect }) => {
    if (!isReconnect) {
      invalidateResources(queryClient, ['messages']);
    }
  });
}
