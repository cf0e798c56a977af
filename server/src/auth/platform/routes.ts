import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { getClientAddress } from '../../middleware/clientAddress.ts';
import { createRateLimiter } from '../../middleware/rateLimiter.ts';
import { createRouter } from '../../openApi.ts';
import { createSession } from '../sessions.ts';
import { platformSignInRoute } from './contract.ts';
import { hasPlatformUser, saveAppleRefreshToken, upsertPlatformUser } from './platformUsers.ts';

export function createPlatformSignInRoutes(dependencies: Dependencies): OpenAPIHono {
  const { appleTokenClient, config, database, identityVerifier, logger } = dependencies;
  const signUpLimiter = createRateLimiter(dependencies, 'signup-address');
  const loginAddressLimiter = createRateLimiter(dependencies, 'login-address');
  const router = createRouter();

  /** The identity token has already authenticated the user, so a failure does not block the sign-in. */
  async function storeAppleGrant(userId: string, authorizationCode: string): Promise<void> {
    if (!appleTokenClient) return;
    try {
      await saveAppleRefreshToken(database, userId, await appleTokenClient.exchangeCode(authorizationCode));
    } catch (error) {
      logger.warn({ error }, 'Apple code exchange failed');
    }
  }

  router.openapi(platformSignInRoute, async (context) => {
    const { authorizationCode, ...credential } = context.req.valid('json');
    const clientAddress = getClientAddress(context, config.TRUSTED_PROXY_COUNT);
    await loginAddressLimiter.countRequest(clientAddress);

    const identity = await identityVerifier.verifyIdentity(credential);
    if (!(await hasPlatformUser(database, identity))) await signUpLimiter.countRequest(clientAddress);
    const user = await upsertPlatformUser(database, identity);
    if (identity.provider === 'apple' && authorizationCode) await storeAppleGrant(user.id, authorizationCode);
    return context.json(await createSession(database, user), 200);
  });

  return router;
}
