import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/** Logs the matched route pattern, because the requested URL is client-controlled text. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'Request completed',
    );
  };
}
