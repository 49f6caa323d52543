import {
  createHmac,
  createSecretKey,
  hkdfSync,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

export type SecretKeys = ReturnType<typeof deriveSecretKeys>;

/** Derives one key per purpose, so that a value signed for one purpose is invalid for every other. */
export function deriveSecretKeys(appSecret: string) {
  const deriveKey = (purpose: string) =>
    createSecretKey(
      Buffer.from(hkdfSync('sha256', appSecret, 'homefolk', purpose, 32)),
    );
  return {
    sessionToken: deriveKey('session-token'),
    signInCode: deriveKey('sign-in-code'),
    fallbackAddress: deriveKey('fallback-address'),
    identifierHash: deriveKey('identifier-hash'),
    cursor: deriveKey('cursor'),
    channelView: deriveKey('channel-view'),
    mediaUpload: deriveKey('media-upload'),
    mediaDownload: deriveKey('media-download'),
    mediaViewer: deriveKey('media-viewer'),
  };
}

export function computeHmac(key: KeyObject, value: string): string {
  return createHmac('sha256', key).update(value).digest('base64url');
}

export function verifyHmac(
  key: KeyObject,
  value: string,
  hmac: string,
): boolean {
  const expected = Buffer.from(computeHmac(key, value));
  const actual = Buffer.from(hmac);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
