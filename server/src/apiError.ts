import {
  ERROR_STATUSES,
  type ApiErrorBody,
  type ErrorCode,
} from '@homefolk/contract';
import {
  isWithinStructureLimits,
  MAX_INPUT_DEPTH,
  MAX_INPUT_VALUE_COUNT,
} from '@homefolk/contract/rules/transport';
import type { z } from 'zod';
import { isDatabaseUnavailable, isLockTimeout } from './db/databaseErrors';
import type { Logger } from './runtime/logger';

const MAX_REPORTED_FIELD_COUNT = 20;

/** An expected refusal, sent to the client as it is. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ApiErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Returns `value`, or throws `not_found`. A missing resource and a hidden one must look the same. */
export function requireFound<Value>(
  value: Value | null | undefined,
  resourceName: string,
): Value {
  if (value === null || value === undefined) {
    throw new ApiError('not_found', `${resourceName} not found`);
  }
  return value;
}

/** Returns `input` as parsed by `schema`, or throws `invalid_input` with the cause for each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  if (!isWithinStructureLimits(input)) {
    throw new ApiError(
      'invalid_input',
      `input has more than ${MAX_INPUT_VALUE_COUNT} values or ${MAX_INPUT_DEPTH} levels`,
    );
  }
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const causes = result.error.issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map(issue => [issue.path.join('.') || 'input', issue.message] as const);
  throw new ApiError(
    'invalid_input',
    causes.map(([path, cause]) => `${path}: ${cause}`).join('; '),
    {
      fields: Object.fromEntries(causes),
    },
  );
}

/** Converts any exception to a client-safe error, and logs the unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  logger.error({ error }, 'unexpected error');
  return isDatabaseUnavailable(error) || isLockTimeout(error)
    ? new ApiError(
        'unavailable',
        'The database or media store is unavailable; retry later',
      )
    : new ApiError('internal_error', 'Internal server error');
}
