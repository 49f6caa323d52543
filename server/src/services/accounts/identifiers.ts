import type { CodeRequest } from '@homefolk/contract';
import type { CodeMethod, SignInMethod } from '@homefolk/contract/rules/signIn';
import { foldDigits, normalizeName } from '@homefolk/contract/rules/text';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { computeHmac } from '../../runtime/secretKeys';

/** The unique key of an identity. */
export interface IdentityKey {
  method: SignInMethod;
  identifier: string;
}

/** An e-mail address or a phone number, normalized. */
export interface CodeAddress extends IdentityKey {
  method: CodeMethod;
}

export function hashIdentityKey(
  { secretKeys }: Context,
  { method, identifier }: IdentityKey,
): string {
  return computeHmac(secretKeys.identifierHash, `${method}:${identifier}`);
}

/** Returns `phone` in E.164 form. `country` applies only to a number without a calling code. */
function normalizePhone(phone: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(
    foldDigits(normalizeName(phone.normalize('NFKC'))).replace(/^00/, '+'),
    isSupportedCountry(country) ? country : undefined,
  );
  if (!phoneNumber?.isPossible()) {
    throw new ApiError('invalid_input', 'phone is not a phone number', {
      fields: { phone: 'invalid_phone' },
    });
  }
  return phoneNumber.number;
}

export function toCodeAddress({
  email,
  phone = '',
  phoneCountry = '',
}: CodeRequest): CodeAddress {
  return email
    ? { method: 'email', identifier: email }
    : { method: 'phone', identifier: normalizePhone(phone, phoneCountry) };
}
