import type { Device } from '../device';
import type { AppDependencies } from '../runtime/appDependencies';
import { createHttpTransport } from '../services/httpTransport';
import { createIoSocket } from '../services/ioSocket';
import { phoneFonts } from '../theme/fonts';
import { readBuildSettings } from './buildSettings';
import { createNativeDevice } from './createNativeDevice';

/** `adapters` adds what has no native adapter here, such as `pushGateway` and `billing`. */
export function createPhoneDependencies(
  adapters: Partial<Device>,
): AppDependencies {
  const settings = readBuildSettings();
  return {
    device: { ...createNativeDevice(settings), ...adapters },
    serverUrl: settings.serverUrl,
    transport: createHttpTransport(settings.serverUrl),
    createSocket: createIoSocket,
    fonts: phoneFonts,
  };
}
