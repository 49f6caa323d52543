import { messageHistoryRoutes } from '@homefolk/contract';
import { getMessageChanges, getMessagePage } from '../../services/chat/history';
import {
  listSharedMedia,
  searchMessages,
} from '../../services/chat/messageSearch';
import { defineResourceRouter } from '../resourceRouter';

export const historyRouter = defineResourceRouter(messageHistoryRoutes, {
  'GET /channels/:id/messages': ({ context, viewer, params, query }) =>
    getMessagePage(context, viewer.id, params.id, query),
  'GET /channels/:id/changes': ({ context, viewer, params, query }) =>
    getMessageChanges(context, viewer.id, params.id, query),
  'GET /channels/:id/search': ({ context, viewer, params, query }) =>
    searchMessages(context, {
      ...query,
      viewerId: viewer.id,
      channelId: params.id,
    }),
  'GET /channels/:id/media': ({ context, viewer, params, query }) =>
    listSharedMedia(context, {
      ...query,
      viewerId: viewer.id,
      channelId: params.id,
    }),
});
