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

/** Text typed by a user. PostgreSQL rejects NUL, and AI providers reject lone surrogates. */
export const userTextSchema = z
  .string()
  .trim()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Must not contain NUL or a lone surrogate');

/** Creates a router that reports a validation failure as `invalid_request`, naming the field. */
export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: (result) => {
      if (result.success) return;
      const problems = result.error.issues
        .slice(0, 3)
        .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
      throw new ApiError('invalid_request', problems.join('; '));
    },
  });
}
