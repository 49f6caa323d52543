import type { RouterFactory } from '../resourceRouter';
import { channelRouter } from './channelRouter';
import { historyRouter } from './historyRouter';
import { messageRouter } from './messageRouter';

export const chatRouters: RouterFactory[] = [
  channelRouter,
  historyRouter,
  messageRouter,
];
