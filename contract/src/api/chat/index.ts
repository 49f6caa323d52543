import { defineRoutes } from '../../routeDefinition';

export const chatRoutes = defineRoutes({});

export interface ChatServerEvents {
  'message:deleted': (event: { channelId: string; id: string }) => void;
}

export interface ChatClientEvents {
  'channel:join': (event: { channelId: string }) => void;
}
