import { OpenAPIHono, z } from '@hono/zod-openapi';
import { ApiError, errorResponseSchema } from './errors.ts';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export function describeJsonResponse<Schema>(description: string, schema: Schema): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonRequest<Schema>(schema: Schema): {
  body: Omit<JsonContent<Schema>, 'description'> & { required: true };
} {
  return { body: { required: true, content: { 'application/json': { schema } } } };
}

export const errorResponses = { default: describeJsonResponse('The request failed', errorResponseSchema) };

export const bearerSecurity = [{ bearerAuth: [] }];

/** PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding. */
export const wellFormedStringSchema = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Must not contain NUL or a lone surrogate');

export const userTextSchema = wellFormedStringSchema.trim();

/**
 * Creates a router that reports the first invalid field as `invalid_request`. `userMessageByField` has the
 * message for each field that a user types; any other field gets its name and the validator's message.
 */
export function createRouter(userMessageByField: Record<string, string> = {}): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: (result) => {
      const issue = result.success ? undefined : result.error.issues[0];
      if (!issue) return;
      const field = issue.path.join('.') || 'body';
      throw new ApiError('invalid_request', userMessageByField[field] ?? `${field}: ${issue.message}`);
    },
  });
}
