import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { getClientAddress } from '../middleware/clientAddress.ts';
import { createRateLimiter } from '../middleware/rateLimiter.ts';
import { requireSession } from '../middleware/requireSession.ts';
import { createRouter } from '../openApi.ts';
import { credentialMessageByField, logInRoute, logOutRoute, signUpRoute } from './contract.ts';
import { logInWithPassword } from './logInWithPassword.ts';
import { createSession, deleteSession } from './sessions.ts';
import { createPasswordUser } from './users.ts';

export function createAuthRoutes(dependencies: Dependencies): OpenAPIHono {
  const { config, database } = dependencies;
  const signUpLimiter = createRateLimiter(dependencies, 'signup-address');
  const loginAddressLimiter = createRateLimiter(dependencies, 'login-address');
  const loginEmailLimiter = createRateLimiter(dependencies, 'login-email');
  const router = createRouter(credentialMessageByField);

  router.openapi(signUpRoute, async (context) => {
    await signUpLimiter.countRequest(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
    const user = await createPasswordUser(database, context.req.valid('json'));
    if (!user) throw new ApiError('email_taken', 'That e-mail already has an account. Sign in instead.');
    return context.json(await createSession(database, user), 201);
  });

  router.openapi(logInRoute, async (context) => {
    const credentials = context.req.valid('json');
    await loginAddressLimiter.countRequest(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
    await loginEmailLimiter.countRequest(credentials.email);
    const session = await logInWithPassword(database, credentials);
    if (!session) throw new ApiError('invalid_credentials', 'That e-mail or password isn’t right.');
    await loginEmailLimiter.resetCount(credentials.email);
    return context.json(session, 200);
  });

  router.use(logOutRoute.path, requireSession(database));
  router.openapi(logOutRoute, async (context) => {
    await deleteSession(database, context.get('session').tokenHash);
    return context.body(null, 204);
  });

  return router;
}
