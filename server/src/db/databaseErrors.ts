import { getErrorCode } from '../runtime/errorCode';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';

/** Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout). */
const UNAVAILABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53...|57...)$/;

/** `pg` reports these connection failures without a code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === UNIQUE_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return getErrorCode(error) === DEADLOCK_DETECTED;
}

export function isLockTimeout(error: unknown): boolean {
  return getErrorCode(error) === LOCK_NOT_AVAILABLE;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    UNAVAILABLE_CODE.test(getErrorCode(error) ?? '') ||
    (error instanceof Error && UNAVAILABLE_MESSAGE.test(error.message))
  );
}
