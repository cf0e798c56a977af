import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { ApiError } from '../errors.ts';

/** Logs one line per request, with the matched route pattern: the requested URL is client-controlled text. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();

    const { error } = context;
    const { status } = context.res;
    const code = error instanceof ApiError ? error.code : undefined;
    const request = {
      method: context.req.method,
      route: routePath(context, -1),
      durationMs: Math.round(performance.now() - startTime),
    };
    if (error && context.req.raw.signal.aborted) {
      logger.info(request, 'Request aborted');
    } else if (status >= 500 && code !== 'server_busy') {
      logger.error({ ...request, status, error }, 'Request failed');
    } else {
      logger.info({ ...request, status, code }, 'Request completed');
    }
  };
}
