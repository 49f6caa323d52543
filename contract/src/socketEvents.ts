import { z } from 'zod';
import type { ChatClientEvents, ChatServerEvents } from './api/chat';
import type { ApiErrorBody } from './schemas/error';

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

export interface ServerEvents extends ChatServerEvents {
  /** The member's cached copies of these resources are stale. */
  'data:changed': (event: DataChangedEvent) => void;
  /** Precedes a server-side disconnect after sign-out, deletion, suspension or a ban. */
  'session:ended': (event: { error: ApiErrorBody }) => void;
}

export type ClientEvents = ChatClientEvents;
