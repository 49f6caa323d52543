import { once } from 'node:events';
import { createServer } from 'node:http';
import { io as connectSocket } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listenOnPort } from '../../../server/src/runtime/listen';
import { createSocketServer } from '../../../server/src/sockets/socketServer';
import { coalesceWrites } from '../../../server/src/sockets/writeCoalescing';
import { waitUntil } from '../../support/waitUntil';

async function connectSocketPair() {
  const httpServer = createServer();
  const io = createSocketServer().attach(httpServer);
  coalesceWrites(io);
  onTestFinished(() => io.close());
  const port = await listenOnPort(httpServer, {
    host: '127.0.0.1',
    port: 0,
    settingName: 'PORT',
  });
  const client = connectSocket(`http://127.0.0.1:${port}`, {
    transports: ['websocket'],
    reconnection: false,
  });
  const receivedValues = [];
  client.on('value', value => receivedValues.push(value));
  const [socket] = await once(io, 'connection');
  await waitUntil('the client is connected', () => client.connected);
  return { socket, client, receivedValues };
}

test('events emitted in one tick share one TCP write', async () => {
  const { socket, receivedValues } = await connectSocketPair();
  const writeSpy = vi.spyOn(socket.request.socket, '_writev');

  [1, 2, 3].forEach(value => socket.emit('value', value));
  await waitUntil('every event arrives', () => receivedValues.length === 3);

  expect(writeSpy).toHaveBeenCalledOnce();
});

test('events emitted just before a disconnect arrive in order', async () => {
  const { socket, client, receivedValues } = await connectSocketPair();

  [1, 2, 3].forEach(value => socket.emit('value', value));
  socket.disconnect(true);
  await waitUntil('the client is disconnected', () => client.disconnected);

  expect(receivedValues).toEqual([1, 2, 3]);
});
