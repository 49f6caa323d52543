import { blockRouter } from './blockRouter';
import { decisionRouter } from './decisionRouter';
import { hiddenMemberRouter } from './hiddenMemberRouter';
import { moderationLogRouter } from './moderationLogRouter';
import { moderationQueueRouter } from './moderationQueueRouter';
import { noticeRouter } from './noticeRouter';
import { reportRouter } from './reportRouter';

export const safetyRouters = [
  blockRouter,
  hiddenMemberRouter,
  reportRouter,
  noticeRouter,
  moderationQueueRouter,
  decisionRouter,
  moderationLogRouter,
];
