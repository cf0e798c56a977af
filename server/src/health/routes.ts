import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { createRouter, describeJsonResponse, errorResponses } from '../openApi.ts';

const healthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  responses: {
    200: describeJsonResponse('The database answers', z.strictObject({ status: z.literal('ok') })),
    ...errorResponses,
  },
});

export function createHealthRoutes({ database }: Dependencies): OpenAPIHono {
  const router = createRouter();

  router.openapi(healthRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' as const }, 200);
  });

  return router;
}
