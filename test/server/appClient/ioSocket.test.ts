import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createIoSocket } from '../../../mobile/src/services/ioSocket';
import { createSocketConnection } from '../../../mobile/src/services/socketConnection';
import { listenOnPort } from '../../../server/src/runtime/listen';
import { waitUntil } from '../../support/waitUntil';

async function setUpConnection() {
  const httpServer = createServer();
  const io = new Server(httpServer, { transports: ['websocket'] });
  const port = await listenOnPort(httpServer, {
    host: '127.0.0.1',
    port: 0,
    settingName: 'PORT',
  });
  const connection = createSocketConnection(
    createIoSocket,
    `http://127.0.0.1:${port}`,
  );
  const onConnect = vi.fn();
  connection.on('connected', onConnect);
  onTestFinished(async () => {
    connection.close();
    await io.close();
  });
  const waitForConnectCount = (count: number) =>
    waitUntil(
      `the socket has connected ${count} times`,
      () => onConnect.mock.calls.length === count,
    );
  return { io, connection, onConnect, waitForConnectCount };
}

test('the app connects again after a middleware refusal', async () => {
  const { io, connection, waitForConnectCount } = await setUpConnection();
  let handshakeCount = 0;
  io.use((_socket, next) =>
    next(++handshakeCount === 1 ? new Error('unavailable') : undefined),
  );

  connection.open('token');
  await waitForConnectCount(1);

  expect(handshakeCount).toBe(2);
});

test('the app connects again after a server-side disconnect', async () => {
  const { io, connection, onConnect, waitForConnectCount } =
    await setUpConnection();
  connection.open('token');
  await waitForConnectCount(1);

  io.disconnectSockets(true);
  await waitForConnectCount(2);

  expect(onConnect).toHaveBeenLastCalledWith({ isReconnect: true });
});

test('an event emitted while disconnected is not sent under the next token', async () => {
  const { io, connection, waitForConnectCount } = await setUpConnection();
  const receivedEvents: unknown[] = [];
  io.on('connection', socket =>
    socket.on('channel:join', event =>
      receivedEvents.push({ ...socket.handshake.auth, ...event }),
    ),
  );
  connection.open('first-token');
  connection.emit('channel:join', { channelId: 'first' }, () => {});

  connection.open('second-token');
  await waitForConnectCount(1);
  connection.emit('channel:join', { channelId: 'second' }, () => {});
  await waitUntil('an event has arrived', () => receivedEvents.length > 0);

  expect(receivedEvents).toEqual([
    { token: 'second-token', channelId: 'second' },
  ]);
});
