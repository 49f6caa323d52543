import { moderationLogRoutes } from '@homefolk/contract';
import { listModerationLog } from '../../services/safety/moderation/moderationLog';
import { defineResourceRouter } from '../resourceRouter';

export const moderationLogRouter = defineResourceRouter(moderationLogRoutes, {
  'GET /moderation/log': ({ context, viewer, query }) =>
    listModerationLog(context, viewer.id, query.cursor),
});
