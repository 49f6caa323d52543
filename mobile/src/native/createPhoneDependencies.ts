import type { Device } from '../device';
import type { AppDependencies } from '../runtime/appDependencies';
import { createHttpTransport } from '../services/httpTransport';
import { createIoSocket } from '../services/ioSocket';
import { phoneFonts } from '../theme/fonts';
import { readBuildSettings } from './buildSettings';
import { createNativeDevice } from './createNativeDevice';

type VendorAdapters = Pick<Device, 'pushGateway' | 'billing'>;

export function createPhoneDependencies(
  vendorAdapters: VendorAdapters,
): AppDependencies {
  const settings = readBuildSettings();
  return {
    device: { ...createNativeDevice(settings), ...vendorAdapters },
    serverUrl: settings.serverUrl,
    transport: createHttpTransport(settings.serverUrl),
    createSocket: createIoSocket,
    fonts: phoneFonts,
  };
}
