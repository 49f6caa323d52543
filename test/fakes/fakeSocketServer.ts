import { randomUUID } from 'node:crypto';
import type {
  ClientEvents,
  MessageAck,
  ServerEvents,
} from '@homefolk/contract';
import type {
  SocketFactory,
  SocketOptions,
} from '../../mobile/src/services/socketConnection';

export interface FakeSocketServer {
  createSocket: SocketFactory;
  /** The events that the app has sent, oldest first. */
  receivedEvents: {
    name: keyof ClientEvents;
    token: string;
    payload: unknown;
  }[];
  listConnectedTokens(): string[];
  /** Replaces the handler of an event from the app. By default, each `message:send` is acked. */
  handleEvent<Name extends keyof ClientEvents>(
    name: Name,
    handler: (...args: Parameters<ClientEvents[Name]>) => void,
  ): void;
  emit<Name extends keyof ServerEvents>(
    name: Name,
    event: Parameters<ServerEvents[Name]>[0],
  ): void;
  /** Disconnects the app's socket until `restoreSockets` is called. */
  dropSockets(): void;
  restoreSockets(): void;
}

/** An in-process emitter that stands in for the Socket.IO server. */
export function createFakeSocketServer(): FakeSocketServer {
  const sockets = new Set<SocketOptions>();
  const handlers = new Map<
    keyof ClientEvents,
    { handler(...args: unknown[]): void }
  >();
  let isDropped = false;
  const listConnectedSockets = () => (isDropped ? [] : [...sockets]);

  const server: FakeSocketServer = {
    receivedEvents: [],
    createSocket(socket) {
      void Promise.resolve().then(() => {
        if (listConnectedSockets().includes(socket)) {
          socket.onConnect();
        }
      });
      sockets.add(socket);
      return {
        emit(name, ...args) {
          server.receivedEvents.push({
            name,
            token: socket.token,
            payload: args[0],
          });
          void Promise.resolve().then(() =>
            handlers.get(name)?.handler(...args),
          );
        },
        close: () => void sockets.delete(socket),
      };
    },
    listConnectedTokens: () =>
      listConnectedSockets().map(socket => socket.token),
    handleEvent: (name, handler) => void handlers.set(name, { handler }),
    emit: (name, event) =>
      listConnectedSockets().forEach(socket => socket.onEvent(name, event)),
    dropSockets() {
      isDropped = true;
      sockets.forEach(socket => socket.onDisconnect());
    },
    restoreSockets() {
      isDropped = false;
      sockets.forEach(socket => socket.onConnect());
    },
  };

  const acksByClientId = new Map<string, MessageAck>();
  server.handleEvent('message:send', ({ clientId }) => {
    const ack = acksByClientId.get(clientId) ?? {
      clientId,
      id: randomUUID(),
      seq: acksByClientId.size + 1,
    };
    acksByClientId.set(clientId, ack);
    server.emit('message:ack', ack);
  });
  return server;
}
