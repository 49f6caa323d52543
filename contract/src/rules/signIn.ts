import { foldDigits, normalizeName } from './text';

export const SIGN_IN_METHODS = ['email', 'phone', 'apple', 'google'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** The methods that prove ownership with a one-time code. */
export type CodeMethod = Extract<SignInMethod, 'email' | 'phone'>;
/** The methods that prove ownership with an ID token. */
export type ProviderMethod = Exclude<SignInMethod, CodeMethod>;

export const CODE_LENGTH = 6;
export const MAX_IDENTITY_COUNT = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w'+=%-]+(\.[\w'+=%-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/;

export function isCodeMethod(method: SignInMethod): method is CodeMethod {
  return method === 'email' || method === 'phone';
}

export function normalizeEmail(email: string): string {
  return foldDigits(normalizeName(email.normalize('NFKC'))).toLowerCase();
}

export function isValidEmail(email: string): boolean {
  const address = normalizeEmail(email);
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address);
}

/** Returns the digits of `text`, in any script, as ASCII. */
export function extractDigits(text: string): string {
  return foldDigits(text).replace(/\D/g, '');
}
