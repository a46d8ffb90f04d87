import { MS_PER_HOUR } from '@platetale/shared';

import { ProviderError } from './errors';

const USABLE_SHARE = 0.99;

export interface DailyQuota {
  /** Counts one request, or throws `quota-exhausted` if it would come within 1% of the quota. */
  consumeRequest(): void;
}

/** Counts over the current hour and the 24 before it, which is safe whenever the provider's day starts. */
export function createDailyQuota(requestsPerDay: number): DailyQuota {
  const requestLimit = Math.floor(requestsPerDay * USABLE_SHARE);
  const countsByHour = new Map<number, number>();

  return {
    consumeRequest() {
      const currentHour = Math.floor(Date.now() / MS_PER_HOUR);
      let requestCount = 0;
      for (const [hour, count] of countsByHour) {
        if (hour < currentHour - 24) countsByHour.delete(hour);
        else requestCount += count;
      }
      if (requestCount >= requestLimit) throw new ProviderError('quota-exhausted');
      countsByHour.set(currentHour, (countsByHour.get(currentHour) ?? 0) + 1);
    },
  };
}
