import { z } from '@hono/zod-openapi';

const statusByErrorCode = {
  invalid_request: 400,
  feature_disabled: 400,
  invalid_credentials: 401,
  invalid_session: 401,
  stale_session: 401,
  different_account: 403,
  not_found: 404,
  email_taken: 409,
  payload_too_large: 413,
  invalid_model_output: 422,
  rate_limited: 429,
  internal_error: 500,
  model_unavailable: 502,
  database_unavailable: 503,
  identity_provider_unavailable: 503,
  server_busy: 503,
  model_timeout: 504,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;

export const errorResponseSchema = z
  .strictObject({ code: z.enum(Object.keys(statusByErrorCode)), message: z.string() })
  .openapi('ErrorResponse');

/** A failure with a defined response. The app may show `message` to the user. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: (typeof statusByErrorCode)[ErrorCode];
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = statusByErrorCode[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
