import { io } from 'socket.io-client';
import { getBackoffDelayMs } from './backoff';
import type { ClientSocket, SocketOptions } from './socketConnection';

export function createIoSocket(options: SocketOptions): ClientSocket {
  const socket = io(options.serverUrl, {
    auth: { token: options.token },
    transports: ['websocket'],
    forceNew: true,
  });
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself only after a transport failure.
  function handleRefusal() {
    refusalCount += 1;
    reconnectTimer = setTimeout(
      () => socket.connect(),
      getBackoffDelayMs(refusalCount),
    );
    options.onRefusal();
  }

  socket.onAny(options.onEvent);
  socket.on('connect', () => {
    refusalCount = 0;
    options.onConnect();
  });
  socket.on('connect_error', () => {
    if (!socket.active) {
      handleRefusal();
    }
  });
  socket.on('disconnect', reason => {
    options.onDisconnect();
    if (reason === 'io server disconnect') {
      handleRefusal();
    }
  });

  return {
    emit: (name, ...args) => void socket.emit(name, ...args),
    close() {
      clearTimeout(reconnectTimer);
      socket.offAny().off().disconnect();
    },
  };
}
