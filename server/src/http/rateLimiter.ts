import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { createRateLimitError } from './HttpError.ts';

export interface RateLimit {
  name: string;
  maxPoints: number;
  durationSeconds: number;
}

export interface RateLimiter {
  /** Counts `points` against `key`, and throws a 429 once `limit` is exceeded. */
  consumePoints: (limit: RateLimit, key: string, points?: number) => Promise<void>;
}

/** Counts in PostgreSQL, so that all server processes share each limit. */
export function createRateLimiter(db: Pool): RateLimiter {
  const countersByName = new Map<string, RateLimiterPostgres>();

  function getCounter({ name, maxPoints, durationSeconds }: RateLimit): RateLimiterPostgres {
    const counter =
      countersByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: db,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxPoints,
        duration: durationSeconds,
      });
    countersByName.set(name, counter);
    return counter;
  }

  return {
    async consumePoints(limit, key, points = 1) {
      try {
        await getCounter(limit).consume(key, points);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw createRateLimitError(limit.name, error.msBeforeNext / 1000);
      }
    },
  };
}
