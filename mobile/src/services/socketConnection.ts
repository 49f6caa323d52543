import type { ClientEvents, ServerEvents } from '@homefolk/contract';

/** The server's events, plus those that describe the connection itself. */
export interface SocketEvents extends ServerEvents {
  connected: (event: { isReconnect: boolean }) => void;
  disconnected: () => void;
  /** The server refused the handshake or closed the socket. */
  refused: () => void;
}

export type SocketEventName = keyof SocketEvents;
export type SocketListener<Name extends SocketEventName> = (
  event: Parameters<SocketEvents[Name]>[0],
) => void;

export interface SocketOptions {
  serverUrl: string;
  token: string;
  onConnect(): void;
  onDisconnect(): void;
  onRefusal(): void;
  onEvent(name: keyof ServerEvents, event: unknown): void;
}

/** A socket that is bound to one token and reconnects until it is closed. */
export interface ClientSocket {
  emit(name: keyof ClientEvents, ...args: unknown[]): void;
  close(): void;
}

export type SocketFactory = (options: SocketOptions) => ClientSocket;

/** The app's connection to the server. Its listeners outlive each underlying socket. */
export interface SocketConnection {
  open(token: string): void;
  close(): void;
  /** Replaces an open socket that may have died without an event. Does nothing while closed. */
  reconnect(): void;
  isConnected(): boolean;
  /** Returns the function that removes `listener`. */
  on<Name extends SocketEventName>(
    name: Name,
    listener: SocketListener<Name>,
  ): () => void;
  /** Returns false and drops the event while disconnected: nothing is buffered. */
  emit<Name extends keyof ClientEvents>(
    name: Name,
    ...args: Parameters<ClientEvents[Name]>
  ): boolean;
}

interface Subscription {
  name: SocketEventName;
  listener(event: unknown): void;
}

export function createSocketConnection(
  createSocket: SocketFactory,
  serverUrl: string,
): SocketConnection {
  const subscriptions = new Set<Subscription>();
  let socket: ClientSocket | null = null;
  let isConnected = false;
  let currentToken: string | null = null;
  let lastConnectedToken: string | null = null;

  function notifyListeners(name: SocketEventName, event?: unknown) {
    [...subscriptions]
      .filter(subscription => subscription.name === name)
      .forEach(subscription => subscription.listener(event));
  }

  function handleDisconnect() {
    if (isConnected) {
      isConnected = false;
      notifyListeners('disconnected');
    }
  }

  function close() {
    socket?.close();
    socket = null;
    currentToken = null;
    handleDisconnect();
  }

  function open(token: string) {
    close();
    currentToken = token;
    socket = createSocket({
      serverUrl,
      token,
      onConnect() {
        const isReconnect = lastConnectedToken === token;
        lastConnectedToken = token;
        isConnected = true;
        notifyListeners('connected', { isReconnect });
      },
      onDisconnect: handleDisconnect,
      onRefusal: () => notifyListeners('refused'),
      onEvent: notifyListeners,
    });
  }

  return {
    open,
    close,
    reconnect() {
      if (currentToken !== null) {
        open(currentToken);
      }
    },
    isConnected: () => isConnected,
    on(name, listener) {
      const subscription: Subscription = { name, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit(name, ...args) {
      if (isConnected) {
        socket?.emit(name, ...args);
      }
      return isConnected;
    },
  };
}
