import { API_PREFIX } from '@homefolk/contract/routeKey';
import type { MediaKind } from '@homefolk/contract/rules/media';
import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import type { KeyObject } from 'node:crypto';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { computeHmac, verifyHmac } from '../../runtime/secretKeys';
import type { MediaVariant } from './mediaVariants';
import { encryptViewerId } from './viewerTokens';

export const MEDIA_AUDIENCES = ['member', 'moderator'] as const;
export type MediaAudience = (typeof MEDIA_AUDIENCES)[number];

/**
 * A URL for a `viewerId` works only while that viewer may see the media's owner. The audience
 * `member` is for the caller's own media, and for a group's photo, which must not reveal its uploader.
 */
export type MediaRecipient = MediaAudience | { viewerId: string };

/** A download URL is identical within one window, so that phones can cache it, and valid for one more. */
export const URL_WINDOWS_MS: Record<MediaAudience, number> = {
  member: 7 * DAY_MS,
  moderator: HOUR_MS,
};

const UPLOAD_URL_LIFETIME_MS = HOUR_MS;

interface SignedRequest {
  /** Relative to the API prefix. */
  path: string;
  expires: number;
  signature: string;
}

function signUrl(
  { settings }: Context,
  key: KeyObject,
  path: string,
  expires: number,
): string {
  const signature = computeHmac(key, `${path}:${expires}`);
  return `${settings.PUBLIC_URL}${API_PREFIX}${path}?expires=${expires}&signature=${signature}`;
}

export function verifySignedRequest(
  { clock }: Context,
  key: KeyObject,
  { path, expires, signature }: SignedRequest,
): void {
  if (
    expires <= clock.now().getTime() ||
    !verifyHmac(key, `${path}:${expires}`, signature)
  ) {
    throw new ApiError('forbidden', 'The URL signature is invalid or expired');
  }
}

function getDownloadPath(
  context: Context,
  mediaKey: string,
  variant: MediaVariant,
  recipient: MediaRecipient,
): string {
  if (typeof recipient === 'string') {
    return `/media/files/${recipient}/${mediaKey}/${variant}`;
  }
  const viewerToken = encryptViewerId(context, mediaKey, recipient.viewerId);
  return `/media/files/member/${mediaKey}/${variant}/${viewerToken}`;
}

export function signMediaUrl(
  context: Context,
  mediaKey: string,
  variant: MediaVariant,
  recipient: MediaRecipient,
): string {
  const windowMs =
    URL_WINDOWS_MS[recipient === 'moderator' ? 'moderator' : 'member'];
  const windowIndex = Math.floor(context.clock.now().getTime() / windowMs);
  const path = getDownloadPath(context, mediaKey, variant, recipient);
  return signUrl(
    context,
    context.secretKeys.mediaDownload,
    path,
    (windowIndex + 2) * windowMs,
  );
}

/** What an upload URL authorizes. It names the session, so signing out revokes it, and one new key. */
export interface UploadGrant {
  sessionId: string;
  kind: MediaKind;
  key: string;
}

export function signUploadUrl(
  context: Context,
  { sessionId, kind, key }: UploadGrant,
): string {
  const path = `/media/uploads/${sessionId}/${kind}/${key}`;
  const expires = context.clock.now().getTime() + UPLOAD_URL_LIFETIME_MS;
  return signUrl(context, context.secretKeys.mediaUpload, path, expires);
}
