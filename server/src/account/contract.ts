import { createRoute, z } from '@hono/zod-openapi';
import { userSchema } from '../auth/contract.ts';
import { bearerSecurity, describeJsonResponse, errorResponses } from '../openApi.ts';

const accountSchema = z
  .strictObject({
    user: userSchema,
    isSessionFresh: z.boolean().openapi({ description: 'Whether this session may delete the account' }),
  })
  .openapi('Account');

export const getAccountRoute = createRoute({
  operationId: 'getAccount',
  method: 'get',
  path: '/account',
  security: bearerSecurity,
  responses: { 200: describeJsonResponse('The signed-in account', accountSchema), ...errorResponses },
});

export const deleteAccountRoute = createRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/account',
  description: 'Fails with stale_session unless the session is fresh.',
  security: bearerSecurity,
  responses: { 204: { description: 'The account and all its sessions are deleted' }, ...errorResponses },
});
