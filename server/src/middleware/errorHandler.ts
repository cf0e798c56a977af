import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isConnectionFailure } from '../db/errors.ts';
import { ApiError } from '../errors.ts';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator throws HTTPException for malformed JSON and for a wrong Content-Type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', 'The request body must be valid application/json.');
  }
  if (isConnectionFailure(error)) return new ApiError('database_unavailable', 'The database did not answer.');
  return new ApiError('internal_error', 'The server failed to handle the request.');
}

export function handleError(thrownError: Error, context: Context): Response {
  const error = toApiError(thrownError);
  if (error.retryAfterSeconds) context.header('Retry-After', String(error.retryAfterSeconds));
  return context.json({ code: error.code, message: error.message }, error.statusCode);
}
