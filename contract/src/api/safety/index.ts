import { blockRoutes, hiddenMemberRoutes } from './blocks';
import { decisionRoutes } from './decisions';
import { moderationLogRoutes } from './moderationLog';
import { moderationQueueRoutes } from './moderationQueue';
import { noticeRoutes } from './notices';
import { reportRoutes } from './reports';

export * from './blocks';
export * from './decisions';
export * from './moderationLog';
export * from './moderationQueue';
export * from './notices';
export * from './reports';

export const safetyRoutes = {
  ...blockRoutes,
  ...hiddenMemberRoutes,
  ...reportRoutes,
  ...noticeRoutes,
  ...moderationQueueRoutes,
  ...decisionRoutes,
  ...moderationLogRoutes,
};
