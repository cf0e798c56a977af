import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { getClientAddress } from '../middleware/clientAddress.ts';
import { limitBodySize } from '../middleware/limitBodySize.ts';
import { createRateLimiter } from '../middleware/rateLimiter.ts';
import { requireSession } from '../middleware/requireSession.ts';
import { createRouter } from '../openApi.ts';
import { logInRoute, logOutRoute, signUpRoute } from './contract.ts';
import { createSession, deleteSession } from './sessions.ts';
import { createPasswordUser, findUserByCredentials } from './users.ts';

const MAX_BODY_BYTES = 16 * 1024;
const LOGIN_WINDOW_SECONDS = 15 * 60;
const SIGNUP_WINDOW_SECONDS = 60 * 60;

export function createAuthRoutes({ config, database }: Dependencies): OpenAPIHono {
  const signUpLimiter = createRateLimiter(database, {
    name: 'signup-address',
    maxRequestCount: config.SIGNUPS_PER_ADDRESS,
    windowSeconds: SIGNUP_WINDOW_SECONDS,
  });
  const loginAddressLimiter = createRateLimiter(database, {
    name: 'login-address',
    maxRequestCount: config.LOGIN_ATTEMPTS_PER_ADDRESS,
    windowSeconds: LOGIN_WINDOW_SECONDS,
  });
  const loginEmailLimiter = createRateLimiter(database, {
    name: 'login-email',
    maxRequestCount: config.LOGIN_ATTEMPTS_PER_EMAIL,
    windowSeconds: LOGIN_WINDOW_SECONDS,
  });

  const router = createRouter();
  router.use('/auth/*', limitBodySize(MAX_BODY_BYTES));

  router.openapi(signUpRoute, async (context) => {
    await signUpLimiter.countRequest(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
    const user = await createPasswordUser(database, context.req.valid('json'));
    if (!user) throw new ApiError('email_taken', 'That e-mail already has an account. Sign in instead.');
    return context.json({ token: await createSession(database, user.id), user }, 201);
  });

  router.openapi(logInRoute, async (context) => {
    const credentials = context.req.valid('json');
    await loginAddressLimiter.countRequest(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
    await loginEmailLimiter.countRequest(credentials.email);
    const user = await findUserByCredentials(database, credentials);
    if (!user) throw new ApiError('invalid_credentials', 'That e-mail or password isn’t right.');
    await loginEmailLimiter.resetCount(credentials.email);
    return context.json({ token: await createSession(database, user.id), user }, 200);
  });

  router.use(logOutRoute.path, requireSession(database));
  router.openapi(logOutRoute, async (context) => {
    await deleteSession(database, context.get('session').tokenHash);
    return context.body(null, 204);
  });

  return router;
}
