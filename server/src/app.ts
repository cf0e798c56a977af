import type { OpenAPIHono } from '@hono/zod-openapi';
import { createAccountRoutes } from './account/routes.ts';
import { createAiRoutes } from './ai/routes.ts';
import { createPasswordResetRoutes } from './auth/passwordReset/routes.ts';
import { createPlatformSignInRoutes } from './auth/platform/routes.ts';
import { createAuthRoutes } from './auth/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { ApiError } from './errors.ts';
import { createHealthRoutes } from './health/routes.ts';
import { disableCaching } from './middleware/disableCaching.ts';
import { handleError } from './middleware/errorHandler.ts';
import { limitBodySize } from './middleware/limitBodySize.ts';
import { logRequests } from './middleware/logRequests.ts';
import { createRouter } from './openApi.ts';

const MAX_AUTH_BODY_BYTES = 16 * 1024;

export function createApp(dependencies: Dependencies): OpenAPIHono {
  const app = createRouter();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });

  app.use(logRequests(dependencies.logger), disableCaching);
  app.use('/auth/*', limitBodySize(MAX_AUTH_BODY_BYTES));
  app.onError(handleError);
  app.notFound(() => {
    throw new ApiError('not_found', 'No route matches the request method and path.');
  });

  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createPlatformSignInRoutes(dependencies));
  app.route('/', createPasswordResetRoutes(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createAiRoutes(dependencies));
  return app;
}
