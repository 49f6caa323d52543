// A media URL names its viewer in encrypted form, because URLs reach access logs and other people.
// The media key is the IV, so a URL is stable, and the URLs of one viewer have nothing in common.
import { createCipheriv, createDecipheriv } from 'node:crypto';
import type { Context } from '../../context';

/** A UUID is exactly one block. The URL's signature authenticates the token. */
const CIPHER = 'aes-256-cbc';

function toBytes(uuid: string): Buffer {
  return Buffer.from(uuid.replaceAll('-', ''), 'hex');
}

export function encryptViewerId(
  { secretKeys }: Context,
  mediaKey: string,
  viewerId: string,
): string {
  return createCipheriv(CIPHER, secretKeys.mediaViewer, toBytes(mediaKey))
    .setAutoPadding(false)
    .update(toBytes(viewerId))
    .toString('base64url');
}

/** Returns the UUID without hyphens, a form that PostgreSQL accepts. */
export function decryptViewerId(
  { secretKeys }: Context,
  mediaKey: string,
  viewerToken: string,
): string {
  return createDecipheriv(CIPHER, secretKeys.mediaViewer, toBytes(mediaKey))
    .setAutoPadding(false)
    .update(Buffer.from(viewerToken, 'base64url'))
    .toString('hex');
}
