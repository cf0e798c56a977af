import { createRoute, z } from '@hono/zod-openapi';
import {
  describeJsonRequest,
  describeJsonResponse,
  errorResponses,
  wellFormedStringSchema,
} from '../../openApi.ts';
import { sessionSchema } from '../contract.ts';
import { PROVIDERS } from './providers.ts';

const platformSignInRequestSchema = z
  .object({
    provider: z.enum(PROVIDERS),
    identityToken: wellFormedStringSchema.min(1).max(8192),
    nonce: wellFormedStringSchema
      .max(256)
      .optional()
      .openapi({ description: 'Required for Apple: the value passed to its sign-in request, unhashed' }),
    authorizationCode: wellFormedStringSchema
      .max(1024)
      .optional()
      .openapi({ description: 'From Apple; lets the server revoke the grant on account deletion' }),
    expectedUserId: z.uuid().optional().openapi({
      description:
        'For re-authentication: any other identity gets different_account, and no account or session',
    }),
  })
  .openapi('PlatformSignInRequest');

export const platformSignInRoute = createRoute({
  operationId: 'signInWithPlatform',
  method: 'post',
  path: '/auth/platform',
  request: describeJsonRequest(platformSignInRequestSchema),
  responses: {
    200: describeJsonResponse('A new session; the first sign-in creates the account', sessionSchema),
    ...errorResponses,
  },
});
