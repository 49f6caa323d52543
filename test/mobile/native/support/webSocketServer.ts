import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { FakeSocketServer } from '../../../fakes/fakeSocketServer';
import { nativeModules, SERVER_URL } from './nativeModules';

/** The frame prefixes of https://socket.io/docs/v4/socket-io-protocol/. */
const PREFIXES = { open: '0', connect: '40', event: '42' };

const HANDSHAKE = {
  sid: 'engine',
  upgrades: [],
  pingInterval: 600_000,
  pingTimeout: 20_000,
};

function emitNativeEvent(name: string, event: object) {
  setImmediate(() => act(() => DeviceEventEmitter.emit(name, event)));
}

function emitFrame(socketId: number, prefix: string, payload: unknown) {
  emitNativeEvent('websocketMessage', {
    id: socketId,
    type: 'text',
    data: prefix + JSON.stringify(payload),
  });
}

/** Connects the native WebSocket module's frames to `socketServer`. */
export function serveWebSocket(socketServer: FakeSocketServer) {
  const { connect, send, close } = nativeModules.WebSocketModule;
  const socketsById = new Map();

  function acceptSocket(socketId: number, { token }) {
    const socket = socketServer.createSocket({
      serverUrl: SERVER_URL,
      token,
      onConnect: () => emitFrame(socketId, PREFIXES.connect, { sid: 'socket' }),
      onEvent: (name, event) =>
        emitFrame(socketId, PREFIXES.event, [name, event]),
      onDisconnect: () => emitNativeEvent('websocketFailed', { id: socketId }),
    });
    socketsById.set(socketId, socket);
  }

  connect.mockImplementation((_url, _protocols, _options, socketId) => {
    emitNativeEvent('websocketOpen', { id: socketId });
    emitFrame(socketId, PREFIXES.open, HANDSHAKE);
  });
  send.mockImplementation((frame, socketId) => {
    const [, prefix, json] = frame.match(/^(\d+)(.*)$/s);
    if (prefix === PREFIXES.connect) {
      acceptSocket(socketId, JSON.parse(json));
    } else if (prefix === PREFIXES.event) {
      socketsById.get(socketId).emit(...JSON.parse(json));
    }
  });
  close.mockImplementation((_code, _reason, socketId) =>
    socketsById.get(socketId)?.close(),
  );
}
