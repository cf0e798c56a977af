import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { requireSession } from '../middleware/requireSession.ts';
import { createRouter } from '../openApi.ts';
import { deleteAccountRoute, getAccountRoute } from './contract.ts';
import { deleteAccount } from './deleteAccount.ts';

export function createAccountRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createRouter();
  router.use('/account', requireSession(dependencies.database));

  router.openapi(getAccountRoute, (context) => {
    const { user, isFresh } = context.get('session');
    return context.json({ user, isSessionFresh: isFresh }, 200);
  });

  router.openapi(deleteAccountRoute, async (context) => {
    const { user, isFresh } = context.get('session');
    if (!isFresh) throw new ApiError('stale_session', 'Sign in again to delete your account.');
    await deleteAccount(dependencies, user.id);
    return context.body(null, 204);
  });

  return router;
}
