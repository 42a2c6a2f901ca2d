import { hash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/errors';
import { rateLimits } from './tables';

export interface RateLimitDependencies {
  database: Database;
  /** Scales every `maxCount`; 1 in production. */
  rateLimitMultiplier: number;
}

interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

interface RateLimiter {
  /** Counts one attempt for `key`. Throws a 429 ApiError once the window has more than `maxCount`. */
  countAttempt(key: string): Promise<void>;
}

function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const message = `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
  return new ApiError(429, 'rate_limited', message, { 'Retry-After': String(retryAfterSeconds) });
}

export function createRateLimiter(
  { database, rateLimitMultiplier }: RateLimitDependencies,
  { name, maxCount, windowMinutes }: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount * rateLimitMultiplier,
    duration: windowMinutes * 60,
  });

  return {
    async countAttempt(key) {
      try {
        // Hashing gives keys a fixed length and keeps plain e-mail and IP addresses out of the table.
        await limiter.consume(hash('sha256', key, 'base64url'));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
      }
    },
  };
}
