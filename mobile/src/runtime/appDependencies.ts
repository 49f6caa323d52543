import type { Device } from '../device';
import type { ApiTransport } from '../services/apiTransport';
import type { SocketFactory } from '../services/socketConnection';
import type { Fonts } from '../theme';

/** Everything outside the app, which an entry point hands in. */
export interface AppDependencies {
  /** Includes the optional PushGateway and Billing. */
  device: Device;
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  transport: ApiTransport;
  createSocket: SocketFactory;
  fonts: Fonts;
}
