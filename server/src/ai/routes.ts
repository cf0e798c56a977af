import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from 'hono';
import type { Dependencies } from '../dependencies.ts';
import { limitBodySize } from '../middleware/limitBodySize.ts';
import { createRateLimiter } from '../middleware/rateLimiter.ts';
import { requireSession } from '../middleware/requireSession.ts';
import { createRouter } from '../openApi.ts';
import { limitInstanceConcurrency, limitUserConcurrency } from './concurrencyLimits.ts';
import { generateOutput, type ModelRequest } from './generateOutput.ts';
import { productCheckRoute } from './productCheck/contract.ts';
import { buildProductCheckPrompt } from './productCheck/prompt.ts';
import { recipeRoute } from './recipe/contract.ts';
import { buildRecipePrompt } from './recipe/prompt.ts';
import { roomScanRoute } from './roomScan/contract.ts';
import { buildRoomScanPrompt } from './roomScan/prompt.ts';

const MAX_PHOTO_BODY_BYTES = 3 * 1024 * 1024;
const MAX_TEXT_BODY_BYTES = 64 * 1024;

export function createAiRoutes(dependencies: Dependencies): OpenAPIHono {
  const { config, database } = dependencies;
  const dailyLimiter = createRateLimiter(dependencies, 'ai-user');

  /** Counts after validation, so that an invalid request does not use the daily limit. */
  async function callModel<Result>(context: Context, request: ModelRequest<Result>): Promise<Result> {
    await dailyLimiter.countRequest(context.get('session').user.id);
    return generateOutput(dependencies, request, context.req.raw.signal);
  }

  const router = createRouter();
  router.use(
    '/ai/*',
    requireSession(database),
    limitInstanceConcurrency(config.AI_CONCURRENCY_PER_INSTANCE),
    limitUserConcurrency(dependencies),
  );
  // After the checks above, because `limitBodySize` buffers a chunked body.
  router.use(roomScanRoute.path, limitBodySize(MAX_PHOTO_BODY_BYTES));
  router.use(productCheckRoute.path, limitBodySize(MAX_TEXT_BODY_BYTES));
  router.use(recipeRoute.path, limitBodySize(MAX_TEXT_BODY_BYTES));

  router.openapi(roomScanRoute, async (context) => {
    return context.json(await callModel(context, buildRoomScanPrompt(context.req.valid('json'))), 200);
  });

  router.openapi(productCheckRoute, async (context) => {
    return context.json(await callModel(context, buildProductCheckPrompt(context.req.valid('json'))), 200);
  });

  router.openapi(recipeRoute, async (context) => {
    return context.json(await callModel(context, buildRecipePrompt(context.req.valid('json'))), 200);
  });

  return router;
}
