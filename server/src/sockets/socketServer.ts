import type { ClientEvents, ServerEvents } from '@homefolk/contract';
import { MAX_PAYLOAD_BYTES } from '@homefolk/contract/rules/transport';
import { createAdapter } from '@socket.io/redis-adapter';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { RedisClients } from '../runtime/redis';

/** A client can send any arguments, so handlers receive them as `unknown` and validate them. */
type UntrustedClientEvents = Record<
  keyof ClientEvents,
  (...args: unknown[]) => void
>;

interface SocketData {
  userId: string;
  sessionId: string;
  openChannelId?: string;
}

export type SocketServer = Server<
  UntrustedClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;
export type MemberSocket = Socket<
  UntrustedClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;

export function createSocketServer(redis?: RedisClients): SocketServer {
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
  });
  if (redis) {
    io.adapter(
      createAdapter(redis.publisher, redis.subscriber, { key: 'homefolk' }),
    );
    // Events and revocations published during an outage are lost. A client that reconnects
    // authenticates again and catches up.
    redis.subscriber.on('ready', () => {
      io.sockets.sockets.forEach(socket => socket.conn.close());
    });
  }
  return io;
}
