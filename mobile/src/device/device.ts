import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { CityMapProps } from './cityMap';
import type { Clipboard } from './clipboard';
import type { CrashReporter } from './crashReporter';
import type { DeviceInfo } from './deviceInfo';
import type { FaceDetector } from './faceDetector';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type {
  AppleCredential,
  GoogleCredential,
  IdentitySignIn,
} from './identitySignIn';
import type { ImageResizer } from './imageResizer';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { LocationProvider } from './locationProvider';
import type { MediaPicker } from './mediaPicker';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationCenter } from './notificationCenter';
import type { PushGateway } from './pushGateway';
import type { SecretStore } from './secretStore';
import type { SelfieCamera } from './selfieCamera';
import type { ShareSheet } from './shareSheet';
import type { VideoPlayerProps } from './videoPlayer';

/** Everything that the app needs from the phone. An entry point hands it to `App`. */
export interface Device {
  info: DeviceInfo;
  storage: KeyValueStorage;
  secrets: SecretStore;
  files: FileStore;
  network: NetworkMonitor;
  location: LocationProvider;
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  selfieCamera: SelfieCamera;
  faceDetector: FaceDetector;
  notifications: NotificationCenter;
  haptics: Haptics;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  links: LinkOpener;
  crashReporter: CrashReporter;
  generateUuid(): string;
  /** Absent in a build without a Maps key. The map library loads when the map first mounts. */
  CityMap?: ComponentType<CityMapProps>;
  /** Absent where the phone or the build does not support the provider. */
  appleSignIn?: IdentitySignIn<AppleCredential>;
  googleSignIn?: IdentitySignIn<GoogleCredential>;
  /** Absent in a build without a push vendor. */
  pushGateway?: PushGateway;
  /** Absent in a build without store billing, where purchases are unavailable. */
  billing?: Billing;
}
