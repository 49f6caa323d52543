import type { ApiErrorBody } from '@homefolk/contract';
import type { Realtime } from '../runtime/realtime';
import { getSessionRoom, getUserRoom } from './rooms';
import type { SocketServer } from './socketServer';

export function createSocketRealtime(io: SocketServer): Realtime {
  const emitToUsers: Realtime['emitToUsers'] = (userIds, event, ...payload) => {
    // Socket.IO broadcasts to every socket when the room list is empty.
    if (userIds.length > 0) {
      io.to(userIds.map(getUserRoom)).emit(event, ...payload);
    }
  };

  function disconnectRoom(room: string, error: ApiErrorBody): void {
    io.to(room).emit('session:ended', { error });
    // With Redis, the second call reaches even this process's sockets only after a round trip.
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  }

  return {
    emitToUsers,
    notifyDataChanged: (userIds, resources) =>
      emitToUsers(userIds, 'data:changed', { resources }),
    disconnectUser: (userId, error) =>
      disconnectRoom(getUserRoom(userId), error),
    disconnectSession: (sessionId, error) =>
      disconnectRoom(getSessionRoom(sessionId), error),
  };
}
