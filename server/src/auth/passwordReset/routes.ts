import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { getClientAddress } from '../../middleware/clientAddress.ts';
import { createRateLimiter } from '../../middleware/rateLimiter.ts';
import { createRouter } from '../../openApi.ts';
import { findPasswordAccount } from '../users.ts';
import { passwordResetConfirmRoute, passwordResetMessageByField, passwordResetRoute } from './contract.ts';
import { createResetCode } from './resetCodes.ts';
import { buildResetMessage } from './resetMessage.ts';
import { resetPassword } from './resetPassword.ts';

const DISABLED_MESSAGE = 'Password reset isn’t available right now.';
const INVALID_CODE_MESSAGE = 'That code isn’t right or has expired. Check it, or ask for a new one.';

export function createPasswordResetRoutes(dependencies: Dependencies): OpenAPIHono {
  const { config, database, logger, mailer } = dependencies;
  const resetAddressLimiter = createRateLimiter(dependencies, 'reset-address');
  const resetEmailLimiter = createRateLimiter(dependencies, 'reset-email');
  const loginAddressLimiter = createRateLimiter(dependencies, 'login-address');
  const loginEmailLimiter = createRateLimiter(dependencies, 'login-email');
  const router = createRouter(passwordResetMessageByField);

  router.openapi(passwordResetRoute, async (context) => {
    if (!mailer) throw new ApiError('feature_disabled', DISABLED_MESSAGE);
    const { email } = context.req.valid('json');
    await resetAddressLimiter.countRequest(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
    // Each new code allows more attempts, so this limit bounds the guesses against one account.
    await resetEmailLimiter.countRequest(email);

    const code = await createResetCode(database, email);
    if (await findPasswordAccount(database, email)) {
      // Not awaited: the duration or failure of the delivery would reveal that the account exists.
      mailer
        .sendMessage(buildResetMessage(email, code))
        .catch((error) => logger.error({ error }, 'Reset code delivery failed'));
    }
    return context.body(null, 204);
  });

  router.openapi(passwordResetConfirmRoute, async (context) => {
    if (!mailer) throw new ApiError('feature_disabled', DISABLED_MESSAGE);
    const request = context.req.valid('json');
    await loginAddressLimiter.countRequest(getClientAddress(context, config.TRUSTED_PROXY_COUNT));

    const session = await resetPassword(database, request);
    if (!session) throw new ApiError('invalid_credentials', INVALID_CODE_MESSAGE);
    await loginEmailLimiter.resetCount(request.email);
    return context.json(session, 200);
  });

  return router;
}
