import { channelRoutes } from './channels';
import { messageHistoryRoutes } from './history';
import { messageRoutes } from './messages';

export * from './channels';
export * from './events';
export * from './history';
export * from './message';
export * from './messages';

export const chatRoutes = {
  ...channelRoutes,
  ...messageHistoryRoutes,
  ...messageRoutes,
};
