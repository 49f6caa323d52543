import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError, toApiError } from '../apiError';
import type { Context } from '../context';

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'route not found');
};

/** Express and its body parsers mark the client's mistakes with a 4xx `status`. */
function convertExpressError(error: unknown): unknown {
  if (
    error instanceof ApiError ||
    !(error instanceof Error && 'status' in error)
  ) {
    return error;
  }
  if (error.status === 413 && 'limit' in error) {
    return new ApiError(
      'payload_too_large',
      `The request body exceeds ${error.limit} bytes`,
    );
  }
  return Number(error.status) < 500
    ? new ApiError('invalid_input', 'The request URL or body is malformed')
    : error;
}

export function createErrorHandler({ logger }: Context): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    const apiError = toApiError(convertExpressError(error), logger);
    if (apiError.details.retryAfterSec !== undefined) {
      response.set('Retry-After', String(apiError.details.retryAfterSec));
    }
    response.status(apiError.status).json({ error: apiError.toBody() });
  };
}
