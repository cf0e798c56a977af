import { createRoute, z } from '@hono/zod-openapi';
import {
  bearerSecurity,
  describeJsonRequest,
  describeJsonResponse,
  errorResponses,
  wellFormedStringSchema,
} from '../openApi.ts';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const passwordSchema = wellFormedStringSchema.max(128);
export const newPasswordSchema = passwordSchema.min(8);

export const credentialMessageByField = {
  email: 'Enter a valid e-mail address.',
  password: 'A password has 8 to 128 characters.',
};

export const userSchema = z.strictObject({ id: z.uuid(), email: z.string().nullable() }).openapi('User');
export const sessionSchema = z.strictObject({ token: z.string(), user: userSchema }).openapi('Session');

export const signUpRoute = createRoute({
  operationId: 'signUp',
  method: 'post',
  path: '/auth/signup',
  request: describeJsonRequest(
    z.object({ email: emailSchema, password: newPasswordSchema }).openapi('SignUpRequest'),
  ),
  responses: { 201: describeJsonResponse('The new account’s session', sessionSchema), ...errorResponses },
});

export const logInRoute = createRoute({
  operationId: 'logIn',
  method: 'post',
  path: '/auth/login',
  request: describeJsonRequest(
    z.object({ email: emailSchema, password: passwordSchema }).openapi('LogInRequest'),
  ),
  responses: { 200: describeJsonResponse('A new session', sessionSchema), ...errorResponses },
});

export const logOutRoute = createRoute({
  operationId: 'logOut',
  method: 'post',
  path: '/auth/logout',
  security: bearerSecurity,
  responses: { 204: { description: 'The session is revoked' }, ...errorResponses },
});
