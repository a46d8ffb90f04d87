import { hasFailedHalf } from '@platetale/shared';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Config } from '../config';
import { CACHE_TTL_MS, createCachedLookup, type ProviderLookup } from '../lib/providerCache';
import { createDvlaClient } from './dvla/client';
import { createDvsaClient } from './dvsa/client';
import { getOldestFetchTime, mergeAnswers } from './merge';
import type { TaxRecord } from './records';

const MAX_CACHED_BODY_BYTES = 8_000_000;

export interface VehicleService {
  /** Resolves to the report as JSON. Rejects with an `HttpError` when there is none to give. */
  getReportJson(registration: string): Promise<Buffer>;
}

export function createVehicleService(
  config: Config,
  options: { logger: FastifyBaseLogger; timeoutMs: number },
): VehicleService {
  const lookUpMot = createCachedLookup(createDvsaClient(config, options.timeoutMs), options);
  const lookUpTax: ProviderLookup<TaxRecord> = config.DVLA_API_KEY
    ? createCachedLookup(createDvlaClient(config, config.DVLA_API_KEY), options)
    : () => Promise.resolve({ outcome: 'not-configured' });

  // Merging and serialising cost more than the rest of a cached lookup, so their result is cached too.
  const bodyCache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHED_BODY_BYTES,
    sizeCalculation: (body) => body.length,
  });

  return {
    async getReportJson(registration) {
      const cachedBody = bodyCache.get(registration);
      if (cachedBody) return cachedBody;

      const [mot, tax] = await Promise.all([lookUpMot(registration), lookUpTax(registration)]);
      const report = mergeAnswers(registration, { mot, tax });
      const body = Buffer.from(JSON.stringify(report));
      const ttl = getOldestFetchTime({ mot, tax }) + CACHE_TTL_MS - Date.now();
      if (!hasFailedHalf(report) && ttl > 0) bodyCache.set(registration, body, { ttl });
      return body;
    },
  };
}
