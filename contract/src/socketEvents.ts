import { z } from 'zod';
import { chatClientEvents, chatServerEvents } from './api/chat';
import { apiErrorSchema } from './schemas/error';
import type { EventListeners, SocketEventTable } from './socketEventDefinition';

export const dataChangedEventSchema = z.object({
  resources: z.array(
    z.enum([
      'me',
      'discover',
      'profiles',
      'requests',
      'connections',
      'channels',
      'messages',
      'groups',
      'posts',
      'notifications',
      'moderation',
    ]),
  ),
});

export type DataChangedEvent = z.infer<typeof dataChangedEventSchema>;

/** A kind of server data. It is also the first element of the app's query keys. */
export type ResourceName = DataChangedEvent['resources'][number];

export const serverEvents = {
  ...chatServerEvents,
  'data:changed': {
    summary: "The member's cached copies of these resources are stale",
    payload: dataChangedEventSchema,
  },
  'session:ended': {
    summary:
      'Precedes a server-side disconnect after sign-out, deletion, suspension or a ban',
    payload: z.object({ error: apiErrorSchema }),
  },
} satisfies SocketEventTable;

export const clientEvents = chatClientEvents;

export type ServerEvents = EventListeners<typeof serverEvents>;
export type ClientEvents = EventListeners<typeof clientEvents>;
