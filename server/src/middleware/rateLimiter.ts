import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';
import { hashWithSha256 } from '../auth/hashes.ts';
import type { Database } from '../db/connection.ts';
import { rateLimitCounters } from '../db/schema.ts';
import { ApiError } from '../errors.ts';

interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one request for `subject`, and throws `rate_limited` past the limit. */
  countRequest(subject: string): Promise<void>;
  resetCount(subject: string): Promise<void>;
}

/** Counts in PostgreSQL, so that all instances share a limit. Subjects are stored hashed. */
export function createRateLimiter(database: Database, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterDrizzle({
    storeClient: database,
    schema: rateLimitCounters,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });

  return {
    async countRequest(subject) {
      try {
        await limiter.consume(hashWithSha256(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', 'Too many requests. Try again later.', {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },
    async resetCount(subject) {
      await limiter.delete(hashWithSha256(subject));
    },
  };
}
