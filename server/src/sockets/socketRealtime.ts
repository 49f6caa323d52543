import type { ApiErrorBody, ServerEvents } from '@homefolk/contract';
import type { Realtime } from '../runtime/realtime';
import { getOpenChannelRoom, getSessionRoom, getUserRoom } from './rooms';
import type { SocketServer } from './socketServer';

export function createSocketRealtime(io: SocketServer): Realtime {
  function emitToRooms<Event extends keyof ServerEvents>(
    rooms: string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void {
    // Socket.IO broadcasts to every socket when the room list is empty.
    if (rooms.length > 0) {
      io.to(rooms).emit(event, ...payload);
    }
  }

  function disconnectRoom(room: string, error: ApiErrorBody): void {
    io.to(room).emit('session:ended', { error });
    // With Redis, the second call reaches even this process's sockets only after a round trip.
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  }

  return {
    emitToUsers: (userIds, event, ...payload) =>
      emitToRooms(userIds.map(getUserRoom), event, ...payload),
    emitToOpenChannel: (channelId, userIds, event, ...payload) =>
      emitToRooms(
        userIds.map(userId => getOpenChannelRoom(userId, channelId)),
        event,
        ...payload,
      ),
    notifyDataChanged: (userIds, resources) =>
      emitToRooms(userIds.map(getUserRoom), 'data:changed', { resources }),
    disconnectUser: (userId, error) =>
      disconnectRoom(getUserRoom(userId), error),
    disconnectSession: (sessionId, error) =>
      disconnectRoom(getSessionRoom(sessionId), error),
  };
}
