import { toApiError } from '../apiError';
import type { Context } from '../context';
import { SendQueue } from '../services/chat/sendQueue';
import { authenticateToken } from '../services/sessions/authenticate';
import { authorizeViewer } from '../services/sessions/authorize';
import { listenForChannelEvents } from './channelEvents';
import { getSessionRoom, getUserRoom } from './rooms';
import { listenForSends } from './sendEvent';
import type { MemberSocket, SocketServer } from './socketServer';

async function authenticateSocket(
  context: Context,
  socket: MemberSocket,
): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const viewer = await authenticateToken(
    context,
    typeof token === 'string' ? token : undefined,
  );
  authorizeViewer(context, viewer, 'account');
  socket.data.userId = viewer.id;
  socket.data.sessionId = viewer.sessionId;
}

/**
 * Authenticates handshakes and serves events. A refused client gets `connect_error` with the API
 * error as its `data`. Returns a function that drains the send queue, to call before sockets close.
 */
export function acceptConnections(
  context: Context,
  io: SocketServer,
): () => Promise<void> {
  const sendQueue = new SendQueue(context);

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const data = toApiError(error, context.logger).toBody();
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  io.on('connection', socket => {
    void socket.join([
      getUserRoom(socket.data.userId),
      getSessionRoom(socket.data.sessionId),
    ]);
    // A revocation between the handshake's query and the join would have missed this socket.
    authenticateSocket(context, socket).catch(() => socket.conn.close());

    listenForSends(context, socket, sendQueue);
    listenForChannelEvents(context, socket);

    context.metrics.socketCount.inc();
    socket.on('disconnect', () => context.metrics.socketCount.dec());
  });

  return () => sendQueue.drain();
}
