import { inArray, lte } from 'drizzle-orm';
import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';
import { hashWithSha256 } from '../auth/hashes.ts';
import type { Database, Queryable } from '../db/connection.ts';
import { rateLimitCounters } from '../db/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Each name ends with its subject: a client address, an e-mail address or a user id. */
const rateLimits = {
  'signup-address': { variable: 'SIGNUPS_PER_ADDRESS', windowSeconds: HOUR_SECONDS },
  'login-address': { variable: 'LOGIN_ATTEMPTS_PER_ADDRESS', windowSeconds: 15 * MINUTE_SECONDS },
  'login-email': { variable: 'LOGIN_ATTEMPTS_PER_EMAIL', windowSeconds: 15 * MINUTE_SECONDS },
  'reset-address': { variable: 'PASSWORD_RESETS_PER_ADDRESS', windowSeconds: HOUR_SECONDS },
  'reset-email': { variable: 'PASSWORD_RESETS_PER_EMAIL', windowSeconds: DAY_SECONDS },
  'ai-user': { variable: 'AI_REQUESTS_PER_USER', windowSeconds: DAY_SECONDS },
} as const;

interface RateLimiter {
  /** Counts one request for `subject`, and throws `rate_limited` past the limit. */
  countRequest(subject: string): Promise<void>;
  resetCount(subject: string): Promise<void>;
}

function buildCounterKey(limitName: string, subject: string): string {
  return `${limitName}:${hashWithSha256(subject)}`;
}

/** Counts in PostgreSQL, so that all instances share a limit. Subjects are stored hashed. */
export function createRateLimiter(
  { config, database }: Dependencies,
  limitName: keyof typeof rateLimits,
): RateLimiter {
  const { variable, windowSeconds } = rateLimits[limitName];
  const limiter = new RateLimiterDrizzle({
    storeClient: database,
    schema: rateLimitCounters,
    keyPrefix: '',
    points: config[variable],
    duration: windowSeconds,
    // `deleteExpiredCounters` replaces the library's timer, which prints errors outside the logger.
    clearExpiredByTimeout: false,
  });

  return {
    async countRequest(subject) {
      try {
        await limiter.consume(buildCounterKey(limitName, subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', 'Too many requests. Try again later.', {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },
    async resetCount(subject) {
      await limiter.delete(buildCounterKey(limitName, subject));
    },
  };
}

/** Deletes the counters for `subject` under every limit. */
export async function deleteCounters(database: Queryable, subject: string): Promise<void> {
  const keys = Object.keys(rateLimits).map((limitName) => buildCounterKey(limitName, subject));
  await database.delete(rateLimitCounters).where(inArray(rateLimitCounters.key, keys));
}

export async function deleteExpiredCounters(database: Database): Promise<void> {
  await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expire, new Date()));
}
