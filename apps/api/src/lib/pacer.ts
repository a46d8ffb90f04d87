import { TokenBucket } from 'limiter';

import type { Deadline } from './deadline';
import { ProviderError } from './errors';

/** At DVSA's 15 a second this gives a burst of 9: one under its limit of 10, to absorb network jitter. */
const BURST_SECONDS = 0.6;

/** The share of the remaining deadline that queueing may use. The rest is left for the provider's reply. */
const MAX_QUEUE_SHARE = 0.875;

export interface Pacer {
  /** Resolves when a request may be sent. Rejects at once if that would be too close to `deadline`. */
  acquireSlot(deadline: Deadline): Promise<void>;
}

export function createPacer(ratePerSecond: number): Pacer {
  const bucketSize = Math.max(1, Math.floor(ratePerSecond * BURST_SECONDS));
  const bucket = new TokenBucket({ bucketSize, tokensPerInterval: ratePerSecond, interval: 'second' });
  bucket.content = bucketSize;
  let queueLength = 0;

  return {
    async acquireSlot(deadline) {
      if (queueLength === 0 && bucket.tryRemoveTokens(1)) return;

      const estimatedWaitMs = bucket.getWaitTime(1) + (queueLength * 1000) / ratePerSecond;
      if (estimatedWaitMs > deadline.getRemainingMs() * MAX_QUEUE_SHARE)
        throw new ProviderError('queue-full');
      queueLength += 1;
      await bucket.removeTokens(1);
      queueLength -= 1;
    },
  };
}
