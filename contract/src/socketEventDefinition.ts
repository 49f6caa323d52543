import type { z } from 'zod';

export interface SocketEventDefinition {
  summary: string;
  payload: z.ZodType;
  /** The argument of the acknowledgement callback, for an event that has one. */
  response?: z.ZodType;
}

export type SocketEventTable = Record<string, SocketEventDefinition>;

/** The listener signatures that Socket.IO's typed client and server take. */
export type EventListeners<Table extends SocketEventTable> = {
  [Name in keyof Table]: Table[Name] extends { response: z.ZodType }
    ? (
        event: z.input<Table[Name]['payload']>,
        respond?: (response: z.output<Table[Name]['response']>) => void,
      ) => void
    : (event: z.input<Table[Name]['payload']>) => void;
};
