import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { ApiError } from '../errors.ts';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator throws HTTPException for malformed JSON and for a wrong Content-Type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', 'The request body must be valid application/json.');
  }
  return new ApiError('internal_error', 'The server failed to handle the request.', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (thrownError, context) => {
    const error = toApiError(thrownError);
    if (error.statusCode >= 500) logger.error({ error }, 'Request failed');
    if (error.retryAfterSeconds) context.header('Retry-After', String(error.retryAfterSeconds));
    return context.json({ code: error.code, message: error.message }, error.statusCode);
  };
}
