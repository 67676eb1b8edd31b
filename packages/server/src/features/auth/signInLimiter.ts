import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { DAY_MS, HOUR_MS, SECOND_MS } from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { computeHash } from './computeHash';

export interface SignInLimits {
  /** Per e-mail address, whether or not it has an account. */
  codesPerHour: number;
  codesPerDay: number;
  /** Per IP address, which all phones in a depot can share. */
  codesPerClientPerHour: number;
}

const DEFAULT_LIMITS: SignInLimits = {
  codesPerHour: 5,
  codesPerDay: 20,
  codesPerClientPerHour: 100,
};

export function createSignInLimiter(
  database: Database,
  limits = DEFAULT_LIMITS,
) {
  function createLimiter(name: keyof SignInLimits, durationMs: number) {
    return new RateLimiterPostgres({
      storeClient: database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      // `purgeExpiredData` deletes them in batches.
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name],
      duration: durationMs / SECOND_MS,
    });
  }

  const clientLimiter = createLimiter('codesPerClientPerHour', HOUR_MS);
  const hourlyLimiter = createLimiter('codesPerHour', HOUR_MS);
  const dailyLimiter = createLimiter('codesPerDay', DAY_MS);

  async function getDailyWaitMs(email: string): Promise<number> {
    const quota = await dailyLimiter.get(computeHash(email));
    return quota?.remainingPoints === 0 ? quota.msBeforeNext : 0;
  }

  return {
    /** Counts one request for a code. Returns the wait if it is past a limit. */
    async countRequest(
      email: string,
      clientAddress: string,
    ): Promise<{ waitMs: number } | null> {
      try {
        // In sequence, so that a refused request uses up no later quota.
        await clientLimiter.consume(computeHash(clientAddress));
        await hourlyLimiter.consume(computeHash(email));
        await dailyLimiter.consume(computeHash(email));
        return null;
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const dailyWaitMs = await getDailyWaitMs(email);
        return { waitMs: Math.max(error.msBeforeNext, dailyWaitMs) };
      }
    },
  };
}
