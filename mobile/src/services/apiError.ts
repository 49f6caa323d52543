import type { ApiErrorBody, ErrorCode } from '@homefolk/contract';

/** The server's error codes, plus the failures in which no response arrives. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

export type ClientErrorBody = Omit<ApiErrorBody, 'code'> & {
  code: ApiErrorCode;
};

const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'network',
  'timeout',
  'rate_limited',
  'internal_error',
  'unavailable',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly body: ClientErrorBody;

  constructor(body: ClientErrorBody) {
    super(body.message);
    this.code = body.code;
    this.body = body;
  }
}

/** Whether `error` is an ApiError and, if `codes` are given, has one of them. */
export function isApiError(
  error: unknown,
  ...codes: readonly ApiErrorCode[]
): error is ApiError {
  return (
    error instanceof ApiError &&
    (codes.length === 0 || codes.includes(error.code))
  );
}

/** Whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  return isApiError(error, ...TRANSIENT_ERROR_CODES);
}
