import { createRoute, z } from '@hono/zod-openapi';
import { describeJsonRequest, describeJsonResponse, errorResponses } from '../../openApi.ts';
import { credentialMessageByField, emailSchema, newPasswordSchema, sessionSchema } from '../contract.ts';
import { CODE_DIGIT_COUNT } from './resetCodes.ts';

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .refine((code) => code.length === CODE_DIGIT_COUNT && /^\d+$/.test(code))
  .openapi({ description: `The ${CODE_DIGIT_COUNT} digits from the e-mail; whitespace is ignored` });

export const passwordResetMessageByField = {
  ...credentialMessageByField,
  code: `Enter the ${CODE_DIGIT_COUNT}-digit code from the e-mail.`,
};

export const passwordResetRoute = createRoute({
  operationId: 'requestPasswordReset',
  method: 'post',
  path: '/auth/password-reset',
  request: describeJsonRequest(z.object({ email: emailSchema }).openapi('PasswordResetRequest')),
  responses: {
    204: { description: 'A code is sent if the address has a password account' },
    ...errorResponses,
  },
});

export const passwordResetConfirmRoute = createRoute({
  operationId: 'confirmPasswordReset',
  method: 'post',
  path: '/auth/password-reset/confirm',
  request: describeJsonRequest(
    z
      .object({ email: emailSchema, code: codeSchema, password: newPasswordSchema })
      .openapi('PasswordResetConfirmRequest'),
  ),
  responses: {
    200: describeJsonResponse('A new session; all earlier sessions are revoked', sessionSchema),
    ...errorResponses,
  },
});
