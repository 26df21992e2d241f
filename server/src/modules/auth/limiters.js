import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyRequestsError } from '../../errors.js';

const HOUR_SECONDS = 3600;

export function createSignInLimiters(pool) {
  const createLimiter = (keyPrefix, points, duration) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });

  return {
    codesPerEmail: createLimiter('codes_per_email', 10, HOUR_SECONDS / 4),
    failuresPerEmail: createLimiter('failures_per_email', 20, 24 * HOUR_SECONDS),
    // A sign-in takes two calls, and a workplace of 10,000 can share one address.
    callsPerIp: createLimiter('calls_per_ip', 25_000, HOUR_SECONDS),
  };
}

export async function consumeLimit(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new TooManyRequestsError(
      'too_many_attempts',
      `Limit ${limiter.keyPrefix} of ${limiter.points} in ${limiter.duration} s is exceeded.`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}
