import type { OpenAPIHono } from '@hono/zod-openapi';
import { createAiRoutes } from './ai/routes.ts';
import { createAuthRoutes } from './auth/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { ApiError } from './errors.ts';
import { createHealthRoutes } from './health/routes.ts';
import { createErrorHandler } from './middleware/errorHandler.ts';
import { logRequests } from './middleware/logRequests.ts';
import { createRouter } from './openApi.ts';

export function createApp(dependencies: Dependencies): OpenAPIHono {
  const app = createRouter();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });

  app.use(logRequests(dependencies.logger));
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(() => {
    throw new ApiError('not_found', 'No route matches the request method and path.');
  });

  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createAiRoutes(dependencies));
  return app;
}
