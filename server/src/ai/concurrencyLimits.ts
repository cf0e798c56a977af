import type { MiddlewareHandler } from 'hono';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { acquireLease, releaseLease } from './leases.ts';

const RETRY_AFTER_SECONDS = 5;
/** Covers the work that neither UPLOAD_TIMEOUT_MS nor AI_TIMEOUT_MS bounds. */
const LEASE_MARGIN_MS = 5000;

function createBusyError(message: string): ApiError {
  return new ApiError('server_busy', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/** Bounds this process's memory: each request in flight holds several copies of its photo. */
export function limitInstanceConcurrency(maxRequestCount: number): MiddlewareHandler {
  let requestCount = 0;
  return async (_context, next) => {
    if (requestCount >= maxRequestCount) throw createBusyError('Roomglint is busy. Try again in a moment.');
    requestCount++;
    try {
      await next();
    } finally {
      requestCount--;
    }
  };
}

/** Bounds one user's requests in flight across all instances. Requires `requireSession` before it. */
export function limitUserConcurrency({ config, database, logger }: Dependencies): MiddlewareHandler {
  return async (context, next) => {
    const lease = await acquireLease(database, {
      userId: context.get('session').user.id,
      slotCount: config.AI_CONCURRENCY_PER_USER,
      lifetimeMs: config.UPLOAD_TIMEOUT_MS + config.AI_TIMEOUT_MS + LEASE_MARGIN_MS,
    });
    if (!lease) throw createBusyError('Your other requests are still running. Try again in a moment.');
    try {
      await next();
    } finally {
      // The lease expires by itself, so a failed release must not replace the model's answer.
      await releaseLease(database, lease).catch((error) => logger.warn({ error }, 'Lease release failed'));
    }
  };
}
