export type DevicePlatform = 'ios' | 'android';

export interface DeviceInfo {
  platform: DevicePlatform;
  appVersion: string;
  /** The model, such as "Pixel 7". The owner's name for the phone is never read. */
  deviceName: string;
  /** Returns the phone's language as a BCP 47 tag. */
  getLocale(): string;
  /** Returns the phone's IANA time zone. */
  getTimeZone(): string;
}
