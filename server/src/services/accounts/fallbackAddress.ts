// Anyone can use up the codes of an e-mail address. Its fallback address, such as
// ada+3f9c0b7e41d2@example.org, has separate limits and is known only to the mailbox's reader.
import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context';
import { computeHmac } from '../../runtime/secretKeys';
import type { CodeAddress } from './identifiers';

const TAG_BYTES = 6;
const TAG_PATTERN = new RegExp(`\\+[\\da-f]{${2 * TAG_BYTES}}@`);

/** It never expires, because an unrecognized one would be taken for a new member's address. */
export function createFallbackAddress(
  { secretKeys }: Context,
  email: string,
): string {
  const hmac = computeHmac(secretKeys.fallbackAddress, email);
  const tag = Buffer.from(hmac, 'base64url').toString('hex', 0, TAG_BYTES);
  return email.replace('@', `+${tag}@`);
}

/** Removes the tag from a fallback address. Any other `address` is returned unchanged. */
export function resolveFallbackAddress(
  context: Context,
  address: CodeAddress,
): CodeAddress {
  const { identifier } = address;
  if (!TAG_PATTERN.test(identifier)) {
    return address;
  }
  const email = identifier.replace(TAG_PATTERN, '@');
  const isValid = timingSafeEqual(
    Buffer.from(createFallbackAddress(context, email)),
    Buffer.from(identifier),
  );
  return isValid ? { ...address, identifier: email } : address;
}
