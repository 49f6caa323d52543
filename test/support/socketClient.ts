import type { ClientEvents, ServerEvents } from '@homefolk/contract';
import { io, type Socket } from 'socket.io-client';
import { waitUntil } from './waitUntil';

type Payload<Event extends keyof ServerEvents> = Parameters<
  ServerEvents[Event]
>[0];

/** A socket that records every event it receives. */
export class SocketClient {
  private readonly received: { event: string; payload: unknown }[] = [];

  constructor(readonly socket: Socket<ServerEvents, ClientEvents>) {
    socket.onAny((event: string, payload: unknown) =>
      this.received.push({ event, payload }),
    );
  }

  getEvents<Event extends keyof ServerEvents>(event: Event): Payload<Event>[] {
    return this.received
      .filter(entry => entry.event === event)
      .map(entry => entry.payload as Payload<Event>);
  }

  /** Returns the first matching event, whether it has already arrived or not. */
  waitForEvent<Event extends keyof ServerEvents>(
    event: Event,
    isMatch: (payload: Payload<Event>) => boolean = () => true,
  ): Promise<Payload<Event>> {
    return waitUntil(`${event} is received`, () =>
      this.getEvents(event).find(isMatch),
    );
  }
}

/** Connects without automatic reconnection. Rejects with the handshake's error. */
export function connectSocket(
  serverUrl: string,
  token?: string,
): Promise<SocketClient> {
  const client = new SocketClient(
    io(serverUrl, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnection: false,
    }),
  );
  return new Promise((resolve, reject) => {
    client.socket
      .once('connect', () => resolve(client))
      .once('connect_error', reject);
  });
}
