import { randomUUID } from 'node:crypto';
import type { Me } from '@homefolk/contract';
import type { AppDependencies } from '../../../mobile/App';
import { createJsonStorage } from '../../../mobile/src/services/jsonStorage';
import { createSessionStorage } from '../../../mobile/src/state/sessionStorage';
import { phoneFonts } from '../../../mobile/src/theme';
import { createFakeApi } from '../../fakes/fakeApi';
import { createFakeDevice } from '../../fakes/fakeDevice';
import { createFakeSocketServer } from '../../fakes/fakeSocketServer';
import { buildMe, FAKE_SERVER_URL } from '../../fakes/sampleData';

/** A phone and its fake server. Both outlive the app, so a test can kill the app and start it again. */
export function createTestPhone() {
  const device = createFakeDevice();
  const api = createFakeApi(device.network);
  const socketServer = createFakeSocketServer();
  const dependencies: AppDependencies = {
    device,
    serverUrl: FAKE_SERVER_URL,
    transport: api,
    createSocket: socketServer.createSocket,
    fonts: phoneFonts,
  };
  return { device, api, socketServer, dependencies };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

export async function createSignedInPhone(meOverrides: Partial<Me> = {}) {
  const phone = createTestPhone();
  const me = buildMe(meOverrides);
  const token = randomUUID();
  const { secrets, storage } = phone.device;
  await createSessionStorage(secrets, createJsonStorage(storage)).writeSession(
    token,
    {
      memberId: me.id,
      restriction: null,
    },
  );
  phone.api.handleRoute('GET /me', () => me);
  return { ...phone, me, token };
}
