import type { MemberSocket, SocketServer } from './socketServer';

type Connection = MemberSocket['conn'];

/**
 * Engine.IO writes each buffered packet with its own system call, between its `flush` and `drain`
 * events. Corking the TCP socket for that interval joins them into one. `io` must be attached.
 */
export function coalesceWrites(io: SocketServer): void {
  io.engine.on('flush', ({ request }: Connection) => request.socket.cork());
  io.engine.on('drain', ({ request }: Connection) => request.socket.uncork());
}
