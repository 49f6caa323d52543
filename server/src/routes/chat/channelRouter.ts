import { channelRoutes } from '@homefolk/contract';
import { getChannel, listChannels } from '../../services/chat/channels';
import { setPinnedMessage } from '../../services/chat/pinning';
import {
  getUnreadTotal,
  markChannelRead,
  setChannelMuted,
} from '../../services/chat/readState';
import { defineResourceRouter } from '../resourceRouter';

export const channelRouter = defineResourceRouter(channelRoutes, {
  'GET /channels': ({ context, viewer, query }) =>
    listChannels(context, viewer.id, query),
  'GET /channels/unread': ({ context, viewer }) =>
    getUnreadTotal(context, viewer.id),
  'GET /channels/:id': ({ context, viewer, params }) =>
    getChannel(context, viewer.id, params.id),
  'PUT /channels/:id/read': ({ context, viewer, params, body }) =>
    markChannelRead(context, viewer.id, params.id, body.seq),
  'PUT /channels/:id/mute': ({ context, viewer, params, body }) =>
    setChannelMuted(context, viewer.id, params.id, body.isMuted),
  'PUT /channels/:id/pin': ({ context, viewer, params, body }) =>
    setPinnedMessage(context, viewer.id, params.id, body.messageId),
});
