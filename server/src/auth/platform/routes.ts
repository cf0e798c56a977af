import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { getClientAddress } from '../../middleware/clientAddress.ts';
import { createRateLimiter } from '../../middleware/rateLimiter.ts';
import { createRouter } from '../../openApi.ts';
import { createSession } from '../sessions.ts';
import { platformSignInRoute } from './contract.ts';
import { consumeNonce } from './nonces.ts';
import { findPlatformUserId, saveAppleRefreshToken, upsertPlatformUser } from './platformUsers.ts';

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
    const { authorizationCode, expectedUserId, ...credential } = context.req.valid('json');
    const clientAddress = getClientAddress(context, config.TRUSTED_PROXY_COUNT);
    await loginAddressLimiter.countRequest(clientAddress);

    const identity = await identityVerifier.verifyIdentity(credential);
    if (identity.nonce) await consumeNonce(database, identity.nonce);
    const existingUserId = await findPlatformUserId(database, identity);
    if (expectedUserId && existingUserId !== expectedUserId) {
      throw new ApiError('different_account', 'identityToken does not identify the user in expectedUserId.');
    }
    if (!existingUserId) await signUpLimiter.countRequest(clientAddress);
    const user = await upsertPlatformUser(database, identity);
    if (identity.provider === 'apple' && authorizationCode) await storeAppleGrant(user.id, authorizationCode);
    return context.json(await createSession(database, user), 200);
  });

  return router;
}
